import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { ChartRange } from '@/domain/history/chartRanges';
import { MINUTE_MS, SECOND_MS } from '@/domain/history/durations';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import { createTimerMap } from '@/store/async/createTimerMap';
import { combineSubscriptions } from '@/store/async/subscriptions';
import { useStores } from '@/store/contexts';
import type { SensorHistory } from '@/store/history/createHistoryStore';
import { useRecordValue } from '@/store/hooks';

/** After a reading reloads the chart, further readings wait for one reload after this delay. */
const RELOAD_THROTTLE_MS = 2 * SECOND_MS;

/** The history of `sensor`, kept current while the screen is focused. */
export function useSensorHistory(
  sensor: Sensor,
  range: ChartRange,
): UseQueryResult<SensorHistory | null> {
  const { history } = useStores();
  const queryClient = useQueryClient();
  const retentionDays = useRecordValue(history.retentionRecord);
  const isFocused = useIsFocused();
  const characteristicId = sensor.characteristic.id;

  useEffect(() => {
    const timers = createTimerMap();
    const reloadHistory = (): void =>
      void queryClient.invalidateQueries({ queryKey: ['history', characteristicId] });
    const unsubscribe = history.subscribeToReadings((recordedId) => {
      if (recordedId !== characteristicId || timers.has('reload')) return;
      reloadHistory();
      timers.start('reload', RELOAD_THROTTLE_MS, reloadHistory);
    });
    return combineSubscriptions(unsubscribe, () => timers.cancelAll());
  }, [history, queryClient, characteristicId]);

  return useQuery({
    queryKey: ['history', characteristicId, range, retentionDays],
    queryFn: () => history.readHistory(sensor, range),
    refetchInterval: MINUTE_MS,
    subscribed: isFocused,
  });
}
