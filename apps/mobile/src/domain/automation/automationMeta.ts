import * as v from 'valibot';

import { groupBy } from '@/domain/collection/groupBy';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { refreshReference, resolveReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';

import { isGeneratedSceneName } from './generatedNames';

/** Links an automation to the scene that was created to hold its accessory targets. */
export const automationMetaSchema = v.object({
  reference: referenceSchemas.automation,
  backingScene: referenceSchemas.scene,
});

export type AutomationMeta = v.InferOutput<typeof automationMetaSchema>;

export function refreshAutomationMeta(
  index: HomeIndex,
  entries: AutomationMeta[],
): AutomationMeta[] {
  return entries.map(({ reference, backingScene }) => ({
    reference: refreshReference(index, reference),
    backingScene: refreshReference(index, backingScene),
  }));
}

/**
 * The scenes that exist only for their automation. The generated name identifies one on a device
 * that has no record of it. Once no automation or a second one runs it, it is an ordinary scene.
 */
export function getBackingSceneIds(
  index: HomeIndex,
  homeId: string,
  entries: AutomationMeta[],
): Set<string> {
  const recordedIds = new Set(entries.map((entry) => resolveReference(index, entry.backingScene)));
  const automations = index.homesById.get(homeId)?.automations ?? [];
  const usesBySceneId = groupBy(
    automations.flatMap((automation) => automation.sceneIds),
    (sceneId) => sceneId,
  );
  return new Set(
    [...usesBySceneId.keys()]
      .filter((id) => usesBySceneId.get(id)?.length === 1)
      .filter(
        (id) => recordedIds.has(id) || isGeneratedSceneName(index.scenesById.get(id)?.name ?? ''),
      ),
  );
}
