import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnounce } from '@/hooks/useAnnounce';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { appThemes, durationsMs, sizes, spacing, useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { styles } from './Toast.styles';

const TONE_ICONS = { success: 'check-circle', danger: 'alert-circle' } as const;
const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

export interface ToastContent {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  isBottomEdgeReserved: boolean;
  onDismiss: () => void;
}

export function Toast({
  message,
  tone = 'neutral',
  action,
  isBottomEdgeReserved,
  onDismiss,
}: ToastProps): ReactElement {
  const announce = useAnnounce();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const inverseColors = appThemes[useAppTheme().scheme === 'light' ? 'dark' : 'light'].colors;
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  const position =
    isBottomEdgeReserved || isKeyboardVisible
      ? { top: Math.max(insets.top, spacing.sm) }
      : { bottom: insets.bottom + (isWide ? spacing.xl : sizes.tabBar + spacing.md) };

  useEffect(() => {
    announce(message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [announce, message, durationMs, onDismiss]);

  return (
    <View style={[styles.layer, position]}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.normal)}
        style={[styles.toast, { backgroundColor: inverseColors.surface }]}
      >
        {tone !== 'neutral' && (
          <Icon name={TONE_ICONS[tone]} size={20} color={inverseColors[tone].solid} />
        )}
        <AppText
          role="status"
          suppressHighlighting
          onPress={onDismiss}
          color={inverseColors.textPrimary}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="label" color={inverseColors.accent.solid}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}
