import type { Standard } from '@/domain/home/types';

export interface ParsedSetupCode {
  standard: Standard;
  /** 8, 11 or 21 ASCII digits with no separator. Leading zeros are significant. */
  manualCode: string;
  /** The upper-case "X-HM://" or "MT:" payload, or null for a typed code. */
  qrPayload: string | null;
}

export type SetupCodeError =
  | 'empty'
  | 'notSetupCode'
  | 'invalidCharacter'
  | 'wrongLength'
  | 'checkDigitMismatch'
  | 'truncatedPayload'
  | 'malformedPayload'
  | 'unsupportedVersion'
  | 'valueOutOfRange'
  | 'forbiddenPasscode';

export type SetupCodeParseResult =
  ({ isValid: true } & ParsedSetupCode) | { isValid: false; reason: SetupCodeError };

export function createParseFailure(reason: SetupCodeError): SetupCodeParseResult {
  return { isValid: false, reason };
}
