import type { Characteristic } from '@/domain/home/types';

export function isReadable(characteristic: Characteristic): boolean {
  return characteristic.permissions.includes('read');
}

export function isWritable(characteristic: Characteristic): boolean {
  return characteristic.permissions.includes('write');
}

export function isNotifying(characteristic: Characteristic): boolean {
  return characteristic.permissions.includes('notify');
}
