import { encodeMatterManualCode, getPasscodeError } from './matterManualCode';
import { createParseFailure, type SetupCodeParseResult } from './types';

export const MATTER_PREFIX = 'MT:';

const BASE38_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-.';
const BYTE_COUNTS_BY_GROUP_LENGTH: Partial<Record<number, number>> = { 2: 1, 4: 2, 5: 3 };
/** The characters that encode the 11 bytes of fixed fields. Optional TLV data can follow. */
const MIN_PAYLOAD_LENGTH = 19;
const PAYLOAD_SEPARATOR = '*';
const STANDARD_FLOW = 0;

const FIELDS = {
  version: { offset: 0, bitCount: 3 },
  vendorId: { offset: 3, bitCount: 16 },
  productId: { offset: 19, bitCount: 16 },
  commissioningFlow: { offset: 35, bitCount: 2 },
  discriminator: { offset: 45, bitCount: 12 },
  passcode: { offset: 57, bitCount: 27 },
};

/** Characters and bytes are least significant first. Null if a group is not valid base38. */
function decodeBase38(text: string): number[] | null {
  const bytes: number[] = [];
  for (const group of text.match(/.{1,5}/g) ?? []) {
    const byteCount = BYTE_COUNTS_BY_GROUP_LENGTH[group.length];
    const value = [...group].reduceRight(
      (sum, character) => sum * BASE38_ALPHABET.length + BASE38_ALPHABET.indexOf(character),
      0,
    );
    if (byteCount === undefined || value >= 256 ** byteCount) return null;
    for (let index = 0; index < byteCount; index += 1) bytes.push((value >> (8 * index)) & 0xff);
  }
  return bytes;
}

function readField(bytes: number[], name: keyof typeof FIELDS): number {
  const { offset, bitCount } = FIELDS[name];
  let value = 0;
  for (let bitIndex = offset + bitCount - 1; bitIndex >= offset; bitIndex -= 1) {
    const byte = bytes[Math.floor(bitIndex / 8)] ?? 0;
    value = (value << 1) | ((byte >> (bitIndex % 8)) & 1);
  }
  return value;
}

/** `payload` is upper-case. Of several concatenated payloads, the first gives the manual code. */
export function parseMatterPayload(payload: string): SetupCodeParseResult {
  const body = payload.slice(MATTER_PREFIX.length);
  if (/[^0-9A-Z.*-]/.test(body)) return createParseFailure('invalidCharacter');
  const parts = body.split(PAYLOAD_SEPARATOR);
  if (parts.some((part) => part.length < MIN_PAYLOAD_LENGTH)) {
    return createParseFailure('truncatedPayload');
  }
  const [bytes, ...otherParts] = parts.map(decodeBase38);
  if (!bytes || otherParts.includes(null)) return createParseFailure('malformedPayload');
  if (readField(bytes, 'version') !== 0) return createParseFailure('unsupportedVersion');

  const passcode = readField(bytes, 'passcode');
  const passcodeError = getPasscodeError(passcode);
  if (passcodeError) return createParseFailure(passcodeError);

  const ids = { vendorId: readField(bytes, 'vendorId'), productId: readField(bytes, 'productId') };
  const manualCode = encodeMatterManualCode({
    discriminator: readField(bytes, 'discriminator'),
    passcode,
    ids: readField(bytes, 'commissioningFlow') === STANDARD_FLOW ? null : ids,
  });
  return { isValid: true, standard: 'matter', manualCode, qrPayload: payload };
}
