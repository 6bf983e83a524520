import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getHubProblem, sortAutomations } from '@/domain/automation/automationRules';
import type { Home } from '@/domain/home/types';
import { useCurrentMinute } from '@/store/useCurrentMinute';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { useScreenContentStyle } from '@/ui/Screen';

import { useAutomationDescriber } from '../../lib/useAutomationDescriber';
import { AutomationCard } from '../AutomationCard';
import { HubNotice } from '../HubNotice';

interface AutomationListProps {
  home: Home;
  selectedAutomationId: string | undefined;
  emptyState: ReactElement;
}

export function AutomationList({
  home,
  selectedAutomationId,
  emptyState,
}: AutomationListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const { isWide } = useWindowLayout();
  const openDetail = useOpenDetail();
  const describeAutomation = useAutomationDescriber();
  const now = useCurrentMinute();
  const isReadOnly = !home.isAdministrator && home.automations.length > 0;

  return (
    <FlatList
      data={sortAutomations(home.automations)}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[contentStyle, { gap: spacing.md }]}
      ListHeaderComponent={getHubProblem(home) && <HubNotice home={home} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isReadOnly ? (
          <AppText variant="caption" tone="secondary" align="center">
            {t('automations.readOnly')}
          </AppText>
        ) : null
      }
      renderItem={({ item: automation }) => {
        const description = describeAutomation(automation);
        // On a phone the card has already shown what the detail screen would.
        const opensEditor = !isWide && home.isAdministrator && description.settings !== null;
        return (
          <AutomationCard
            automation={automation}
            description={description}
            now={now}
            isSelected={automation.id === selectedAutomationId}
            onPress={() =>
              openDetail({
                pathname: opensEditor
                  ? '/automations/[automationId]/edit'
                  : '/automations/[automationId]',
                params: { automationId: automation.id },
              })
            }
          />
        );
      }}
    />
  );
}
