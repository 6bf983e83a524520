import fc from 'fast-check';

import { separateThresholds } from './thresholds';

function listHalfDegrees(min: number, max: number): number[] {
  return Array.from({ length: (max - min) * 2 + 1 }, (_, index) => min + index / 2);
}

const HEATING_SETPOINTS = listHalfDegrees(10, 28);
const COOLING_SETPOINTS = listHalfDegrees(18, 30);

function setHeating(celsius: number, coolingCelsius: number, coolingSetpoints = COOLING_SETPOINTS) {
  return separateThresholds(
    { celsius, setpoints: HEATING_SETPOINTS },
    { celsius: coolingCelsius, setpoints: coolingSetpoints },
    1,
  );
}

describe('separateThresholds', () => {
  it('leaves the opposite threshold alone when the two do not meet', () => {
    expect(setHeating(21, 24.3)).toEqual({ changedCelsius: 21, oppositeCelsius: 24.3 });
  });

  it('raises cooling when heating passes it', () => {
    expect(setHeating(25, 24)).toEqual({ changedCelsius: 25, oppositeCelsius: 26 });
  });

  it('lowers heating when cooling passes it', () => {
    const result = separateThresholds(
      { celsius: 19, setpoints: COOLING_SETPOINTS },
      { celsius: 20, setpoints: HEATING_SETPOINTS },
      -1,
    );

    expect(result).toEqual({ changedCelsius: 19, oppositeCelsius: 18 });
  });

  it('stops heating short when cooling reaches the end of its range', () => {
    expect(setHeating(28, 24, listHalfDegrees(18, 26))).toEqual({
      changedCelsius: 25,
      oppositeCelsius: 26,
    });
  });

  it('stops heating short when cooling cannot be changed', () => {
    expect(setHeating(25, 24, [])).toEqual({ changedCelsius: 23, oppositeCelsius: 24 });
  });

  it('returns null when no valid pair exists', () => {
    expect(setHeating(12, 10, [])).toBeNull();
  });

  it('always keeps heating at least a degree below cooling', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...HEATING_SETPOINTS),
        fc.constantFrom(...COOLING_SETPOINTS),
        (heating, cooling) => {
          const result = setHeating(heating, cooling);
          return result !== null && result.oppositeCelsius - result.changedCelsius >= 1;
        },
      ),
      { seed: 20270110 },
    );
  });
});
