import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { isNoResponseReason } from '@/domain/home/HomeError';
import type { Accessory, Characteristic } from '@/domain/home/types';
import { isNotifying, isReadable } from '@/domain/value/permissions';
import { withTimeout } from '@/store/async/withTimeout';
import { useDependencies, useStores } from '@/store/contexts';

/** A burst of requests overloads an accessory. */
const MAX_CONCURRENT_READS = 4;

/**
 * Reads and subscribes to every readable characteristic, including those that no control uses.
 * The values go to the value store; the query's data is the ids of the reads that failed.
 */
export function useAccessoryInspection(accessory: Accessory): UseQueryResult<string[]> {
  const { homeGateway } = useDependencies();
  const { reader, values } = useStores();

  async function inspectAccessory(signal: AbortSignal): Promise<string[]> {
    const readIds = new Set<string>();
    let hasUnansweredRead = false;

    async function inspectCharacteristic(characteristic: Characteristic): Promise<void> {
      // An accessory that answers nothing would otherwise take one timeout for each read.
      if (signal.aborted || (hasUnansweredRead && readIds.size === 0)) return;
      const result = await reader.readCharacteristic(characteristic.id);
      if (!result.isRead) {
        hasUnansweredRead ||= isNoResponseReason(result.reason);
        return;
      }
      readIds.add(characteristic.id);
      if (!isNotifying(characteristic)) return;
      // Without notifications, Refresh still updates the value.
      await withTimeout(homeGateway.enableNotifications(characteristic.id)).catch(() => undefined);
    }

    const characteristics = accessory.services
      .flatMap((service) => service.characteristics)
      .filter(isReadable);
    const runLimited = pLimit(MAX_CONCURRENT_READS);
    await Promise.all(
      characteristics.map((characteristic) => runLimited(inspectCharacteristic, characteristic)),
    );
    if (readIds.size > 0) values.setResponding(accessory.id, true);
    return characteristics.map(({ id }) => id).filter((id) => !readIds.has(id));
  }

  return useQuery({
    queryKey: ['diagnostics', accessory.id],
    queryFn: ({ signal }) => inspectAccessory(signal),
    gcTime: 0,
  });
}
