import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Automation } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { useToast } from '@/ui/Toast';

import { useAutomationLabel } from '../../lib/useAutomationLabel';

interface DeleteAutomationRowProps {
  automation: Automation;
  /** Leaves the screen as the deletion starts, before its automation disappears. */
  onLeave: () => void;
}

export function DeleteAutomationRow({
  automation,
  onLeave,
}: DeleteAutomationRowProps): ReactElement {
  const { t } = useTranslation();
  const { automations } = useStores();
  const showToast = useToast();
  const label = useAutomationLabel()(automation);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAutomation(): Promise<void> {
    setIsConfirming(false);
    onLeave();
    const result = await automations.deleteAutomation(automation.id);
    showToast(
      result.isSaved
        ? { message: t('automations.deletion.done') }
        : { message: formatEditError(result.reason, t), tone: 'danger' },
    );
  }

  return (
    <>
      <ListRow
        variant="card"
        isDestructive
        icon="trash-can-outline"
        title={t('automations.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('automations.deletion.title')}
        message={t('automations.deletion.message', { label })}
        confirmLabel={t('common.delete')}
        onConfirm={() => void deleteAutomation()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
