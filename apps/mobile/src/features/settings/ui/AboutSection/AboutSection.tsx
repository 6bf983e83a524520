import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <RowGroup title={t('settings.about.title')} footer={t('settings.about.footer')}>
      <ListRow
        icon="shield-check-outline"
        title={t('settings.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
      <ListRow
        icon="file-document-outline"
        title={t('settings.terms.title')}
        onPress={() => router.push('/terms')}
      />
      <ListRow
        icon="information-outline"
        title={t('settings.about.version')}
        value={Constants.expoConfig?.version ?? t('common.unknown')}
      />
    </RowGroup>
  );
}
