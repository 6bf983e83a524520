import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttentionCount } from '@/features/health';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

export function HealthSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const attentionCount = useAttentionCount();

  return (
    <RowGroup>
      <ListRow
        icon="heart-pulse"
        iconTone={attentionCount > 0 ? 'lighting' : 'success'}
        title={t('settings.health.title')}
        subtitle={t('settings.health.attention', { count: attentionCount })}
        onPress={() => router.push('/health')}
      />
    </RowGroup>
  );
}
