import { DoorState, LockState, ThermostatMode } from '@/domain/hap/enumValues';

import {
  buildBlind,
  buildGarageDoor,
  buildHome,
  buildLock,
  buildThermostat,
  buildValve,
} from '../../builders';
import { FakeHomeGateway } from './FakeHomeGateway';

let gateway: FakeHomeGateway;

beforeEach(() => {
  jest.useFakeTimers();
  const accessories = [
    buildBlind('Blind'),
    buildLock('Lock'),
    buildGarageDoor('Garage'),
    buildThermostat('Heating'),
    buildValve('Tap', { setDuration: 60 }),
  ];
  gateway = new FakeHomeGateway([buildHome({ rooms: { Room: accessories } })]);
});

test('a blind reports its positions on the way to the target', async () => {
  const positions: unknown[] = [];
  await gateway.enableNotifications('blind.windowCovering.currentPosition');
  gateway.subscribe((event) => event.type === 'valueChanged' && positions.push(event.value));

  await gateway.writeCharacteristic('blind.windowCovering.targetPosition', 37);
  jest.runAllTimers();

  expect(positions).toEqual([10, 20, 30, 37]);
});

test('a new target replaces the travel in progress', async () => {
  await gateway.writeCharacteristic('blind.windowCovering.targetPosition', 100);
  jest.advanceTimersByTime(1000);

  await gateway.writeCharacteristic('blind.windowCovering.targetPosition', 0);
  jest.runAllTimers();

  expect(gateway.getValue('blind.windowCovering.currentPosition')).toBe(0);
});

test('a blind that was saved during its travel arrives after resumeTravel', async () => {
  await gateway.writeCharacteristic('blind.windowCovering.targetPosition', 100);
  jest.advanceTimersByTime(1000);
  const restoredGateway = new FakeHomeGateway(gateway.database.homes);

  restoredGateway.resumeTravel();
  jest.runAllTimers();

  expect(restoredGateway.getValue('blind.windowCovering.currentPosition')).toBe(100);
});

test('a lock acknowledges a write before it has moved', async () => {
  await gateway.writeCharacteristic('lock.lockMechanism.lockTargetState', LockState.unsecured);

  expect(gateway.getValue('lock.lockMechanism.lockCurrentState')).toBe(LockState.secured);
});

test('a lock with the jam fault reports that it is jammed', async () => {
  gateway.setFault('lock', { kind: 'jam' });

  await gateway.writeCharacteristic('lock.lockMechanism.lockTargetState', LockState.unsecured);
  jest.runAllTimers();

  expect(gateway.getValue('lock.lockMechanism.lockCurrentState')).toBe(LockState.jammed);
});

test('a garage door reports that it is opening during its travel', async () => {
  await gateway.writeCharacteristic('garage.garageDoorOpener.targetDoorState', DoorState.open);
  jest.advanceTimersByTime(1000);

  expect(gateway.getValue('garage.garageDoorOpener.currentDoorState')).toBe(DoorState.opening);
});

test('a thermostat stops heating when the target falls below the temperature', async () => {
  await gateway.writeCharacteristic('heating.thermostat.targetTemperature', 18);
  jest.runAllTimers();

  expect(gateway.getValue('heating.thermostat.currentHeatingCoolingState')).toBe(
    ThermostatMode.off,
  );
});

test('a valve closes after its set duration', async () => {
  await gateway.writeCharacteristic('tap.valve.active', 1);
  jest.advanceTimersByTime(61_000);

  expect(gateway.getValue('tap.valve.active')).toBe(0);
});
