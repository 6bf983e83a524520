import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { StandaloneScreen } from '@/ui/StandaloneScreen';

export function MissingRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <StandaloneScreen>
      <EmptyState
        isLit={false}
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </StandaloneScreen>
  );
}
