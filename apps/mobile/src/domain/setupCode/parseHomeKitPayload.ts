import { createParseFailure, type SetupCodeParseResult } from './types';

export const HOMEKIT_PREFIX = 'X-HM://';
export const HOMEKIT_CODE_LENGTH = 8;

const VALUE_LENGTH = 9;
const SETUP_ID_LENGTH = 4;
const CODE_BIT_COUNT = 27;
/** This bit and all higher bits hold the reserved and version fields, which must be 0. */
const FIRST_RESERVED_BIT = 39;

/** `payload` is upper-case: the prefix, a base36 value, and an optional setup id. */
export function parseHomeKitPayload(payload: string): SetupCodeParseResult {
  const body = payload.slice(HOMEKIT_PREFIX.length);
  const fullLength = VALUE_LENGTH + SETUP_ID_LENGTH;
  if (/[^0-9A-Z]/.test(body)) return createParseFailure('invalidCharacter');
  if (body.length > fullLength) return createParseFailure('malformedPayload');
  if (body.length !== VALUE_LENGTH && body.length !== fullLength) {
    return createParseFailure('truncatedPayload');
  }

  // The value has up to 47 bits, which rules out the 32-bit bitwise operators.
  const value = Number.parseInt(body.slice(0, VALUE_LENGTH), 36);
  if (value >= 2 ** FIRST_RESERVED_BIT) return createParseFailure('unsupportedVersion');
  const manualCode = String(value % 2 ** CODE_BIT_COUNT).padStart(HOMEKIT_CODE_LENGTH, '0');
  if (manualCode.length > HOMEKIT_CODE_LENGTH) return createParseFailure('valueOutOfRange');
  return { isValid: true, standard: 'homekit', manualCode, qrPayload: payload };
}
