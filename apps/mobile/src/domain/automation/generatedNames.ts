import type { Home } from '@/domain/home/types';
import { createUniqueName } from '@/domain/scene/uniqueNames';

// These names are recognized on other devices, so they are not translated.
const AUTOMATION_NAME_PATTERN = /^Porchlight \d{4}( \d+)?$/;
const BACKING_SCENE_NAME_PATTERN = /^Porchlight actions( \d+)?$/;

/** Uses only letters, digits and spaces, which every version of HomeKit accepts. */
export function createAutomationName(home: Home, time: string): string {
  return createUniqueName(home, `Porchlight ${time.replace(':', '')}`);
}

export function createBackingSceneName(home: Home): string {
  return createUniqueName(home, 'Porchlight actions');
}

export function isGeneratedAutomationName(name: string): boolean {
  return AUTOMATION_NAME_PATTERN.test(name);
}

export function isGeneratedSceneName(name: string): boolean {
  return BACKING_SCENE_NAME_PATTERN.test(name);
}
