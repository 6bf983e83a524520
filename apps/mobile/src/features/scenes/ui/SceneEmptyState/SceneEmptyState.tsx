import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/domain/home/types';
import { EmptyState } from '@/ui/EmptyState';

export function SceneEmptyState({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const title = t('scenes.empty.title');

  return home.isAdministrator ? (
    <EmptyState
      title={title}
      message={t('scenes.empty.message')}
      action={{ label: t('scenes.empty.action'), onPress: () => router.push('/scenes/new') }}
    />
  ) : (
    <EmptyState title={title} message={t('scenes.empty.memberMessage')} />
  );
}
