import { getEffectiveActions } from '@/domain/automation/automationRules';
import { isGeneratedAutomationName } from '@/domain/automation/generatedNames';
import { areSchedulesEqual } from '@/domain/automation/schedule';
import type { Automation } from '@/domain/home/types';
import { areNamesSimilar } from '@/domain/scene/uniqueNames';

import type { BackupAutomation } from './backupSchema';
import type { BackupResolver } from './createBackupResolver';
import { isActionSubset, planActions } from './planActions';

type Matcher = (resolver: BackupResolver, source: BackupAutomation, local: Automation) => boolean;

const hasSameId: Matcher = (_resolver, { reference }, local) => local.id === reference.id;

/** A generated name holds only the time, and is given again after its automation's deletion. */
const hasSameChosenName: Matcher = (_resolver, { reference }, local) =>
  !isGeneratedAutomationName(reference.name) && areNamesSimilar(local.name, reference.name);

function hasSameSchedule({ schedule }: BackupAutomation, { trigger }: Automation): boolean {
  return trigger.kind === 'schedule' && areSchedulesEqual(trigger.schedule, schedule);
}

const hasSameEffect: Matcher = (resolver, source, local) => {
  if (!hasSameSchedule(source, local)) return false;
  const { action } = source;
  if (action.kind === 'scene') {
    return local.sceneIds.includes(resolver.findScene(action.scene)?.id ?? '');
  }
  const { actions } = planActions(resolver, action.actions, local.name);
  const localActions = getEffectiveActions(resolver.index, local).actions;
  return actions.length > 0 && isActionSubset(actions, localActions);
};

/** The deletion of its scene, or an interrupted import, leaves an automation with no scene. */
const isIncompleteCopy: Matcher = (_resolver, source, local) =>
  isGeneratedAutomationName(local.name) &&
  local.sceneIds.length === 0 &&
  hasSameSchedule(source, local);

/** Pairs each automation of a backup with the local one that it stands for, strongest match first. */
export function matchAutomations(
  resolver: BackupResolver,
  sources: BackupAutomation[],
): Map<BackupAutomation, Automation> {
  const matches = new Map<BackupAutomation, Automation>();
  const matchedIds = new Set<string>();
  for (const isMatch of [hasSameId, hasSameChosenName, hasSameEffect, isIncompleteCopy]) {
    for (const source of sources.filter((other) => !matches.has(other))) {
      const match = resolver
        .findHome(source.reference)
        ?.automations.find(
          (local) => !matchedIds.has(local.id) && isMatch(resolver, source, local),
        );
      if (!match) continue;
      matches.set(source, match);
      matchedIds.add(match.id);
    }
  }
  return matches;
}
