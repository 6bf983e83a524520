import { DoorState, LockState, ThermostatMode } from '@/domain/hap/enumValues';

import {
  buildAccessory,
  buildBlind,
  buildGarageDoor,
  buildHeaterCooler,
  buildLight,
  buildLock,
  buildThermostat,
  defineService,
} from '../../../../../dev/builders';
import { createValueSource, indexAccessories } from '../../../../../tests/support/indexAccessories';
import { captureSceneActions, getControlState, getTapWrite } from './controlRules';

function inspectControl(accessory) {
  const index = indexAccessories(accessory);
  const [control] = index.controlsByServiceId.values();
  const values = createValueSource(index);
  const state = getControlState(control, values);
  const sceneValues = captureSceneActions(control, values).map(({ targetValue }) => targetValue);
  return { state, tapWrite: getTapWrite(control, state), sceneValues };
}

describe('getControlState', () => {
  it.each([null, NaN])('reports a light whose power is %s as unknown', (on) => {
    expect(inspectControl(buildLight('Lamp', { on })).state.status).toBe('unknown');
  });

  it('reports a lock by its current state, not its target', () => {
    const lock = buildLock('Door', { lockCurrentState: LockState.unsecured });
    expect(inspectControl(lock).state.status).toBe('unlocked');
  });

  it('reports both thresholds of a thermostat in Auto', () => {
    const thermostat = buildThermostat('Hall', {
      targetHeatingCoolingState: ThermostatMode.auto,
      heatingThresholdTemperature: 19,
      coolingThresholdTemperature: 25,
    });
    expect(inspectControl(thermostat).state).toMatchObject({ level: 19, upperLevel: 25 });
  });

  it('reads mode 0 of an active heater-cooler as Auto', () => {
    expect(inspectControl(buildHeaterCooler('Unit', { active: 1 })).state.status).toBe('auto');
  });

  it('uses the target temperature of a heater-cooler that has no thresholds', () => {
    const unit = buildHeaterCooler('Unit', {
      active: 1,
      targetTemperature: 23,
      heatingThresholdTemperature: undefined,
      coolingThresholdTemperature: undefined,
    });
    expect(inspectControl(unit).state.level).toBe(23);
  });

  it('shows an active alarm ahead of the main reading of a sensor', () => {
    const sensor = buildAccessory('Cellar', [
      defineService('temperatureSensor'),
      defineService('leakSensor', { leakDetected: 1 }),
    ]);
    expect(inspectControl(sensor).state).toMatchObject({ sensorKind: 'leak', isActive: true });
  });
});

describe('getTapWrite', () => {
  it.each([LockState.jammed, LockState.unknown])('locks a lock in state %i', (lockCurrentState) => {
    const { tapWrite } = inspectControl(buildLock('Door', { lockCurrentState }));
    expect(tapWrite.value).toBe(LockState.secured);
  });

  it('closes a garage door whose state is unknown', () => {
    const { tapWrite } = inspectControl(buildGarageDoor('Garage', { currentDoorState: null }));
    expect(tapWrite.value).toBe(DoorState.closed);
  });

  it('opens a blind that stopped just short of closed', () => {
    expect(inspectControl(buildBlind('Blind', { currentPosition: 2 })).tapWrite.value).toBe(100);
  });

  it('has no write for a thermostat', () => {
    expect(inspectControl(buildThermostat('Hall')).tapWrite).toBeNull();
  });

  it('has no write for a read-only power characteristic', () => {
    const light = buildLight('Lamp', { on: { value: false, permissions: ['read'] } });
    expect(inspectControl(light).tapWrite).toBeNull();
  });
});

describe('captureSceneActions', () => {
  const colors = { brightness: 40, colorTemperature: 300, hue: 120 };

  it('captures only the power of a light that is off', () => {
    expect(inspectControl(buildLight('Lamp', colors)).sceneValues).toEqual([false]);
  });

  it('captures the color of a saturated light, and not its white', () => {
    const light = buildLight('Lamp', { ...colors, on: true, saturation: 80 });
    expect(inspectControl(light).sceneValues).toEqual([true, 40, 120, 80]);
  });

  it('captures the white of an unsaturated light, and not its color', () => {
    const light = buildLight('Lamp', { ...colors, on: true, saturation: 0 });
    expect(inspectControl(light).sceneValues).toEqual([true, 40, 300]);
  });
});
