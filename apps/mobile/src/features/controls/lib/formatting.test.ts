import { captureSceneActions, getControlState } from '@/domain/control/controlRules';
import { resolveControls } from '@/domain/control/resolveControls';
import type { Control } from '@/domain/control/types';
import type { Accessory } from '@/domain/home/types';
import { createI18n } from '@/i18n/createI18n';

import {
  buildAccessory,
  buildBlind,
  buildLight,
  buildLock,
  buildSecuritySystem,
  buildSensor,
  buildThermostat,
  defineService,
} from '../../../../../../dev/builders';
import {
  createValueSource,
  indexAccessories,
} from '../../../../../../tests/support/indexAccessories';
import type { FormatContext } from './formatContext';
import { formatControlName, formatControlState } from './formatControl';
import { formatTemperature } from './formatQuantities';
import { formatTargets } from './formatTargets';
import { getRoomIcon } from './nameIcons';
import { formatSensorName } from './sensorPresentations';

const { t } = createI18n();
const context: FormatContext = { t, temperatureUnit: 'celsius' };
const AUTO = {
  targetHeatingCoolingState: 3,
  heatingThresholdTemperature: 20,
  coolingThresholdTemperature: 24,
};

function getMainControl(accessory: Accessory): Control {
  const [control] = resolveControls(accessory);
  if (!control) throw new Error(`${accessory.name} has no control`);
  return control;
}

describe('formatControlState', () => {
  it.each<[string, Accessory]>([
    ['70%', buildLight('Lamp', { on: true, brightness: 70 })],
    ['On', buildLight('Lamp', { on: true, brightness: 0 })],
    ['Off', buildLight('Lamp', { on: false, brightness: 70 })],
    ['Unknown', buildLight('Lamp', { on: null })],
    ['Open', buildBlind('Blind', { currentPosition: 100 })],
    ['60% open', buildBlind('Blind', { currentPosition: 60 })],
    ['Heat to 28°', buildThermostat('Thermostat', { targetTemperature: 27.9 })],
    ['20° to 24°', buildThermostat('Thermostat', AUTO)],
    ['Good', buildSensor('Air', 'airQualitySensor', { airQuality: 2 })],
    ['Unknown', buildSensor('Air', 'airQualitySensor', { airQuality: 9 })],
    ['Closed', buildSensor('Door', 'contactSensor', { contactSensorState: 0 })],
    [
      'Carbon monoxide detected',
      buildAccessory('Alarm', [
        defineService('smokeSensor'),
        defineService('carbonMonoxideSensor', { carbonMonoxideDetected: 1 }),
      ]),
    ],
  ])('gives "%s"', (expectedText, accessory) => {
    const control = getMainControl(accessory);
    const state = getControlState(control, createValueSource(indexAccessories(accessory)));

    expect(formatControlState(control, state, context)).toBe(expectedText);
  });
});

describe('formatTargets', () => {
  it.each<[string, Accessory]>([
    ['On · 70% · 2700 K', buildLight('Lamp', { on: true, brightness: 70, colorTemperature: 370 })],
    ['On · Blue', buildLight('Lamp', { on: true, hue: 220, saturation: 80 })],
    ['Off', buildLight('Lamp', { brightness: 70 })],
    ['Locked', buildLock('Door')],
    ['Closed · Tilt 30°', buildBlind('Blind', { targetHorizontalTiltAngle: 30 })],
    ['Heat · 22°', buildThermostat('Thermostat')],
    ['Auto · 20° to 24°', buildThermostat('Thermostat', AUTO)],
    ['Away', buildSecuritySystem('Alarm', { securitySystemTargetState: 1 })],
  ])('gives "%s"', (expectedText, accessory) => {
    const control = getMainControl(accessory);
    const actions = captureSceneActions(control, createValueSource(indexAccessories(accessory)));

    expect(formatTargets(control, actions, context)).toBe(expectedText);
  });
});

describe('formatControlName', () => {
  it('numbers services that share a name and a kind', () => {
    const strip = buildAccessory('Strip', [defineService('outlet'), defineService('outlet')]);

    expect(resolveControls(strip).map((control) => formatControlName(control, t))).toEqual([
      'Strip 1',
      'Strip 2',
    ]);
  });

  it('adds the kind to services that share only a name', () => {
    const fan = buildAccessory('Hunter', [defineService('fan'), defineService('lightbulb')]);

    expect(resolveControls(fan).map((control) => formatControlName(control, t))).toEqual([
      'Hunter (fan)',
      'Hunter (light)',
    ]);
  });
});

describe('formatSensorName', () => {
  it('uses the service names of two sensors of one kind', () => {
    const index = indexAccessories(
      buildAccessory('Station', [
        defineService('temperatureSensor', {}, { name: 'Outside' }),
        defineService('temperatureSensor', {}, { name: 'Dew point' }),
      ]),
    );
    const sensors = [...index.sensorsByCharacteristicId.values()];

    expect(sensors.map((sensor) => formatSensorName(sensor, index, t))).toEqual([
      'Outside',
      'Dew point',
    ]);
  });
});

describe('formatTemperature', () => {
  it.each([
    [22.77191162109375, 'celsius', '22.8°'],
    [22, 'celsius', '22°'],
    [-0.04, 'celsius', '0°'],
    [21.8, 'fahrenheit', '71°'],
  ] as const)('formats %d in %s as %s', (celsius, unit, expectedText) => {
    expect(formatTemperature(celsius, unit)).toBe(expectedText);
  });
});

describe('getRoomIcon', () => {
  it('prefers the more specific word', () => {
    expect(getRoomIcon('Guest Bathroom')).toBe('bathtub-outline');
  });

  it('ignores a keyword inside another word', () => {
    expect(getRoomIcon('Marshall')).toBe('floor-plan');
  });
});
