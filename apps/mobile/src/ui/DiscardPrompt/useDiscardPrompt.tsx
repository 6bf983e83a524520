import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/ui/ConfirmSheet';

interface DiscardPrompt {
  /** The confirmation sheet, which the caller renders. */
  discardPrompt: ReactElement;
  /** Runs `navigate` without the prompt, for use after a save or a deletion. */
  leaveWithoutPrompt: (navigate: () => void) => void;
}

/** Asks for confirmation before the current screen is removed while `hasUnsavedChanges`. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    discardPrompt: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDestructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
    leaveWithoutPrompt: (navigate) => {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
