import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Control } from '@/domain/control/types';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex, useReadPriority } from '@/store/hooks';
import { sizes, useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { Touchable } from '@/ui/Touchable';

import { getControlIcon, getControlTone } from '../../lib/controlPresentations';
import { useFormatContext } from '../../lib/formatContext';
import { formatControlKind, formatControlName, formatControlState } from '../../lib/formatControl';
import { useLiveControlState } from '../../lib/useLiveControlState';
import { useTapHandlers } from '../../lib/useTapHandlers';
import { useTileActions } from '../../lib/useTileActions';
import { useControlTileStyles } from './ControlTile.styles';

interface ControlTileProps {
  control: Control;
  subtitle?: 'room' | 'kind';
}

/** Extends the main target over the content that overflows its frame. */
const MAIN_HIT_SLOP = { bottom: sizes.touchTarget };

/** In a narrow window, a word such as "Unlocking…" does not fit beside a full-size badge. */
const COMPACT_BADGE_SIZE = 32;

export function ControlTile({ control, subtitle = 'room' }: ControlTileProps): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const styles = useControlTileStyles();
  const { colors } = useAppTheme();
  const { isLargeText, isNarrow } = useWindowLayout();
  const roomName = useHomeIndex().roomsById.get(control.roomId)?.name;
  const state = useLiveControlState(control);
  const { activateTile, openDetail } = useTileActions(control, context);
  const tapHandlers = useTapHandlers(activateTile);
  useReadPriority(control.accessoryId);

  const name = formatControlName(control, t);
  const subtitleText = (subtitle === 'room' && roomName) || formatControlKind(control, t);
  const stateText = formatControlState(control, state, context);
  const spokenState = state.isStale
    ? `${t('controls.noResponse')}, ${t('controls.lastKnown', { state: stateText })}`
    : stateText;
  const tone = state.isActive ? getControlTone(control, state) : 'neutral';
  const detailVariant = isNarrow ? 'footnote' : 'caption';
  const isTinted = state.isActive && !state.isStale;

  return (
    <View
      style={[
        styles.tile,
        isTinted && { backgroundColor: colors[tone].tint, borderColor: colors[tone].border },
      ]}
    >
      <Touchable
        {...tapHandlers}
        onLongPress={openDetail}
        aria-label={`${name}, ${subtitleText}, ${spokenState}`}
        hitSlop={MAIN_HIT_SLOP}
        style={styles.main}
        testID={`tile-${control.serviceId}`}
      >
        <View style={styles.content}>
          <View style={styles.top}>
            <IconBadge
              icon={getControlIcon(control, state)}
              tone={tone}
              isSolid={isTinted}
              size={isNarrow ? COMPACT_BADGE_SIZE : sizes.badge}
            />
            <AppText
              variant={detailVariant}
              tone={isTinted ? 'primary' : 'secondary'}
              align="right"
              isTabular
              style={styles.state}
            >
              {state.isStale ? t('controls.noResponse') : stateText}
            </AppText>
          </View>
          <View>
            <AppText
              variant="label"
              tone={state.isStale ? 'secondary' : 'primary'}
              numberOfLines={isLargeText ? undefined : 4}
            >
              {name}
            </AppText>
            <View style={styles.subtitleRow}>
              <View style={[styles.dot, !state.isResponding && styles.unreachableDot]} />
              <AppText
                variant={detailVariant}
                tone="secondary"
                numberOfLines={1}
                style={styles.subtitle}
              >
                {subtitleText}
              </AppText>
            </View>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('controls.detailsFor', { name })}
        onPress={openDetail}
        style={styles.more}
      >
        <Icon name="dots-horizontal" size={18} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}
