import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEffectiveActions } from '@/domain/automation/automationRules';
import { TargetList } from '@/features/targets';
import { useCurrentMinute } from '@/store/useCurrentMinute';
import { useHomeIndex } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { ScrollScreen } from '@/ui/Screen';

import { useAutomationDescriber } from '../../lib/useAutomationDescriber';
import { AutomationCard } from '../AutomationCard';
import { DeleteAutomationRow } from '../DeleteAutomationRow';
import { MissingAutomationScreen } from '../MissingAutomationScreen';

export function AutomationDetailScreen({ automationId }: { automationId: string }): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const describeAutomation = useAutomationDescriber();
  const now = useCurrentMinute();
  const automation = index.automationsById.get(automationId);
  const home = automation && index.homesById.get(automation.homeId);
  if (!automation || !home) return <MissingAutomationScreen />;

  const description = describeAutomation(automation);
  const actionSet = getEffectiveActions(index, automation);
  const isEditable = home.isAdministrator && description.settings !== null;

  return (
    <ScrollScreen
      variant="detail"
      title={t('automations.title')}
      actions={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            label={t('automations.detail.edit')}
            onPress={() =>
              router.push({
                pathname: '/automations/[automationId]/edit',
                params: { automationId },
              })
            }
          />
        )
      }
    >
      <AutomationCard
        key={automationId}
        automation={automation}
        description={description}
        now={now}
      />
      {!isEditable && (
        <NoticeBanner
          message={t(
            home.isAdministrator ? 'automations.detail.madeElsewhere' : 'automations.readOnly',
          )}
        />
      )}
      <TargetList title={t('automations.detail.whatItDoes')} actionSet={actionSet} />
      {isEditable && (
        <DeleteAutomationRow automation={automation} onLeave={() => router.dismissTo('/scenes')} />
      )}
    </ScrollScreen>
  );
}
