import {
  MATTER_LONG_CODE_LENGTH,
  MATTER_SHORT_CODE_LENGTH,
  parseMatterManualCode,
} from './matterManualCode';
import { HOMEKIT_CODE_LENGTH, HOMEKIT_PREFIX, parseHomeKitPayload } from './parseHomeKitPayload';
import { MATTER_PREFIX, parseMatterPayload } from './parseMatterPayload';
import { createParseFailure, type SetupCodeParseResult } from './types';

function isDecimalDigit(codePoint: number): boolean {
  return /\p{Nd}/u.test(String.fromCodePoint(codePoint));
}

/** Unicode encodes the digits of each script as ten consecutive code points, from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (isDecimalDigit(codePoint - precedingDigitCount - 1)) precedingDigitCount += 1;
  return String(precedingDigitCount % 10);
}

function parseManualCode(text: string): SetupCodeParseResult {
  const digits = text.replace(/[\s\p{Pd}\u2212]/gu, '').replace(/\p{Nd}/gu, convertToAsciiDigit);
  if (/\D/.test(digits)) {
    // A scheme or a word indicates other content. Anything else is a mistyped code.
    return createParseFailure(/:|[A-Z]{3}/.test(digits) ? 'notSetupCode' : 'invalidCharacter');
  }
  switch (digits.length) {
    // HAP forbids trivial codes such as 111-11-111, but DIY firmware pairs with them.
    case HOMEKIT_CODE_LENGTH:
      return { isValid: true, standard: 'homekit', manualCode: digits, qrPayload: null };
    case MATTER_SHORT_CODE_LENGTH:
    case MATTER_LONG_CODE_LENGTH:
      return parseMatterManualCode(digits);
    default:
      return createParseFailure('wrongLength');
  }
}

function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** Parses the text of a QR code. Bare digits are refused: they can be any product's number. */
export function parseScannedCode(input: string): SetupCodeParseResult {
  const text = normalizeInput(input);
  if (text.startsWith(HOMEKIT_PREFIX)) return parseHomeKitPayload(text);
  if (text.startsWith(MATTER_PREFIX)) return parseMatterPayload(text);
  return createParseFailure('notSetupCode');
}

/** Parses a payload, or a manual code as typed or pasted. Never throws. */
export function parseSetupCode(input: string): SetupCodeParseResult {
  const text = normalizeInput(input);
  if (text === '') return createParseFailure('empty');
  const isPayload = text.startsWith(HOMEKIT_PREFIX) || text.startsWith(MATTER_PREFIX);
  return isPayload ? parseScannedCode(text) : parseManualCode(text);
}
