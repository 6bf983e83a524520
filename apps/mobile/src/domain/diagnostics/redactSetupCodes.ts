const QR_PAYLOAD_PATTERN = /X-HM:\/\/[0-9A-Z]+|MT:[0-9A-Z.*-]+/gi;

/** Digits, with at most one dash or space between each two. */
const DIGIT_SEQUENCE_PATTERN = /\d(?:[\s\p{Pd}]?\d)+/gu;

/** A HomeKit code has 8 digits, and a Matter code has 11 or 21. */
const CODE_LENGTHS = [8, 11, 21];

/** Whether adjacent groups of `sequence` add up to the length of a code, as in "2 031-45-154". */
function hasCodeLength(sequence: string): boolean {
  const groups = sequence.split(/\D/);
  return groups.some((_, startIndex) => {
    let digitCount = 0;
    return groups.slice(startIndex).some((group) => {
      digitCount += group.length;
      return CODE_LENGTHS.includes(digitCount);
    });
  });
}

/**
 * Replaces whatever has the shape of a setup code. Users put codes in names, and some bridges
 * report theirs as a serial number. A real serial number of that shape is replaced too.
 */
export function redactSetupCodes(text: string, replacement: string): string {
  return text
    .replace(QR_PAYLOAD_PATTERN, replacement)
    .replace(DIGIT_SEQUENCE_PATTERN, (sequence) =>
      hasCodeLength(sequence) ? replacement : sequence,
    );
}
