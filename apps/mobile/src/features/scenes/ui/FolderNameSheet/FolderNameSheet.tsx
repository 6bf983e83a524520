import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNameError, normalizeName } from '@/domain/name/names';
import { formatEditError } from '@/features/controls';
import { TextPromptSheet } from '@/ui/TextPromptSheet';

interface FolderNameSheetProps {
  isOpen: boolean;
  /** The folder to rename. Absent for a new folder. */
  folder?: string;
  onSubmit: (folder: string) => void;
  onClose: () => void;
}

export function FolderNameSheet({
  isOpen,
  folder,
  onSubmit,
  onClose,
}: FolderNameSheetProps): ReactElement {
  const { t } = useTranslation();

  function submitName(input: string): string | null {
    const name = normalizeName(input);
    const error = getNameError(name);
    if (error) return formatEditError(error, t);
    onSubmit(name);
    return null;
  }

  return (
    <TextPromptSheet
      isOpen={isOpen}
      title={t(folder ? 'scenes.folders.rename' : 'scenes.folders.create')}
      subtitle={folder ? undefined : t('scenes.folders.createHint')}
      label={t('scenes.folders.name')}
      initialValue={folder}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
