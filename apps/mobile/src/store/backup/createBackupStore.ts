import moment from 'moment';
import { createStore, type StoreApi } from 'zustand';

import { MAX_BACKUP_MEGABYTES, type Backup } from '@/domain/backup/backupSchema';
import { createBackup, type Configuration } from '@/domain/backup/createBackup';
import type { ImportPlan } from '@/domain/backup/importPlan';
import { parseBackup, type BackupError, type BackupParseResult } from '@/domain/backup/parseBackup';
import { planImport } from '@/domain/backup/planImport';
import type { StoreDependencies } from '@/platform/AppDependencies';

import { applyImportPlan } from './applyImportPlan';
import type { BackupSources } from './BackupSources';
import { createImportReport, type ReportEntry } from './importReport';

const BYTES_PER_MEGABYTE = 1_000_000;

export type ExportResult =
  | 'shared'
  | 'canceled'
  | 'authenticationFailed'
  | 'passcodeNotSet'
  | 'vaultUnavailable'
  | 'dataUnavailable'
  | 'shareFailed';

export type ImportState =
  | { step: 'idle' | 'reading' }
  | { step: 'invalid'; error: BackupError }
  | { step: 'preview' | 'importing' | 'finished'; exportedAt: string; report: ReportEntry[] };

/** No command rejects. */
export interface BackupStore {
  importState: StoreApi<ImportState>;
  /** Includes no setup code. */
  exportBackup: () => Promise<ExportResult>;
  /** Shows the authentication prompt first, even if the vault is unlocked. */
  exportBackupWithCodes: (promptMessage: string) => Promise<ExportResult>;
  /** Picks and validates a file, then enters `preview` or `invalid`. It changes no data. */
  startImport: () => Promise<void>;
  /** Applies the backup that is in `preview`. */
  confirmImport: () => Promise<void>;
  /** Returns to `idle`, unless an import is being applied. */
  dismissImport: () => void;
}

export function createBackupStore(
  { backupFileTransfer, homeGateway }: StoreDependencies,
  stores: BackupSources,
): BackupStore {
  const { home, favorites, scenes, automations, homeEdits, vault } = stores;
  const importState = createStore<ImportState>(() => ({ step: 'idle' }));
  const setImportState = (state: ImportState): void => importState.setState(state, true);
  /** Kept out of `importState`, because it can hold setup codes. */
  let previewedBackup: Backup | null = null;

  function getConfiguration(): Configuration {
    return {
      index: home.getIndex(),
      favorites: favorites.record.getValue(),
      sceneMeta: scenes.record.getValue(),
      automationMeta: automations.record.getValue(),
      renames: homeEdits.renames.getValue(),
    };
  }

  async function shareBackup(setupCodes?: Backup['setupCodes']): Promise<ExportResult> {
    // An unread record holds its default, which would produce an incomplete backup.
    await stores.records.synchronizeRecords();
    const records = [favorites.record, scenes.record, automations.record, homeEdits.renames];
    if (records.some(({ state }) => state.getState().status === 'unreadable')) {
      return 'dataUnavailable';
    }
    const now = new Date();
    const text = JSON.stringify({ ...createBackup(getConfiguration(), now), setupCodes }, null, 2);
    const fileName = `Porchlight backup ${moment(now).format('YYYY-MM-DD')}.json`;
    return backupFileTransfer.shareFile(fileName, text).then(
      () => 'shared',
      () => 'shareFailed',
    );
  }

  /** Null when the user cancels the picker. */
  async function readBackupFile(): Promise<BackupParseResult | null> {
    const file = await backupFileTransfer.pickFile();
    if (!file) return null;
    try {
      return file.byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE
        ? { isValid: false, error: { reason: 'tooLarge' } }
        : parseBackup(await file.readText());
    } finally {
      file.discard();
    }
  }

  async function createPlan(backup: Backup): Promise<ImportPlan> {
    const isVaultReady = await vault.loadCodes();
    const missingCodes = new Set(vault.findMissingCodes(backup.setupCodes ?? []));
    return planImport(backup, getConfiguration(), isVaultReady ? missingCodes : null);
  }

  return {
    importState,
    exportBackup: () => shareBackup(),
    async exportBackupWithCodes(promptMessage) {
      if (!(await vault.loadCodes())) return 'vaultUnavailable';
      const result = await vault.lock.authenticate(promptMessage);
      if (result !== 'succeeded') return result === 'failed' ? 'authenticationFailed' : result;
      const codes = vault.getRevealedCodes();
      return codes ? shareBackup(codes) : 'canceled';
    },
    async startImport() {
      const { step } = importState.getState();
      if (step === 'reading' || step === 'importing') return;
      setImportState({ step: 'reading' });
      const result = await readBackupFile().catch((): BackupParseResult => ({
        isValid: false,
        error: { reason: 'readFailed' },
      }));
      previewedBackup = result?.isValid ? result.backup : null;
      if (!result) return setImportState({ step: 'idle' });
      if (!result.isValid) return setImportState({ step: 'invalid', error: result.error });
      const report = createImportReport(await createPlan(result.backup));
      setImportState({ step: 'preview', exportedAt: result.backup.exportedAt, report });
    },
    async confirmImport() {
      const state = importState.getState();
      const backup = previewedBackup;
      if (state.step !== 'preview' || !backup) return;
      previewedBackup = null;
      setImportState({ ...state, step: 'importing' });
      // The homes can have changed since the preview.
      await home.reloadHomes();
      const plan = await createPlan(backup);
      const outcomes = await applyImportPlan(homeGateway, stores, backup, plan);
      const report = createImportReport(plan, outcomes);
      setImportState({ ...state, step: 'finished', report });
    },
    dismissImport() {
      const { step } = importState.getState();
      if (step === 'reading' || step === 'importing') return;
      previewedBackup = null;
      setImportState({ step: 'idle' });
    },
  };
}
