import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/store/contexts';
import { useAppTheme } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

import { ExportForm } from '../ExportForm';
import { ImportSheet } from '../ImportSheet';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { backup } = useStores();
  const step = useStore(backup.importState, (state) => state.step);
  const isImportBusy = step === 'reading' || step === 'importing';
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <>
      <RowGroup title={t('backup.title')} footer={t('backup.footer')}>
        <ListRow
          icon="tray-arrow-up"
          iconTone="cool"
          title={t('backup.export.row')}
          subtitle={t('backup.export.rowHint')}
          isDisabled={isImportBusy}
          onPress={() => setIsExportOpen(true)}
        />
        <ListRow
          icon="tray-arrow-down"
          iconTone="cool"
          title={t('backup.import.row')}
          subtitle={t(isImportBusy ? `backup.import.${step}` : 'backup.import.rowHint')}
          isDisabled={isImportBusy}
          accessory={isImportBusy && <ActivityIndicator aria-hidden color={colors.accent.solid} />}
          onPress={() => void backup.startImport()}
        />
      </RowGroup>
      <Sheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        title={t('backup.export.row')}
        subtitle={t('backup.export.message')}
      >
        <ExportForm onShared={() => setIsExportOpen(false)} />
      </Sheet>
      <ImportSheet />
    </>
  );
}
