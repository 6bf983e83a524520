import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthenticationResult } from '@/platform/deviceAuthenticator/DeviceAuthenticator';
import { useStores } from '@/store/contexts';

export interface VaultUnlock {
  /** The result of this screen's last prompt. */
  lastResult: AuthenticationResult | null;
  /** Prompts unless the vault is unlocked, and resolves with whether it is unlocked afterward. */
  unlockVault: () => Promise<boolean>;
}

export function useVaultUnlock(): VaultUnlock {
  const { t } = useTranslation();
  const { lock } = useStores().vault;
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);

  return {
    lastResult,
    async unlockVault() {
      if (lock.state.getState().isUnlocked) return true;
      const result = await lock.authenticate(t('vault.lock.prompt'));
      setLastResult(result);
      return result === 'succeeded';
    },
  };
}
