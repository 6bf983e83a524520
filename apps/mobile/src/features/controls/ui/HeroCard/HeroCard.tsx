import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Control } from '@/domain/control/types';
import { useHomeIndex } from '@/store/hooks';
import type { Tone } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { getControlIcon, getControlTone } from '../../lib/controlPresentations';
import { useFormatContext } from '../../lib/formatContext';
import { formatControlKind, formatControlState } from '../../lib/formatControl';
import { useLiveControlState } from '../../lib/useLiveControlState';
import { styles } from './HeroCard.styles';
import { HeroEmblem } from './HeroEmblem';

interface HeroCardProps {
  control: Control;
  /** Replaces the control's icon. `tone` is absent while the control is inactive. */
  renderEmblem?: (tone: Tone | undefined) => ReactNode;
  children?: ReactNode;
}

/** A longer state would wrap in the display size on a narrow phone. */
const MAX_DISPLAY_LENGTH = 9;

/** The live state of a control, large. */
export function HeroCard({ control, renderEmblem, children }: HeroCardProps): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const roomName = useHomeIndex().roomsById.get(control.roomId)?.name;
  const state = useLiveControlState(control);
  const controlTone = getControlTone(control, state);
  const isKnown = !state.isStale && state.status !== 'unknown';
  // Red on a quiet alarm sensor, or green on a disarmed system, would mislead.
  const hasRestingTone = isKnown && controlTone !== 'danger' && state.status !== 'disarmed';
  const restingTone = hasRestingTone ? controlTone : 'neutral';
  const tone = state.isActive && isKnown ? controlTone : undefined;
  const stateText = formatControlState(control, state, context);
  const showsLevel = state.status === 'on' && Boolean(state.level);
  const description = showsLevel ? t('controls.statuses.on') : formatControlKind(control, t);
  const caption = [state.isStale ? t('controls.lastKnownState') : description, roomName];

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.summary}>
        {renderEmblem?.(tone) ?? (
          <HeroEmblem
            icon={getControlIcon(control, state)}
            tone={tone ?? restingTone}
            isSolid={tone !== undefined}
          />
        )}
        <View accessible testID="control-state">
          <AppText
            variant={stateText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            tone={state.isStale ? 'secondary' : 'primary'}
            align="center"
            isTabular
            style={styles.state}
          >
            {stateText}
          </AppText>
          <AppText variant="caption" tone="secondary" align="center">
            {caption.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
