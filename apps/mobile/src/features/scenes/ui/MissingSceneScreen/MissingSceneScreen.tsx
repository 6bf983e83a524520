import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

export function MissingSceneScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('scenes.title')}>
      <EmptyState
        isLit={false}
        title={t('scenes.missing.title')}
        message={t('scenes.missing.message')}
        action={{ label: t('scenes.missing.action'), onPress: () => router.dismissTo('/scenes') }}
      />
    </ScrollScreen>
  );
}
