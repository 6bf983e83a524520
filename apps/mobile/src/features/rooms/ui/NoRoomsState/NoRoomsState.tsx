import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedHome } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';

export function NoRoomsState(): ReactElement {
  const { t } = useTranslation();
  const isAdministrator = useSelectedHome()?.isAdministrator;

  return (
    <EmptyState
      title={t('rooms.empty.title')}
      message={isAdministrator ? t('rooms.empty.message') : t('rooms.empty.memberMessage')}
    />
  );
}
