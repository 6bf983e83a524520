import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounce } from '@/hooks/useAnnounce';
import type { EditError } from '@/store/home/createHomeEditStore';
import { getReportableError, type AuthorizedEditResult } from '@/store/scenes/authorizeActions';
import { useDiscardPrompt } from '@/ui/DiscardPrompt';
import { useToast } from '@/ui/Toast';

interface DraftSaveOptions {
  hasChanges: boolean;
  successMessage: string;
  /** The result's value is the id of the saved scene or automation. */
  sendDraft: () => Promise<AuthorizedEditResult<string>>;
  formatError: (reason: EditError) => string;
  closeEditor: (savedId: string) => void;
}

interface DraftSave extends ReturnType<typeof useDiscardPrompt> {
  isSaving: boolean;
  error: { reason: EditError; message: string } | null;
  clearError: () => void;
  saveDraft: () => Promise<void>;
}

/** The save of a scene or automation editor: its progress, its error and leaving the screen. */
export function useDraftSave({
  hasChanges,
  successMessage,
  sendDraft,
  formatError,
  closeEditor,
}: DraftSaveOptions): DraftSave {
  const { t } = useTranslation();
  const showToast = useToast();
  const announce = useAnnounce();
  const isFocused = useIsFocused();
  const { discardPrompt, leaveWithoutPrompt } = useDiscardPrompt(hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<DraftSave['error']>(null);
  const [savedId, setSavedId] = useState<string | null>(null);

  // A save can take seconds, and navigating without the focus would close a different screen.
  const leaveEditor = useEffectEvent((id: string) => leaveWithoutPrompt(() => closeEditor(id)));
  useEffect(() => {
    if (isFocused && savedId !== null) leaveEditor(savedId);
  }, [isFocused, savedId]);

  async function saveDraft(): Promise<void> {
    setError(null);
    setIsSaving(true);
    const result = await sendDraft();
    if (result.isSaved) {
      showToast({ message: successMessage, tone: 'success' });
      setSavedId(result.value);
      return;
    }
    setIsSaving(false);
    const reason = getReportableError(result);
    if (reason === null) return;
    const message = 'isPartlySaved' in result ? t('scenes.partlySaved') : formatError(reason);
    setError({ reason, message });
    announce(message);
  }

  return {
    discardPrompt,
    leaveWithoutPrompt,
    isSaving,
    error,
    clearError: () => setError(null),
    saveDraft,
  };
}
