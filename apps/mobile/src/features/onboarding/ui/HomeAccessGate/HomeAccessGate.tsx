import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/store/contexts';

import { AccessDeniedScreen } from '../AccessDeniedScreen';
import { HomeLoadingScreen } from '../HomeLoadingScreen';
import { HomeUnavailableScreen } from '../HomeUnavailableScreen';
import { WelcomeScreen } from '../WelcomeScreen';

/** Renders `children` only once access is granted and at least one home has loaded. */
export function HomeAccessGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { home } = useStores();
  const status = useStore(home.state, (state) => state.status);
  const hasHome = useStore(home.state, (state) => state.index.homes.length > 0);

  switch (status) {
    case 'starting':
    case 'loading':
      return <HomeLoadingScreen />;
    case 'notRequested':
      return <WelcomeScreen />;
    case 'denied':
      return <AccessDeniedScreen />;
    case 'failed':
      return (
        <HomeUnavailableScreen
          title={t('onboarding.failed.title')}
          message={t('onboarding.failed.message')}
          reloadLabel={t('common.retry')}
          unchangedMessage={t('onboarding.failed.stillFailing')}
        />
      );
    case 'ready':
      return hasHome ? (
        children
      ) : (
        <HomeUnavailableScreen
          title={t('onboarding.noHome.title')}
          message={t('onboarding.noHome.message')}
          reloadLabel={t('onboarding.noHome.checkAgain')}
          unchangedMessage={t('onboarding.noHome.stillMissing')}
        />
      );
  }
}
