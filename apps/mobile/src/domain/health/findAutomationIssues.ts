import { getBlockedReason, getEffectiveActions } from '@/domain/automation/automationRules';
import { groupBy } from '@/domain/collection/groupBy';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Automation, Home, Schedule } from '@/domain/home/types';
import { isValueMatch } from '@/domain/value/isValueMatch';

import type { HealthIssue } from './types';

interface ScheduledAutomation {
  automation: Automation;
  schedule: Schedule;
}

/** An accessory for which the two automations set one characteristic to different values. */
function findContestedAccessory(
  index: HomeIndex,
  first: Automation,
  second: Automation,
): Accessory | undefined {
  const secondActions = getEffectiveActions(index, second).actions;
  for (const { characteristicId, targetValue } of getEffectiveActions(index, first).actions) {
    const other = secondActions.find((action) => action.characteristicId === characteristicId);
    const location = locateCharacteristic(index, characteristicId);
    if (
      other &&
      location &&
      !isValueMatch(location.characteristic, other.targetValue, targetValue)
    ) {
      return index.accessoriesById.get(location.accessoryId);
    }
  }
  return undefined;
}

function findConflict(
  index: HomeIndex,
  first: ScheduledAutomation,
  second: ScheduledAutomation,
): HealthIssue[] {
  if (!first.schedule.days.some((day) => second.schedule.days.includes(day))) return [];
  const accessory = findContestedAccessory(index, first.automation, second.automation);
  if (!accessory) return [];
  const id = `automationConflict:${first.automation.id}:${second.automation.id}`;
  const automations: [Automation, Automation] = [first.automation, second.automation];
  return [{ id, type: 'automationConflict', automations, accessory }];
}

function findConflicts(index: HomeIndex, automations: Automation[]): HealthIssue[] {
  const scheduled = automations.flatMap((automation) =>
    automation.trigger.kind === 'schedule'
      ? [{ automation, schedule: automation.trigger.schedule }]
      : [],
  );
  return [...groupBy(scheduled, ({ schedule }) => schedule.time).values()].flatMap((group) =>
    group.flatMap((first, firstIndex) =>
      group.slice(firstIndex + 1).flatMap((second) => findConflict(index, first, second)),
    ),
  );
}

/** A cause outside the automations, such as a missing hub, is one issue for all of them. */
function findBlockedAutomations(index: HomeIndex, automations: Automation[]): HealthIssue[] {
  const groups = groupBy(automations, (automation) => getBlockedReason(index, automation));
  return [...groups].flatMap(([reason, group]) => {
    if (reason === null) return [];
    const subgroups = reason === 'noActions' ? group.map((automation) => [automation]) : [group];
    return subgroups.map((subgroup) => ({
      id: `automationsBlocked:${subgroup[0]?.id}`,
      type: 'automationsBlocked' as const,
      reason,
      automations: subgroup,
    }));
  });
}

/** Considers enabled automations only: one that is switched off is not expected to run. */
export function findAutomationIssues(index: HomeIndex, home: Home): HealthIssue[] {
  const automations = home.automations.filter((automation) => automation.enabled);
  return [...findBlockedAutomations(index, automations), ...findConflicts(index, automations)];
}
