import { getBackingSceneIds } from '@/domain/automation/automationMeta';
import {
  getAutomationSettings,
  type AutomationSettings,
} from '@/domain/automation/automationRules';
import type { Automation, Schedule } from '@/domain/home/types';
import { useFormatContext } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue } from '@/store/hooks';

import { formatAction } from './formatAction';
import { formatDays, formatTime } from './formatSchedule';
import { useClockFormat } from './useClockFormat';

export interface AutomationDescription {
  /** The time, or the name of an automation that has no schedule. */
  title: string;
  actionText: string;
  /** The days, or what starts an automation that has no schedule. */
  triggerText: string;
  /** Identifies the automation outside its own card. */
  label: string;
  schedule: Schedule | null;
  /** Null when the editor cannot represent the automation. */
  settings: AutomationSettings | null;
}

export function useAutomationDescriber(): (automation: Automation) => AutomationDescription {
  const context = useFormatContext();
  const { t } = context;
  const clock = useClockFormat();
  const index = useHomeIndex();
  const automationMeta = useRecordValue(useStores().automations.record);
  const backingSceneIds = new Set(
    index.homes.flatMap(({ id }) => [...getBackingSceneIds(index, id, automationMeta)]),
  );

  return (automation) => {
    const { trigger, name } = automation;
    const actionText = formatAction(automation, index, backingSceneIds, context);
    const settings = getAutomationSettings(index, automation, backingSceneIds);
    if (trigger.kind !== 'schedule') {
      const triggerText = t(`automations.triggers.${trigger.kind}`);
      return { title: name, actionText, triggerText, label: name, schedule: null, settings };
    }
    const { schedule } = trigger;
    const title = formatTime(schedule.time, clock);
    const label = t('automations.label', { time: title, action: actionText });
    const triggerText = formatDays(schedule.days, clock, t);
    return { title, actionText, triggerText, label, schedule, settings };
  };
}
