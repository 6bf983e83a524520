import fc from 'fast-check';

import { buildAccessory, defineService } from '../../../../../dev/builders';
import { isValueMatch } from './isValueMatch';
import { normalizeValue } from './normalizeValue';

function buildCharacteristic(name, metadata = {}) {
  const accessory = buildAccessory('Test', [defineService('battery', { [name]: metadata })]);
  return accessory.services[0].characteristics.find(({ id }) => id.endsWith(`.${name}`));
}

describe('normalizeValue', () => {
  it('snaps to a step counted from the minimum', () => {
    const setpoint = buildCharacteristic('targetTemperature', { min: 15.55, max: 30, step: 0.5 });
    expect(normalizeValue(setpoint, 20)).toBe(20.05);
  });

  it('clamps after snapping to a fractional step', () => {
    const speed = buildCharacteristic('rotationSpeed', { step: 33.333333333333336 });
    expect(normalizeValue(speed, 99)).toBe(100);
  });

  it('uses the standard range in place of an infinite maximum and a zero step', () => {
    const brightness = buildCharacteristic('brightness', { max: Infinity, step: 0 });
    expect(normalizeValue(brightness, 250.4)).toBe(100);
  });

  it('snaps a continuous value to the nearest one that the accessory lists', () => {
    const position = buildCharacteristic('targetPosition', { validValues: [0, 50, 100] });
    expect(normalizeValue(position, 37)).toBe(50);
  });

  it('refuses a security mode that the accessory does not list', () => {
    const mode = buildCharacteristic('securitySystemTargetState', { validValues: [1, 3] });
    expect(normalizeValue(mode, 2)).toBeNull();
  });

  it('refuses an enumerated value above the maximum instead of clamping it', () => {
    const mode = buildCharacteristic('securitySystemTargetState', { validValues: null });
    expect(normalizeValue(mode, 4)).toBeNull();
  });

  it('refuses NaN', () => {
    expect(normalizeValue(buildCharacteristic('brightness'), NaN)).toBeNull();
  });

  it('writes a boolean to an Active characteristic as a number', () => {
    expect(normalizeValue(buildCharacteristic('active'), true)).toBe(1);
  });

  it('writes a number to an On characteristic as a boolean', () => {
    expect(normalizeValue(buildCharacteristic('on'), 0)).toBe(false);
  });

  it('returns a value within the declared range for any metadata and input', () => {
    const finiteNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const property = fc.property(
      finiteNumber(-50, 50),
      finiteNumber(0, 100),
      fc.constantFrom(null, 0, NaN, 0.001, 0.1, 0.5, 1, 25, 100 / 3),
      finiteNumber(-1e6, 1e6),
      (min, span, step, input) => {
        const setpoint = buildCharacteristic('targetTemperature', { min, max: min + span, step });
        const value = normalizeValue(setpoint, input);
        expect(value).toBeGreaterThanOrEqual(min);
        expect(value).toBeLessThanOrEqual(min + span);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('isValueMatch', () => {
  it('matches hues on either side of 0 degrees', () => {
    expect(isValueMatch(buildCharacteristic('hue'), 0, 359)).toBe(true);
  });

  it('matches a brightness that is one percent off', () => {
    expect(isValueMatch(buildCharacteristic('brightness'), 49, 50)).toBe(true);
  });

  it('does not match adjacent enumerated values', () => {
    expect(isValueMatch(buildCharacteristic('lockTargetState'), 0, 1)).toBe(false);
  });

  it('does not match an unknown value with off', () => {
    expect(isValueMatch(buildCharacteristic('on'), null, false)).toBe(false);
  });
});
