import type { CharacteristicWrite, TargetValue } from '@/domain/home/types';

import { createRoleWrite } from './controlRules';
import type { Control, Role } from './types';

export interface BulkWrites {
  writes: CharacteristicWrite[];
  /** The lights that do not support the setting. */
  skippedControls: Control[];
}

const MIRED_KELVIN_PRODUCT = 1_000_000;

export function convertKelvinToMired(kelvin: number): number {
  return MIRED_KELVIN_PRODUCT / kelvin;
}

export function convertMiredToKelvin(mired: number): number {
  return MIRED_KELVIN_PRODUCT / mired;
}

export function getLights(controls: Control[]): Control[] {
  return controls.filter((control) => control.kind === 'light');
}

/** The same setting for every light among `controls`, clamped to each light's own range. */
export function getLightWrites(controls: Control[], role: Role, value: TargetValue): BulkWrites {
  const result: BulkWrites = { writes: [], skippedControls: [] };
  for (const light of getLights(controls)) {
    const write = createRoleWrite(light, role, value);
    if (write) result.writes.push(write);
    else result.skippedControls.push(light);
  }
  return result;
}

/** Includes lights that are believed to be off, since that belief can be out of date. */
export function getLightsOffWrites(controls: Control[]): BulkWrites {
  return getLightWrites(controls, 'power', false);
}
