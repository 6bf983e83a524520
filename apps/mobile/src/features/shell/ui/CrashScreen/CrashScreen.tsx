import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { StandaloneScreen } from '@/ui/StandaloneScreen';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <StandaloneScreen>
      <EmptyState
        isLit={false}
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </StandaloneScreen>
  );
}
