import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/domain/home/types';
import { EmptyState } from '@/ui/EmptyState';

export function AutomationEmptyState({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const title = t('automations.empty.title');

  return home.isAdministrator ? (
    <EmptyState
      title={title}
      message={t('automations.empty.message')}
      action={{
        label: t('automations.empty.action'),
        onPress: () => router.push('/automations/new'),
      }}
    />
  ) : (
    <EmptyState title={title} message={t('automations.empty.memberMessage')} />
  );
}
