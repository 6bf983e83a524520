import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupSchema';
import type { ReportEntry } from '@/store/backup/importReport';
import { useStores } from '@/store/contexts';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { Sheet } from '@/ui/Sheet';

import { ImportReport } from '../ImportReport';

function hasStatus(report: ReportEntry[], status: ReportEntry['status']): boolean {
  return report.some((entry) => entry.status === status);
}

/** The sheet for each step of an import. None is open while the file is read or applied. */
export function ImportSheet(): ReactElement {
  const { t } = useTranslation();
  const { importState, startImport, confirmImport, dismissImport } = useStores().backup;
  const state = useStore(importState);

  const report = 'report' in state ? state.report : [];
  const date = 'exportedAt' in state ? moment(state.exportedAt).format('D MMMM YYYY') : '';
  const subtitle = t('backup.import.exportedAt', { date });
  const needsConfirmation = state.step === 'preview' && hasStatus(report, 'pending');
  const finishedTitle = hasStatus(report, 'failed')
    ? t('backup.import.partlyFinishedTitle')
    : t('backup.import.finishedTitle');

  return (
    <>
      <ConfirmSheet
        isOpen={state.step === 'invalid'}
        title={t('backup.import.invalidTitle')}
        message={t('backup.import.nothingChanged')}
        confirmLabel={t('backup.import.chooseAnother')}
        onConfirm={() => void startImport()}
        onClose={dismissImport}
      >
        {state.step === 'invalid' && (
          <NoticeBanner
            tone="danger"
            message={t(`backup.import.errors.${state.error.reason}`, {
              megabytes: MAX_BACKUP_MEGABYTES,
              path: 'path' in state.error ? state.error.path : '',
            })}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={needsConfirmation}
        title={t('backup.import.previewTitle')}
        message={subtitle}
        confirmLabel={t('backup.import.confirm')}
        onConfirm={() => void confirmImport()}
        onClose={dismissImport}
      >
        <ImportReport report={report} />
      </ConfirmSheet>
      <Sheet
        isOpen={state.step === 'finished' || (state.step === 'preview' && !needsConfirmation)}
        title={state.step === 'finished' ? finishedTitle : t('backup.import.nothingToRestoreTitle')}
        subtitle={subtitle}
        footer={<Button label={t('common.done')} onPress={dismissImport} />}
        onClose={dismissImport}
      >
        <ImportReport report={report} />
      </Sheet>
    </>
  );
}
