import type { Home } from '@/domain/home/types';
import { MAX_NAME_LENGTH } from '@/domain/name/names';

/** HomeKit ignores case, spaces and apostrophes when it compares names. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().replace(/[\s'\u2019]/g, '');
}

export function areNamesSimilar(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}

/** `baseName`, or `baseName` with the lowest number that nothing else in the home is named. */
export function createUniqueName(home: Home, baseName: string): string {
  const objects = [home, ...home.rooms, ...home.accessories, ...home.scenes, ...home.automations];
  const usedKeys = new Set(objects.map(({ name }) => getComparisonKey(name)));
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const prefix = [...baseName].slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const name = prefix.trimEnd() + suffix;
    if (!usedKeys.has(getComparisonKey(name))) return name;
  }
}
