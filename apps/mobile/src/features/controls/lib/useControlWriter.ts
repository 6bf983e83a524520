import type { CharacteristicWrite } from '@/domain/home/types';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';
import type { WriteOptions } from '@/store/control/createControlStore';

/** Resolves with whether the accessory accepted the writes. */
type ControlWriter = (writes: CharacteristicWrite[], options?: WriteOptions) => Promise<boolean>;

/** Writes to one accessory, and tells the user if it fails. */
export function useControlWriter(): ControlWriter {
  const { control, notices } = useStores();
  const { playError } = useHaptics();

  return async (writes, options) => {
    const [outcome] = (await control.writeCharacteristics(writes, options)).outcomes;
    if (!outcome) return false;
    if (outcome.status === 'succeeded') return true;
    // The final value of a drag follows, and reports the failure once.
    if (!options?.isIntermediate) {
      playError();
      notices.postNotice({ type: 'writeFailed', outcome });
    }
    return false;
  };
}
