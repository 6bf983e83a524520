import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestSetpoint, getSetpointDegrees } from '@/domain/temperature/setpoints';
import { useHaptics } from '@/hooks/useHaptics';
import { sizes } from '@/theme';

import {
  getDialFraction,
  getDialPoint,
  getDialValue,
  type DialRange,
} from '../../lib/dialGeometry';
import { useFormatContext } from '../../lib/formatContext';
import { formatSetpoint } from '../../lib/formatQuantities';
import type { SetpointModel } from '../../lib/setpointModels';
import { useClimateHeroStyles } from './ClimateHero.styles';

interface DialThumbProps {
  model: SetpointModel;
  range: DialRange;
  /** The value at which a drag starts. */
  restingCelsius: number;
  /** Follows the finger during a drag. */
  displayedCelsius: number;
  /** Receives null when the drag ends. */
  onDrag: (celsius: number | null) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function DialThumb({
  model,
  range,
  restingCelsius,
  displayedCelsius,
  onDrag,
}: DialThumbProps): ReactElement {
  const { t, temperatureUnit } = useFormatContext();
  const styles = useClimateHeroStyles();
  const { playImpact, playSelection } = useHaptics();
  const origin = getDialPoint(getDialFraction(restingCelsius, range));
  const center = getDialPoint(getDialFraction(displayedCelsius, range));

  function getDraggedCelsius(translationX: number, translationY: number): number {
    const point = { x: origin.x + translationX, y: origin.y + translationY };
    return findNearestSetpoint(model.setpoints, getDialValue(point, range)) ?? restingCelsius;
  }

  const panGesture = Gesture.Pan()
    .withTestId(`dial-${model.role}`)
    .enabled(model.isEditable)
    .runOnJS(true)
    // Activates before the enclosing scroll view or the back gesture can take the drag.
    .minDistance(1)
    .onStart(() => playImpact())
    .onUpdate(({ translationX, translationY }) => {
      const celsius = getDraggedCelsius(translationX, translationY);
      if (celsius === displayedCelsius) return;
      playSelection();
      onDrag(celsius);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const celsius = getDraggedCelsius(translationX, translationY);
      if (isCompleted && celsius !== restingCelsius) model.setCelsius(celsius);
    })
    .onFinalize(() => onDrag(null));

  function adjustSetpoint({ nativeEvent }: AccessibilityActionEvent): void {
    const celsius = model.findNext(nativeEvent.actionName === 'increment' ? 1 : -1);
    if (model.isEditable && celsius !== undefined) model.setCelsius(celsius);
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSetpoint}
        aria-label={t(`controls.climate.purposes.${model.purpose}`)}
        aria-disabled={!model.isEditable}
        aria-valuemin={Math.floor(getSetpointDegrees(range.min, temperatureUnit))}
        aria-valuemax={Math.ceil(getSetpointDegrees(range.max, temperatureUnit))}
        aria-valuenow={Math.round(getSetpointDegrees(displayedCelsius, temperatureUnit))}
        aria-valuetext={formatSetpoint(displayedCelsius, temperatureUnit)}
        style={[
          styles.thumbTarget,
          { left: center.x - sizes.touchTarget / 2, top: center.y - sizes.touchTarget / 2 },
        ]}
      >
        <View style={[styles.thumb, !model.isEditable && styles.disabled]} />
      </View>
    </GestureDetector>
  );
}
