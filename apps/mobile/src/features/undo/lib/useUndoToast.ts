import { useTranslation } from 'react-i18next';

import type { CharacteristicWrite } from '@/domain/home/types';
import { captureChanges, getUndoWrites, type ValueChange } from '@/domain/undo/undoWrites';
import { useStores } from '@/store/contexts';
import { useToast } from '@/ui/Toast';

interface UndoToast {
  /**
   * Call before sending `writes`. Call the result after they have run: it shows `message`, with
   * an Undo action if anything can be restored.
   */
  prepareUndo: (writes: CharacteristicWrite[]) => (message: string) => void;
}

export function useUndoToast(): UndoToast {
  const { t } = useTranslation();
  const { home, values, control } = useStores();
  const showToast = useToast();

  const getWrites = (changes: ValueChange[]): CharacteristicWrite[] =>
    getUndoWrites(home.getIndex(), values.live, changes);

  async function undoChanges(changes: ValueChange[]): Promise<void> {
    const writes = getWrites(changes);
    if (writes.length === 0) {
      showToast({ message: t('undo.nothingToRestore') });
      return;
    }
    const { status, outcomes } = await control.writeCharacteristics(writes);
    if (status !== 'completed') return;
    const failedCount = outcomes.filter((outcome) => outcome.status !== 'succeeded').length;
    showToast(
      failedCount === 0
        ? { message: t('undo.restored'), tone: 'success' }
        : { message: t('undo.failed', { count: failedCount }), tone: 'danger' },
    );
  }

  return {
    prepareUndo(writes) {
      const changes = captureChanges(home.getIndex(), values.live, writes);
      return (message) => {
        const action = { label: t('common.undo'), onPress: () => void undoChanges(changes) };
        showToast({ message, action: getWrites(changes).length > 0 ? action : undefined });
      };
    },
  };
}
