import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useVaultState } from '@/store/vault/hooks';

import { useVaultUnlock } from '../../lib/useVaultUnlock';
import { MissingCodeScreen } from '../MissingCodeScreen';
import { SetupCodeDetail } from '../SetupCodeDetail';

/** A code that the user chose, so the authentication prompt appears without a further tap. */
export function SetupCodeScreen({ codeId }: { codeId: string }): ReactElement {
  const summary = useVaultState().summaries.find(({ id }) => id === codeId);
  const unlock = useVaultUnlock();
  const requestUnlock = useEffectEvent(() => void unlock.unlockVault());

  const openedId = summary?.id;
  useEffect(() => {
    if (openedId) requestUnlock();
  }, [openedId]);

  return summary ? <SetupCodeDetail summary={summary} unlock={unlock} /> : <MissingCodeScreen />;
}
