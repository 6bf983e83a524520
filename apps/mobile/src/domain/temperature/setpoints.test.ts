import fc from 'fast-check';

import type { Characteristic } from '@/domain/home/types';
import { normalizeValue } from '@/domain/value/normalizeValue';

import { buildThermostat } from '../../../../../dev/builders';
import {
  findAdjacentSetpoint,
  findNearestSetpoint,
  getSetpointDegrees,
  listSetpoints,
} from './setpoints';
import { convertToCelsius, type TemperatureUnit } from './temperatureUnits';

const PROPERTY_OPTIONS = { seed: 20270110 };

function buildSetpoint(metadata: Partial<Characteristic>): Characteristic {
  const thermostat = buildThermostat('Thermostat', {
    targetTemperature: { min: 10, max: 38, ...metadata },
  });
  const characteristic = thermostat.services[0]?.characteristics.find(({ id }) =>
    id.endsWith('.targetTemperature'),
  );
  if (!characteristic) throw new Error('buildThermostat returned no targetTemperature');
  return characteristic;
}

function listDegrees(characteristic: Characteristic, unit: TemperatureUnit): number[] {
  return listSetpoints(characteristic, unit).map((celsius) => getSetpointDegrees(celsius, unit));
}

const unitArbitrary = fc.constantFrom<TemperatureUnit>('celsius', 'fahrenheit');
const characteristicArbitrary = fc
  .record({
    min: fc.double({ min: 0, max: 20, noNaN: true }),
    max: fc.double({ min: 25, max: 50, noNaN: true }),
    step: fc.constantFrom(null, 0, 0.001, 0.1, 0.5, 1, 2),
  })
  .map(buildSetpoint);

describe('listSetpoints', () => {
  it('stores 73 °F as 23 °C when the step is 0.5 °C', () => {
    const setpoints = listSetpoints(buildSetpoint({ step: 0.5 }), 'fahrenheit');

    expect(findNearestSetpoint(setpoints, convertToCelsius(73, 'fahrenheit'))).toBe(23);
  });

  it('offers every whole degree from 50 to 90 °F when the step is 0.5 °C', () => {
    const expectedDegrees = Array.from({ length: 41 }, (_, index) => 50 + index);

    expect(listDegrees(buildSetpoint({ step: 0.5 }), 'fahrenheit').slice(0, 41)).toEqual(
      expectedDegrees,
    );
  });

  it.each([
    ['celsius', [10, 10.5, 11]],
    ['fahrenheit', [50, 51, 52]],
  ] as const)('coarsens a declared step of 0.001 in %s', (unit, expectedDegrees) => {
    expect(listDegrees(buildSetpoint({ step: 0.001 }), unit).slice(0, 3)).toEqual(expectedDegrees);
  });

  it('has one setpoint when the minimum equals the maximum', () => {
    expect(listSetpoints(buildSetpoint({ min: 21, max: 21 }), 'celsius')).toEqual([21]);
  });

  it('bounds the list for an implausible range', () => {
    expect(listSetpoints(buildSetpoint({ min: -273, max: 1e9 }), 'celsius')).toHaveLength(401);
  });

  it('lists only values that the accessory accepts unchanged', () => {
    fc.assert(
      fc.property(characteristicArbitrary, unitArbitrary, (characteristic, unit) => {
        for (const celsius of listSetpoints(characteristic, unit)) {
          expect(normalizeValue(characteristic, celsius)).toBeCloseTo(celsius, 5);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists strictly ascending displayed values', () => {
    fc.assert(
      fc.property(characteristicArbitrary, unitArbitrary, (characteristic, unit) => {
        const degrees = listDegrees(characteristic, unit);
        expect(degrees).toEqual([...new Set(degrees)].sort((first, second) => first - second));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findAdjacentSetpoint', () => {
  function raiseTwice(step: number): number[] {
    const setpoints = listSetpoints(buildSetpoint({ step }), 'fahrenheit');
    const first = findAdjacentSetpoint(setpoints, 22, 1, 'fahrenheit') ?? NaN;
    const second = findAdjacentSetpoint(setpoints, first, 1, 'fahrenheit') ?? NaN;
    return [22, first, second].map((celsius) => getSetpointDegrees(celsius, 'fahrenheit'));
  }

  it('raises 72 °F to 73 and then 74', () => {
    expect(raiseTwice(0.5)).toEqual([72, 73, 74]);
  });

  it('changes the display on each press when the step is 1 °C', () => {
    expect(raiseTwice(1)).toEqual([72, 73, 75]);
  });

  it('steps from a value that is not on a step', () => {
    const setpoints = listSetpoints(buildSetpoint({ step: 0.5 }), 'celsius');

    expect(findAdjacentSetpoint(setpoints, 27.9, -1, 'celsius')).toBe(27.5);
  });

  it('returns undefined at the end of the range', () => {
    const setpoints = listSetpoints(buildSetpoint({ step: 0.5 }), 'celsius');

    expect(findAdjacentSetpoint(setpoints, 38, 1, 'celsius')).toBeUndefined();
  });
});
