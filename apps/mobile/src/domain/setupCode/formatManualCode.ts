import { MATTER_SHORT_CODE_LENGTH } from './matterManualCode';
import { HOMEKIT_CODE_LENGTH } from './parseHomeKitPayload';

/** Groups the digits as a printed label does. A 21-digit code has two lines. */
export function formatManualCode(manualCode: string): string {
  switch (manualCode.length) {
    case HOMEKIT_CODE_LENGTH:
      return manualCode.replace(/(\d{3})(\d{2})(\d{3})/, '$1-$2-$3');
    case MATTER_SHORT_CODE_LENGTH:
      return manualCode.replace(/(\d{4})(\d{3})(\d{4})/, '$1-$2-$3');
    default:
      return manualCode.replace(
        /(\d{4})(\d{3})(\d{4})(\d{4})(\d{3})(\d{2})(\d)/,
        '$1-$2-$3\n$4-$5-$6-$7',
      );
  }
}
