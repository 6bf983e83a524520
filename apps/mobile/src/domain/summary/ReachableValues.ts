import type { ValueSource } from '@/domain/value/ValueSource';

/** A summary leaves out an accessory that does not respond, since its values can be stale. */
export interface ReachableValues extends ValueSource {
  isResponding(accessoryId: string): boolean;
}
