import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';

export function SensorsEmptyState(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState
      title={t('sensors.empty.title')}
      message={t('sensors.empty.message')}
      action={{ label: t('sensors.empty.action'), onPress: () => router.navigate('/rooms') }}
    />
  );
}
