import fc from 'fast-check';

import { formatManualCode } from './formatManualCode';
import { encodeMatterManualCode, getPasscodeError } from './matterManualCode';
import { parseSetupCode } from './parseSetupCode';

const HOMEKIT_PAYLOAD = 'X-HM://0081YCYEP3QYT';
const MATTER_PAYLOAD = 'MT:Y.K9042C00KA0648G00';

function buildHomeKitPayload(value: number): string {
  return `X-HM://${value.toString(36).toUpperCase().padStart(9, '0')}ABCD`;
}

const matterCodes = fc
  .record({
    discriminator: fc.nat(0xfff),
    passcode: fc.nat(99_999_998).filter((passcode) => getPasscodeError(passcode) === null),
    ids: fc.option(fc.record({ vendorId: fc.nat(0xffff), productId: fc.nat(0xffff) })),
  })
  .map(encodeMatterManualCode);

describe('a typed code', () => {
  it.each([
    ['a leading zero', '031-45-154', '03145154'],
    ['two groups of four', '0314 5154', '03145154'],
    ['a sequence that HomeKit forbids', '12345678', '12345678'],
    ['typographic dashes', '246\u201381\u2212357', '24681357'],
    ['invisible direction marks', '\u202a2468 1357\u202c\r\n', '24681357'],
    ['full-width digits', '２４６８１３５７', '24681357'],
    ['Devanagari digits', '२४६८०३५९', '24680359'],
  ])('is HomeKit with %s', (_, input, manualCode) => {
    const expected = { isValid: true, standard: 'homekit', manualCode, qrPayload: null };
    expect(parseSetupCode(input)).toEqual(expected);
  });

  it('is Matter with 11 digits', () => {
    expect(parseSetupCode('3497-011-2332')).toEqual({
      isValid: true,
      standard: 'matter',
      manualCode: '34970112332',
      qrPayload: null,
    });
  });

  it('parses back from its displayed grouping', () => {
    const property = fc.property(matterCodes, (manualCode) => {
      expect(parseSetupCode(formatManualCode(manualCode))).toMatchObject({ manualCode });
    });
    fc.assert(property, { seed: 1 });
  });

  it('fails the Matter check digit after any one-digit error', () => {
    const offsets = fc.integer({ min: 1, max: 9 });
    const property = fc.property(matterCodes, fc.nat(), offsets, (code, position, offset) => {
      const index = position % code.length;
      const input = [...code].map((digit, at) => (at === index ? (+digit + offset) % 10 : digit));
      expect(parseSetupCode(input.join(''))).toMatchObject({ reason: 'checkDigitMismatch' });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('a payload', () => {
  it('gives the manual code of a HomeKit label', () => {
    expect(parseSetupCode(HOMEKIT_PAYLOAD)).toEqual({
      isValid: true,
      standard: 'homekit',
      manualCode: '84131633',
      qrPayload: HOMEKIT_PAYLOAD,
    });
  });

  it('gives the same HomeKit code for any category and flags', () => {
    const property = fc.property(fc.nat(99_999_999), fc.nat(0xfff), (code, categoryAndFlags) => {
      const result = parseSetupCode(buildHomeKitPayload(categoryAndFlags * 2 ** 27 + code));
      expect(result).toMatchObject({ manualCode: String(code).padStart(8, '0') });
    });
    fc.assert(property, { seed: 1 });
  });

  it('needs no HomeKit setup id', () => {
    expect(parseSetupCode(HOMEKIT_PAYLOAD.slice(0, -4))).toMatchObject({ manualCode: '84131633' });
  });

  it('gives the manual code that is printed beside a Matter label', () => {
    expect(parseSetupCode(MATTER_PAYLOAD)).toMatchObject({ manualCode: '34970112332' });
  });

  it('gives 21 digits for a Matter flow that is not the standard one', () => {
    const result = parseSetupCode('MT:A3L90ARR15G6N57Y900');
    expect(result).toMatchObject({ manualCode: '745492075300001000013' });
  });

  it('gives the first code of concatenated Matter payloads, and keeps them all', () => {
    const qrPayload = `${MATTER_PAYLOAD}*A3L90ARR15G6N57Y900`;
    expect(parseSetupCode(qrPayload)).toMatchObject({ manualCode: '34970112332', qrPayload });
  });

  it('is stored in upper case without surrounding white space', () => {
    const result = parseSetupCode(` ${MATTER_PAYLOAD.toLowerCase()}\n`);
    expect(result).toMatchObject({ qrPayload: MATTER_PAYLOAD });
  });
});

it.each([
  ['  ', 'empty'],
  ['1234', 'wrongLength'],
  ['24681O57', 'invalidCharacter'],
  ['34970112333', 'checkDigitMismatch'],
  ['https://example.org/24681357', 'notSetupCode'],
  [HOMEKIT_PAYLOAD.slice(0, -1), 'truncatedPayload'],
  [`${HOMEKIT_PAYLOAD}0`, 'malformedPayload'],
  [buildHomeKitPayload(100_000_000), 'valueOutOfRange'],
  [buildHomeKitPayload(2 ** 43), 'unsupportedVersion'],
  [MATTER_PAYLOAD.slice(0, -1), 'truncatedPayload'],
  [`${MATTER_PAYLOAD}00`, 'malformedPayload'],
  [MATTER_PAYLOAD.replace('Y.K90', '.....'), 'malformedPayload'],
  [MATTER_PAYLOAD.replace('Y.K90', 'Z.K90'), 'unsupportedVersion'],
  [MATTER_PAYLOAD.replace('.', '_'), 'invalidCharacter'],
  [encodeMatterManualCode({ discriminator: 0, passcode: 0, ids: null }), 'valueOutOfRange'],
  [
    encodeMatterManualCode({ discriminator: 0, passcode: 87_654_321, ids: null }),
    'forbiddenPasscode',
  ],
])('refuses %j as %s', (input, reason) => {
  expect(parseSetupCode(input)).toEqual({ isValid: false, reason });
});

it('refuses mutated input, or gives a code that parses to itself', () => {
  const inputs = fc.constantFrom(HOMEKIT_PAYLOAD, MATTER_PAYLOAD, '3497-011-2332', '031-45-154');
  const insertions = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9A-Z.*-]?$/));
  const property = fc.property(
    inputs,
    fc.nat(22),
    fc.nat(3),
    insertions,
    (input, at, count, text) => {
      const result = parseSetupCode(input.slice(0, at) + text + input.slice(at + count));
      if (!result.isValid) return;
      expect(parseSetupCode(result.qrPayload ?? result.manualCode)).toEqual(result);
      expect(parseSetupCode(result.manualCode)).toEqual({ ...result, qrPayload: null });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
