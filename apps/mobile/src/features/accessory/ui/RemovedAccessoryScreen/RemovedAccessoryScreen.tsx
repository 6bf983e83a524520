import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

export function RemovedAccessoryScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <ScrollScreen title={t('accessory.title')}>
      <EmptyState
        title={t('accessory.removed.title')}
        message={t('accessory.removed.message')}
        isLit={false}
        action={{ label: t('accessory.removed.action'), onPress: goBack }}
      />
    </ScrollScreen>
  );
}
