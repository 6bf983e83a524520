import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

export function MissingAutomationScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <ScrollScreen title={t('automations.title')}>
      <EmptyState
        isLit={false}
        title={t('automations.missing.title')}
        message={t('automations.missing.message')}
        action={{ label: t('automations.missing.action'), onPress: goBack }}
      />
    </ScrollScreen>
  );
}
