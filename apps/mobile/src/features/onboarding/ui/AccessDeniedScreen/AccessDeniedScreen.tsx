import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/store/contexts';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { StandaloneScreen } from '@/ui/StandaloneScreen';
import { useToast } from '@/ui/Toast';

export function AccessDeniedScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemSettingsLauncher } = useDependencies();
  const showToast = useToast();

  function openSettings(): void {
    systemSettingsLauncher
      .openSettings()
      .catch(() => showToast({ message: t('onboarding.denied.openFailed'), tone: 'danger' }));
  }

  return (
    <StandaloneScreen>
      <Card>
        <EmptyState
          isLit={false}
          title={t('onboarding.denied.title')}
          message={t('onboarding.denied.message')}
          action={{ label: t('onboarding.denied.openSettings'), onPress: openSettings }}
        />
      </Card>
    </StandaloneScreen>
  );
}
