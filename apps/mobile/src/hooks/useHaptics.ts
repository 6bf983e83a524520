import * as Haptics from 'expo-haptics';

interface HapticFeedback {
  playImpact: () => void;
  playSelection: () => void;
  playSuccess: () => void;
  playError: () => void;
}

/** Hardware without a haptic engine can reject, which must not fail the user's action. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

const hapticFeedback: HapticFeedback = {
  playImpact: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};

export function useHaptics(): HapticFeedback {
  return hapticFeedback;
}
