import { getAutomationScenes, getEffectiveActions } from '@/domain/automation/automationRules';
import { getToggleWrite } from '@/domain/control/controlRules';
import { getAccessoryIds, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Automation } from '@/domain/home/types';
import {
  groupActionsByControl,
  isSceneEmpty,
  type ControlActions,
} from '@/domain/scene/sceneActions';
import { formatControlName, formatTargets, type FormatContext } from '@/features/controls';

function hasToggleAction({ control, actions }: ControlActions, isActive: boolean): boolean {
  const write = getToggleWrite(control, isActive);
  return actions.some(
    ({ characteristicId, targetValue }) =>
      characteristicId === write?.characteristicId && Number(targetValue) === Number(write.value),
  );
}

/** "Open 3 blinds", or null unless every target does the same thing to the same kind. */
function formatSharedAction(targets: ControlActions[], { t }: FormatContext): string | null {
  const kind = targets[0]?.control.kind;
  if (kind !== 'light' && kind !== 'blind' && kind !== 'lock') return null;
  const isShared = (isActive: boolean): boolean =>
    targets.every((target) => target.control.kind === kind && hasToggleAction(target, isActive));
  const count = targets.length;
  if (isShared(true)) return t(`automations.actions.${kind}.active`, { count });
  return isShared(false) ? t(`automations.actions.${kind}.inactive`, { count }) : null;
}

/** What the automation does, in a few words. */
export function formatAction(
  automation: Automation,
  index: HomeIndex,
  backingSceneIds: ReadonlySet<string>,
  context: FormatContext,
): string {
  const { t } = context;
  const scenes = getAutomationScenes(index, automation);
  const isNamed = scenes.every(
    ({ id, origin }) => origin !== 'automationOwned' && !backingSceneIds.has(id),
  );
  if (scenes.length > 0 && isNamed) {
    return t('automations.actions.scene', { name: scenes.map(({ name }) => name).join(', ') });
  }

  const actionSet = getEffectiveActions(index, automation);
  const targets = groupActionsByControl(index, actionSet.actions);
  const [firstTarget] = targets;
  if (!firstTarget) {
    return t(
      isSceneEmpty(actionSet) ? 'automations.actions.none' : 'automations.actions.unsupported',
    );
  }
  if (targets.length === 1) {
    return t('automations.actions.control', {
      name: formatControlName(firstTarget.control, t),
      targets: formatTargets(firstTarget.control, firstTarget.actions, context),
    });
  }
  const count = getAccessoryIds(index, actionSet.actions).length;
  return formatSharedAction(targets, context) ?? t('automations.actions.accessories', { count });
}
