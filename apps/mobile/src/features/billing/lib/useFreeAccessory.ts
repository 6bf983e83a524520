import { resolveReference } from '@/domain/reference/references';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue } from '@/store/hooks';

interface FreeAccessory {
  /** Null while the accessory is not in any home. */
  accessoryId: string | null;
  name: string;
}

/** Null until the user has chosen one. */
export function useFreeAccessory(): FreeAccessory | null {
  const { freeAccessory } = useRecordValue(useStores().entitlement.record);
  const index = useHomeIndex();

  return (
    freeAccessory && {
      accessoryId: resolveReference(index, freeAccessory),
      name: freeAccessory.accessoryName,
    }
  );
}
