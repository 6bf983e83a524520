import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { useHomeIndex } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

import { ServiceList } from '../ServiceList';

export function DiagnosticsScreen({ accessoryId }: { accessoryId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const accessory = useHomeIndex().accessoriesById.get(accessoryId);

  if (accessory) return <ServiceList accessory={accessory} />;
  return (
    <ScrollScreen title={t('diagnostics.title')}>
      <EmptyState
        icon="stethoscope"
        title={t('diagnostics.missing.title')}
        message={t('diagnostics.missing.message')}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </ScrollScreen>
  );
}
