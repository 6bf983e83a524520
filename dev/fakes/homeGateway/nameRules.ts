import { HomeError } from '@/domain/home/HomeError';
import type { Home } from '@/domain/home/types';

interface NamedObject {
  name: string;
}

const VALID_NAME_PATTERN = /^[\p{L}\p{N}]([\p{L}\p{M}\p{N} '’&,.-]*[\p{L}\p{M}\p{N}])?$/u;

/** HomeKit ignores case, spaces and apostrophes when it compares names. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().replace(/[ '’]/g, '');
}

/** A home and its contents share one namespace. */
export function listNamedObjects(home: Home): NamedObject[] {
  return [home, ...home.rooms, ...home.accessories, ...home.scenes, ...home.automations];
}

export function assertAvailableName(name: string, namespace: readonly NamedObject[]): void {
  if (!VALID_NAME_PATTERN.test(name)) {
    throw new HomeError('invalidName', `The name "${name}" has a prohibited character.`);
  }
  if (namespace.some((other) => getComparisonKey(other.name) === getComparisonKey(name))) {
    throw new HomeError('duplicateName', `An object with a name similar to "${name}" exists.`);
  }
}

/** Like HomeKit, refuses the name that `target` already has. */
export function renameObject(
  target: NamedObject,
  name: string,
  namespace: readonly NamedObject[],
): void {
  const competitors = namespace.filter((other) => other !== target || other.name === name);
  assertAvailableName(name, competitors);
  target.name = name;
}
