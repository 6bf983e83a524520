import type { TFunction } from 'i18next';

import { HumidifierMode } from '@/domain/hap/enumValues';

import { readRole, type ControlBinding } from '../../lib/ControlBinding';
import { getRoleOptions } from '../../lib/roleOptions';
import type { SettingRole } from '../RoleSetting';

export function isSettingRelevant(
  binding: ControlBinding,
  role: SettingRole,
  t: TFunction,
): boolean {
  if (!binding.control.characteristics[role]) return false;
  switch (role) {
    case 'direction':
    case 'mode':
      return getRoleOptions(binding.control, role, t).length > 1;
    case 'humidifierThreshold':
      return readRole(binding, 'mode') !== HumidifierMode.dehumidify;
    case 'dehumidifierThreshold':
      return readRole(binding, 'mode') !== HumidifierMode.humidify;
    default:
      return true;
  }
}
