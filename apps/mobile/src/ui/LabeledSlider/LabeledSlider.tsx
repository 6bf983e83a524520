import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Tone } from '@/theme';
import { AppText } from '@/ui/AppText';

import { useLabeledSliderStyles } from './LabeledSlider.styles';
import { getAdjustedValue, getTrackFraction } from './sliderRange';
import { SliderInput } from './SliderInput';
import { SliderTrack } from './SliderTrack';

interface LabeledSliderProps {
  label: string;
  /** `null` is unknown, and draws the thumb at `min`. */
  value: number | null;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called for each movement of a drag. */
  onChange?: (value: number) => void;
  /** Called when a drag that moved the thumb ends, and for each screen reader adjustment. */
  onCommit: (value: number) => void;
  tone?: Tone;
  /** Evenly spaced color stops that replace the fill. */
  gradient?: readonly string[];
  /** Replaces the formatted `value`, except during a drag. */
  valueLabel?: string;
  isDisabled?: boolean;
  testID?: string;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function LabeledSlider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
  onCommit,
  tone = 'lighting',
  gradient,
  valueLabel,
  isDisabled = false,
  testID,
}: LabeledSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabeledSliderStyles();
  const { isLargeText } = useWindowLayout();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const range = { min, max, step };
  const thumbValue = dragValue ?? value ?? min;
  const restingText = valueLabel ?? (value === null ? t('common.unknown') : formatValue(value));
  const valueText = dragValue === null ? restingText : formatValue(dragValue);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (!isDisabled) {
      onCommit(
        getAdjustedValue(thumbValue, nativeEvent.actionName === 'increment' ? 1 : -1, range),
      );
    }
  }

  return (
    <View style={styles.root}>
      <View aria-hidden style={[styles.labels, isLargeText && styles.largeTextLabels]}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText tone="secondary" isTabular>
          {valueText}
        </AppText>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(thumbValue)}
        aria-valuetext={valueText}
        style={[styles.target, isDisabled && styles.disabled]}
      >
        <SliderTrack
          fraction={getTrackFraction(thumbValue, range)}
          tone={tone}
          gradient={gradient}
        />
        <SliderInput
          {...range}
          value={thumbValue}
          isDisabled={isDisabled}
          onChange={(nextValue) => {
            setDragValue(nextValue);
            onChange?.(nextValue);
          }}
          onCommit={(finalValue) => {
            setDragValue(null);
            onCommit(finalValue);
          }}
          testID={testID}
        />
      </View>
    </View>
  );
}
