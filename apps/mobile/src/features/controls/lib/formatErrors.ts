import type { TFunction } from 'i18next';

import type { HomeErrorReason } from '@/domain/home/HomeError';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { MAX_NAME_LENGTH } from '@/domain/name/names';
import type { WriteOutcome } from '@/domain/write/types';
import type { EditError } from '@/store/home/createHomeEditStore';
import type { Notice } from '@/store/notices/createNoticeStore';

export function formatEditError(reason: EditError, t: TFunction): string {
  return t(`controls.editErrors.${reason}`, { maxLength: MAX_NAME_LENGTH });
}

function formatRefusal(reason: HomeErrorReason, t: TFunction): string {
  switch (reason) {
    case 'busy':
    case 'foregroundRequired':
    case 'invalidValue':
    case 'notFound':
    case 'notPermitted':
      return t(`controls.refusals.${reason}`);
    default:
      return t('controls.refusals.unknown');
  }
}

export function formatOutcome(outcome: WriteOutcome, t: TFunction): string {
  switch (outcome.status) {
    case 'timedOut':
      return t('controls.noResponse');
    case 'refused':
      return t('controls.outcomes.refused', { reason: formatRefusal(outcome.reason, t) });
    default:
      return t(`controls.outcomes.${outcome.status}`);
  }
}

export function formatAccessoryName(accessoryId: string, index: HomeIndex, t: TFunction): string {
  return index.accessoriesById.get(accessoryId)?.name.trim() ?? t('controls.removedAccessory');
}

export function formatNotice(notice: Notice, index: HomeIndex, t: TFunction): string {
  if (notice.type === 'freeAccessoryChosen') {
    return t('notices.freeAccessoryChosen', {
      name: formatAccessoryName(notice.accessoryId, index, t),
    });
  }
  if (notice.type !== 'writeFailed') return t(`notices.${notice.type}`);

  const { outcome } = notice;
  const name = formatAccessoryName(outcome.accessoryId, index, t);
  switch (outcome.status) {
    case 'timedOut':
      return t('notices.writeTimedOut', { name });
    case 'refused':
      return t('notices.writeRefused', { name, reason: formatRefusal(outcome.reason, t) });
    default:
      return t('notices.writeSkipped', { name });
  }
}
