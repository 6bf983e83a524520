import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLightsOffWrites, type BulkWrites } from '@/domain/control/lightWrites';
import type { Control } from '@/domain/control/types';
import { getAccessoryIds } from '@/domain/home/HomeIndex';
import type { CharacteristicWrite } from '@/domain/home/types';
import type { AccessoryOutcome, WriteResult } from '@/domain/write/types';
import { useUndoToast } from '@/features/undo';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';

/** The lights that the latest bulk write left unchanged. */
export interface BulkReport {
  failures: AccessoryOutcome[];
  skippedControls: Control[];
  /** The writes to the accessories in `failures`. */
  failedWrites: CharacteristicWrite[];
}

export interface BulkLightWrites {
  report: BulkReport | null;
  dismissReport: () => void;
  sendWrites: (bulkWrites: BulkWrites) => Promise<WriteResult>;
  turnLightsOff: (lights: Control[]) => Promise<void>;
}

export function useBulkLightWrites(): BulkLightWrites {
  const { t } = useTranslation();
  const { control, home } = useStores();
  const { prepareUndo } = useUndoToast();
  const { playImpact } = useHaptics();
  const [report, setReport] = useState<BulkReport | null>(null);
  const latestRequestRef = useRef<BulkWrites | null>(null);

  async function sendWrites(bulkWrites: BulkWrites): Promise<WriteResult> {
    const { writes, skippedControls } = bulkWrites;
    latestRequestRef.current = bulkWrites;
    const result = await control.writeCharacteristics(writes);
    if (result.status !== 'completed' || latestRequestRef.current !== bulkWrites) return result;

    const failures = result.outcomes.filter((outcome) => outcome.status !== 'succeeded');
    const failedIds = new Set(failures.map((outcome) => outcome.accessoryId));
    const failedWrites = writes.filter((write) =>
      getAccessoryIds(home.getIndex(), [write]).some((id) => failedIds.has(id)),
    );
    const isComplete = failures.length === 0 && skippedControls.length === 0;
    setReport(isComplete ? null : { failures, skippedControls, failedWrites });
    return result;
  }

  async function turnLightsOff(lights: Control[]): Promise<void> {
    const bulkWrites = getLightsOffWrites(lights);
    const offerUndo = prepareUndo(bulkWrites.writes);
    playImpact();
    const { outcomes } = await sendWrites(bulkWrites);
    const successCount = outcomes.filter((outcome) => outcome.status === 'succeeded').length;
    if (successCount === 0) return;
    offerUndo(
      successCount === outcomes.length
        ? t('rooms.bulk.lightsTurnedOff')
        : t('rooms.bulk.someLightsTurnedOff'),
    );
  }

  return { report, dismissReport: () => setReport(null), sendWrites, turnLightsOff };
}
