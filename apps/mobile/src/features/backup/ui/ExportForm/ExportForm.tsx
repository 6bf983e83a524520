import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportResult } from '@/store/backup/createBackupStore';
import { useStores } from '@/store/contexts';
import { useVaultState } from '@/store/vault/hooks';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';

/** Mounts afresh for each export, so the choice to include the codes is never remembered. */
export function ExportForm({ onShared }: { onShared: () => void }): ReactElement {
  const { t } = useTranslation();
  const { backup } = useStores();
  const { status, summaries } = useVaultState();
  const [includesCodes, setIncludesCodes] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<Exclude<ExportResult, 'shared' | 'canceled'> | null>(null);
  const isVaultReady = status === 'ready';

  async function exportBackup(): Promise<void> {
    setError(null);
    setIsExporting(true);
    const result = await (includesCodes
      ? backup.exportBackupWithCodes(t('backup.export.prompt'))
      : backup.exportBackup());
    setIsExporting(false);
    if (result === 'shared') onShared();
    else if (result !== 'canceled') setError(result);
  }

  return (
    <>
      <ListRow
        variant="card"
        role="checkbox"
        icon="shield-key-outline"
        iconTone="accent"
        isIconSolid={includesCodes}
        title={t('backup.export.includeCodes')}
        subtitle={
          isVaultReady ? t('backup.export.codeCount', { count: summaries.length }) : undefined
        }
        isSelected={includesCodes}
        isDisabled={isExporting || (isVaultReady && summaries.length === 0)}
        onPress={() => setIncludesCodes(!includesCodes)}
      />
      {includesCodes && <NoticeBanner tone="warning" message={t('backup.export.codesWarning')} />}
      {error && <NoticeBanner tone="danger" message={t(`backup.export.errors.${error}`)} />}
      <Button
        icon="export-variant"
        label={t('backup.export.confirm')}
        isBusy={isExporting}
        onPress={() => void exportBackup()}
      />
    </>
  );
}
