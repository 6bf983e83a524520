import type { TFunction } from 'i18next';
import moment from 'moment';

import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';
import {
  getLinkedAccessory,
  type SetupCode,
  type SetupCodeSummary,
} from '@/domain/setupCode/setupCodes';
import { getControlIcon, getControlTone } from '@/features/controls';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui/Icon';

/** The badge props of a row that stands for `accessory`, or for a code without one. */
export function getAccessoryBadge(
  index: HomeIndex,
  accessory: Accessory | null,
): { icon: IconName; iconTone: Tone } {
  if (!accessory) return { icon: 'qrcode', iconTone: 'neutral' };
  const control = index.controlsByAccessoryId.get(accessory.id)?.[0];
  return control
    ? { icon: getControlIcon(control), iconTone: getControlTone(control) }
    : { icon: accessory.isBridge ? 'router-wireless' : 'cube-outline', iconTone: 'neutral' };
}

function formatLink(index: HomeIndex, summary: SetupCodeSummary, t: TFunction): string {
  if (!summary.accessory) return t('vault.list.notLinked');
  const { accessoryName, roomName } = summary.accessory;
  if (!getLinkedAccessory(index, summary)) {
    return t('vault.list.missingAccessory', { name: accessoryName });
  }
  return accessoryName === summary.label ? roomName : accessoryName;
}

/** "HomeKit · Front door". The room replaces an accessory name that would repeat the label. */
export function formatCodeSubtitle(
  index: HomeIndex,
  summary: SetupCodeSummary,
  t: TFunction,
): string {
  return `${t(`vault.standards.${summary.standard}`)} · ${formatLink(index, summary, t)}`;
}

/** "HomeKit · Scanned 3 January" */
export function formatCodeOrigin(code: SetupCode, t: TFunction): string {
  const createdAt = moment(code.createdAt);
  return t(code.qrPayload === null ? 'vault.detail.typed' : 'vault.detail.scanned', {
    standard: t(`vault.standards.${code.standard}`),
    date: createdAt.format(createdAt.isSame(moment(), 'year') ? 'D MMMM' : 'D MMMM YYYY'),
  });
}
