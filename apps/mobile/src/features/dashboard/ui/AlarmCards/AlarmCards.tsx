import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/collection/groupBy';
import type { Home } from '@/domain/home/types';
import {
  getActiveAlarms,
  getAlarmSensors,
  getTriggeredSecuritySystems,
} from '@/domain/summary/alarms';
import { getSensors } from '@/domain/summary/readings';
import { SENSOR_PRESENTATIONS } from '@/features/controls';
import { useHomeIndex, useLiveValues } from '@/store/hooks';

import { AlarmCard } from './AlarmCard';

const ALARM_KINDS = ['smoke', 'carbonMonoxide', 'leak'] as const;

/** One card for each kind of alarm that is active in `home`, most urgent first. */
export function AlarmCards({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const alarmSensors = getAlarmSensors(getSensors(index, home.accessories));
  const securitySystems = (index.controlsByHomeId.get(home.id) ?? []).filter(
    ({ kind }) => kind === 'securitySystem',
  );
  const activeAlarms = useLiveValues((values) => getActiveAlarms(alarmSensors, values));
  const triggeredSystems = useLiveValues((values) =>
    getTriggeredSecuritySystems(securitySystems, values),
  );
  const alarmsByKind = groupBy(activeAlarms, (sensor) => sensor.kind);

  function formatRoomNames(sources: { accessoryId: string }[]): string {
    const roomIds = sources.flatMap(
      ({ accessoryId }) => index.accessoriesById.get(accessoryId)?.roomId ?? [],
    );
    return [...new Set(roomIds)]
      .flatMap((roomId) => index.roomsById.get(roomId)?.name ?? [])
      .join(', ');
  }

  return (
    <>
      {ALARM_KINDS.map((kind) => {
        const sensors = alarmsByKind.get(kind);
        return (
          sensors && (
            <AlarmCard
              key={kind}
              icon={SENSOR_PRESENTATIONS[kind].icon}
              title={t(`dashboard.alarms.${kind}`)}
              location={formatRoomNames(sensors)}
            />
          )
        );
      })}
      {triggeredSystems.length > 0 && (
        <AlarmCard
          icon="alarm-light"
          title={t('dashboard.alarms.security')}
          location={formatRoomNames(triggeredSystems)}
        />
      )}
    </>
  );
}
