import { useState, type ReactElement } from 'react';

import { useStores } from '@/store/contexts';
import { EmptyState } from '@/ui/EmptyState';
import { StandaloneScreen } from '@/ui/StandaloneScreen';
import { useToast } from '@/ui/Toast';

interface HomeUnavailableScreenProps {
  title: string;
  message: string;
  reloadLabel: string;
  /** Shown when a reload ends in the same state, which would otherwise give no feedback. */
  unchangedMessage: string;
}

export function HomeUnavailableScreen({
  title,
  message,
  reloadLabel,
  unchangedMessage,
}: HomeUnavailableScreenProps): ReactElement {
  const { home } = useStores();
  const showToast = useToast();
  const [isReloading, setIsReloading] = useState(false);

  async function reloadHomes(): Promise<void> {
    const previousStatus = home.state.getState().status;
    setIsReloading(true);
    await home.reloadHomes();
    setIsReloading(false);
    const { status, index } = home.state.getState();
    if (status === previousStatus && index.homes.length === 0) {
      showToast({ message: unchangedMessage });
    }
  }

  return (
    <StandaloneScreen>
      <EmptyState
        isLit={false}
        title={title}
        message={message}
        action={{ label: reloadLabel, isBusy: isReloading, onPress: () => void reloadHomes() }}
      />
    </StandaloneScreen>
  );
}
