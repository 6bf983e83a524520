import { createRoleWrite } from '@/domain/control/controlRules';
import type { Control, Role } from '@/domain/control/types';
import type { CharacteristicWrite } from '@/domain/home/types';

import type { RoleValues } from './ControlBinding';

/** Omits the values that `control` does not accept. */
export function createRoleWrites(control: Control, roleValues: RoleValues): CharacteristicWrite[] {
  return Object.entries(roleValues).flatMap(
    ([role, value]) => createRoleWrite(control, role as Role, value) ?? [],
  );
}
