import { verhoeff } from 'cdigit';

import { createParseFailure, type SetupCodeError, type SetupCodeParseResult } from './types';

export const MATTER_SHORT_CODE_LENGTH = 11;
export const MATTER_LONG_CODE_LENGTH = 21;

const MAX_PASSCODE = 99_999_998;
const MAX_UINT16 = 0xffff;
/** The manual code splits the passcode after its 14 least significant bits. */
const PASSCODE_LOW_BIT_COUNT = 14;
const PASSCODE_LOW_MASK = 0x3fff;
/** Set in the first digit when the vendor and product ids follow. */
const HAS_IDS_FLAG = 0b100;
const FIRST_RESERVED_DIGIT = 8;

interface MatterCodeFields {
  /** 12 bits, of which the manual code keeps the 4 most significant. */
  discriminator: number;
  passcode: number;
  /** Null for the standard commissioning flow, whose manual code omits them. */
  ids: { vendorId: number; productId: number } | null;
}

export function getPasscodeError(passcode: number): SetupCodeError | null {
  if (passcode < 1 || passcode > MAX_PASSCODE) return 'valueOutOfRange';
  const hasEqualDigits = passcode % 11_111_111 === 0;
  const isSequence = passcode === 12_345_678 || passcode === 87_654_321;
  return hasEqualDigits || isSequence ? 'forbiddenPasscode' : null;
}

function padDigits(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

export function encodeMatterManualCode({ discriminator, passcode, ids }: MatterCodeFields): string {
  const lowDiscriminatorBits = (discriminator >> 8) & 0b11;
  const groups = [
    padDigits((ids ? HAS_IDS_FLAG : 0) | (discriminator >> 10), 1),
    padDigits((lowDiscriminatorBits << PASSCODE_LOW_BIT_COUNT) | (passcode & PASSCODE_LOW_MASK), 5),
    padDigits(passcode >> PASSCODE_LOW_BIT_COUNT, 4),
    ...(ids ? [padDigits(ids.vendorId, 5), padDigits(ids.productId, 5)] : []),
  ];
  return verhoeff.generate(groups.join(''));
}

/** `digits` has 11 or 21 ASCII digits. */
export function parseMatterManualCode(digits: string): SetupCodeParseResult {
  const readNumber = (start: number, end: number): number => Number(digits.slice(start, end));
  if (!verhoeff.validate(digits)) return createParseFailure('checkDigitMismatch');

  const firstDigit = readNumber(0, 1);
  if (firstDigit >= FIRST_RESERVED_DIGIT) return createParseFailure('unsupportedVersion');
  const hasIds = (firstDigit & HAS_IDS_FLAG) !== 0;
  const expectedLength = hasIds ? MATTER_LONG_CODE_LENGTH : MATTER_SHORT_CODE_LENGTH;
  if (digits.length !== expectedLength) return createParseFailure('wrongLength');

  const lowGroup = readNumber(1, 6);
  const ids = hasIds ? [readNumber(10, 15), readNumber(15, 20)] : [];
  if (Math.max(lowGroup, ...ids) > MAX_UINT16) return createParseFailure('valueOutOfRange');

  const passcode = (readNumber(6, 10) << PASSCODE_LOW_BIT_COUNT) | (lowGroup & PASSCODE_LOW_MASK);
  const passcodeError = getPasscodeError(passcode);
  if (passcodeError) return createParseFailure(passcodeError);
  return { isValid: true, standard: 'matter', manualCode: digits, qrPayload: null };
}
