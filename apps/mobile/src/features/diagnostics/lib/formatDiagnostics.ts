import type { TFunction } from 'i18next';

import { CHARACTERISTIC_TYPE_NAMES } from '@/domain/diagnostics/characteristicTypeNames';
import {
  formatDecimal,
  sanitizeText,
  truncateText,
  type ValueDescription,
} from '@/domain/diagnostics/describeValue';
import { SERVICE_TYPE_NAMES } from '@/domain/diagnostics/serviceTypeNames';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Characteristic, Service } from '@/domain/home/types';

const MAX_TEXT_LENGTH = 120;
const MAX_BINARY_LENGTH = 24;
const SEPARATOR = ' · ';

export interface AccessoryFact {
  label: string;
  value: string;
}

/** A vendor type is a full UUID, and a standard type is a short id. */
function getTypeOrigin(type: string): 'vendor' | 'unknown' {
  return type.includes('-') ? 'vendor' : 'unknown';
}

export function listAccessoryFacts(
  index: HomeIndex,
  accessory: Accessory,
  isResponding: boolean,
  t: TFunction,
): AccessoryFact[] {
  const formatText = (text: string | null): string =>
    sanitizeText(text ?? '') || t('diagnostics.notReported');
  const bridgedCount = [...index.accessoriesById.values()].filter(
    ({ bridgeId }) => bridgeId === accessory.id,
  ).length;
  const values = [
    ['reachability', t(isResponding ? 'diagnostics.reachable' : 'controls.noResponse')],
    ['manufacturer', formatText(accessory.manufacturer)],
    ['model', formatText(accessory.model)],
    ['firmware', formatText(accessory.firmware)],
    ['standard', t(`diagnostics.standards.${accessory.standard}`)],
    ['bridge', index.accessoriesById.get(accessory.bridgeId ?? '')?.name],
    ['bridgedCount', accessory.isBridge ? String(bridgedCount) : undefined],
  ] as const;
  return values.flatMap(([name, value]) =>
    value === undefined ? [] : [{ label: t(`diagnostics.facts.${name}`), value }],
  );
}

export function formatServiceTitle({ type }: Service, t: TFunction): string {
  return SERVICE_TYPE_NAMES[type] ?? t(`diagnostics.service.${getTypeOrigin(type)}`);
}

export function formatServiceMetadata({ type, isPrimary }: Service, t: TFunction): string {
  const typeText = t('diagnostics.type', { type });
  return isPrimary ? typeText + SEPARATOR + t('diagnostics.service.primary') : typeText;
}

export function formatCharacteristicTitle(
  { type, description }: Characteristic,
  t: TFunction,
): string {
  const declaredName = truncateText(sanitizeText(description ?? ''), MAX_TEXT_LENGTH);
  return (
    CHARACTERISTIC_TYPE_NAMES[type] ??
    (declaredName || t(`diagnostics.characteristic.${getTypeOrigin(type)}`))
  );
}

/** Null when the accessory declared no finite number. */
function formatBound(value: number | null): string | null {
  return value !== null && Number.isFinite(value) ? formatDecimal(value) : null;
}

function formatRange(characteristic: Characteristic, t: TFunction): string | null {
  const min = formatBound(characteristic.min);
  const max = formatBound(characteristic.max);
  if (min && max) return t('diagnostics.range.between', { min, max });
  if (min) return t('diagnostics.range.from', { min });
  return max && t('diagnostics.range.upTo', { max });
}

/** The type id, format and declared range, as lines. A vendor type fills a line of its own. */
export function formatCharacteristicMetadata(
  characteristic: Characteristic,
  t: TFunction,
): string[] {
  const { type, format, step, validValues } = characteristic;
  const stepText = step ? formatBound(step) : null;
  const typeText = t('diagnostics.type', { type });
  const formatText = [
    format,
    formatRange(characteristic, t),
    stepText && t('diagnostics.range.step', { step: stepText }),
    validValues?.length && t('diagnostics.range.validValues', { values: validValues.join(', ') }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
  return getTypeOrigin(type) === 'vendor'
    ? [typeText, formatText]
    : [typeText + SEPARATOR + formatText];
}

export function formatPermissions({ permissions }: Characteristic, t: TFunction): string {
  return permissions.join(', ') || t('diagnostics.noPermissions');
}

export function formatValueDescription(description: ValueDescription, t: TFunction): string {
  if (description.type === 'text') return truncateText(description.text, MAX_TEXT_LENGTH);
  if (description.type === 'binary') return truncateText(description.text, MAX_BINARY_LENGTH);
  return t(`diagnostics.values.${description.type}`);
}
