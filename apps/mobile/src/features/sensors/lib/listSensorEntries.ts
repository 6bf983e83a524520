import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Home } from '@/domain/home/types';
import type { Sensor } from '@/domain/sensor/resolveSensors';

export interface SensorEntry {
  sensor: Sensor;
  roomName: string;
  accessoryName: string;
  isFirstInRoom: boolean;
  isLastInRoom: boolean;
}

/** The sensors of `home`, in the order of its rooms and their accessories. */
export function listSensorEntries(index: HomeIndex, home: Home | null): SensorEntry[] {
  return (home?.rooms ?? []).flatMap((room) => {
    const roomSensors = (index.accessoriesByRoomId.get(room.id) ?? []).flatMap((accessory) =>
      (index.sensorsByAccessoryId.get(accessory.id) ?? []).map((sensor) => ({
        sensor,
        accessoryName: accessory.name,
      })),
    );
    return roomSensors.map((roomSensor, sensorIndex) => ({
      ...roomSensor,
      roomName: room.name,
      isFirstInRoom: sensorIndex === 0,
      isLastInRoom: sensorIndex === roomSensors.length - 1,
    }));
  });
}

/** The sensor that a split view shows before the user chooses: the first temperature, if any. */
export function getDefaultSensor(entries: SensorEntry[]): Sensor | undefined {
  return (entries.find(({ sensor }) => sensor.kind === 'temperature') ?? entries[0])?.sensor;
}
