import type { TFunction } from 'i18next';

import { describeValue, sanitizeText } from '@/domain/diagnostics/describeValue';
import { redactSetupCodes } from '@/domain/diagnostics/redactSetupCodes';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Characteristic, Service } from '@/domain/home/types';
import type { LiveValues } from '@/store/values/createValueStore';

import {
  formatCharacteristicMetadata,
  formatCharacteristicTitle,
  formatPermissions,
  formatServiceMetadata,
  formatServiceTitle,
  formatValueDescription,
  listAccessoryFacts,
} from './formatDiagnostics';

/** The text for the clipboard. Names and values are redacted; type ids and ranges are not. */
export function formatReport(
  index: HomeIndex,
  accessory: Accessory,
  values: Pick<LiveValues, 'getConfirmedValue' | 'isResponding'>,
  t: TFunction,
): string {
  const redactText = (text: string): string =>
    redactSetupCodes(sanitizeText(text), t('diagnostics.redacted'));

  function formatValue(characteristic: Characteristic): string {
    const description = describeValue(characteristic, values.getConfirmedValue(characteristic.id));
    // Binary data cannot be inspected for secrets, so only its length is copied.
    if (description.type === 'binary') {
      return t('diagnostics.values.binary', { count: description.text.length });
    }
    return description.type === 'text'
      ? redactText(description.text)
      : formatValueDescription(description, t);
  }

  function formatService(service: Service): string[] {
    const title = [formatServiceTitle(service, t), redactText(service.name)].filter(Boolean);
    return [
      '',
      `${title.join(': ')} (${formatServiceMetadata(service, t)})`,
      ...service.characteristics.flatMap((characteristic) => [
        `  ${redactText(formatCharacteristicTitle(characteristic, t))}: ${formatValue(characteristic)}`,
        `    ${formatCharacteristicMetadata(characteristic, t).join(' · ')} (${formatPermissions(characteristic, t)})`,
      ]),
    ];
  }

  const facts = listAccessoryFacts(index, accessory, values.isResponding(accessory.id), t);
  return [
    redactText(accessory.name),
    ...facts.map(({ label, value }) => `${label}: ${redactText(value)}`),
    ...accessory.services.flatMap(formatService),
  ].join('\n');
}
