import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHubProblem } from '@/domain/automation/automationRules';
import type { Home } from '@/domain/home/types';
import { NoticeBanner } from '@/ui/NoticeBanner';

export function HubNotice({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const problem = getHubProblem(home);
  if (!problem) return null;

  return (
    <NoticeBanner
      tone="warning"
      title={t(`automations.hub.${problem}.title`)}
      message={t(`automations.hub.${problem}.message`)}
    />
  );
}
