import type { TFunction } from 'i18next';

import type { HealthIssue } from '@/domain/health/types';
import type { Accessory, Automation } from '@/domain/home/types';
import { formatControlName, getControlIcon, SENSOR_PRESENTATIONS } from '@/features/controls';
import type { IconName } from '@/ui/Icon';

const MAX_LISTED_NAMES = 4;

export interface IssueDescription {
  icon: IconName;
  title: string;
  /** What the issue is about: an accessory and its room, or automations. */
  subject: string;
  cause: string;
}

export interface IssueContext {
  t: TFunction;
  getRoomName: (accessory: Accessory) => string | undefined;
  formatAutomation: (automation: Automation) => string;
}

function formatNames(names: string[], t: TFunction): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const count = names.length - MAX_LISTED_NAMES;
  return count > 0 ? t('health.moreNames', { names: listedNames, count }) : listedNames;
}

export function describeIssue(issue: HealthIssue, context: IssueContext): IssueDescription {
  const { t, getRoomName, formatAutomation } = context;
  if (issue.type === 'automationsBlocked') {
    return {
      icon: 'clock-alert-outline',
      title: t('health.blocked', { count: issue.automations.length }),
      subject: formatNames(issue.automations.map(formatAutomation), t),
      cause: t(`health.blockedCause.${issue.reason}`),
    };
  }

  const name = 'control' in issue ? formatControlName(issue.control, t) : issue.accessory.name;
  const subject = [name.trim(), getRoomName(issue.accessory)].filter(Boolean).join(' · ');
  switch (issue.type) {
    case 'alarm':
      return {
        icon: SENSOR_PRESENTATIONS[issue.sensorKind].icon,
        title: t(`health.alarm.${issue.sensorKind}`),
        subject,
        cause: t(`health.alarm.${issue.sensorKind}Cause`),
      };
    case 'triggered':
    case 'jammed':
    case 'obstructed':
      return {
        icon: issue.type === 'jammed' ? 'lock-alert' : getControlIcon(issue.control),
        title: t(`health.${issue.type}`),
        subject,
        cause: t(`health.${issue.type}Cause`),
      };
    case 'bridgeDown': {
      const names = issue.bridgedAccessories.map((accessory) => accessory.name.trim());
      return {
        icon: 'router-wireless-off',
        title: t('health.bridgeDown'),
        subject,
        cause: t('health.bridgeDownCause', { count: names.length, names: formatNames(names, t) }),
      };
    }
    case 'automationConflict': {
      const first = formatAutomation(issue.automations[0]);
      const second = formatAutomation(issue.automations[1]);
      return {
        icon: 'call-split',
        title: t('health.conflict'),
        subject,
        cause: t('health.conflictCause', { first, second }),
      };
    }
    default: {
      const icons = {
        noResponse: 'wifi-off',
        lowBattery: 'battery-low',
        filter: 'air-filter',
      } as const;
      return {
        icon: icons[issue.type],
        title: t(`health.${issue.type}`),
        subject,
        cause: t(`health.${issue.type}Cause`),
      };
    }
  }
}
