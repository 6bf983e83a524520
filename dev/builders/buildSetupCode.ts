import { parseSetupCode } from '@/domain/setupCode/parseSetupCode';
import type { SetupCode } from '@/domain/setupCode/setupCodes';

/** A stable UUID for the code with `sequenceNumber`. */
function getSetupCodeId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/** `input` is a payload or a manual code. It defaults to a HomeKit code of its own. */
export function buildSetupCode(
  sequenceNumber: number,
  { input, ...overrides }: Partial<SetupCode> & { input?: string } = {},
): SetupCode {
  const parsed = parseSetupCode(input ?? String(20_481_536 + sequenceNumber * 7919));
  if (!parsed.isValid) throw new Error(`The input "${input}" is invalid: ${parsed.reason}.`);
  const { standard, manualCode, qrPayload } = parsed;
  return {
    id: getSetupCodeId(sequenceNumber),
    label: `Code ${sequenceNumber}`,
    standard,
    manualCode,
    qrPayload,
    accessory: null,
    createdAt: '2027-01-03T10:00:00.000Z',
    ...overrides,
  };
}
