import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUrgentIssue } from '@/domain/health/healthChecks';
import type { HealthIssue } from '@/domain/health/types';
import { useAutomationLabel } from '@/features/automations';
import { useHomeIndex } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';

import { describeIssue } from '../../lib/describeIssue';
import { useIssueAction } from '../../lib/useIssueAction';
import { styles } from './IssueCard.styles';

export function IssueCard({ issue }: { issue: HealthIssue }): ReactElement {
  const { t } = useTranslation();
  const { roomsById } = useHomeIndex();
  const formatAutomation = useAutomationLabel();
  const action = useIssueAction(issue);
  const { icon, title, subject, cause } = describeIssue(issue, {
    t,
    formatAutomation,
    getRoomName: ({ roomId }) => roomsById.get(roomId)?.name,
  });
  const isAlarm = issue.type === 'alarm' || issue.type === 'triggered';

  return (
    <Card tone={isAlarm ? 'danger' : undefined} style={styles.card}>
      <IconBadge icon={icon} tone={isUrgentIssue(issue) ? 'danger' : 'neutral'} isSolid={isAlarm} />
      <View style={styles.body}>
        <View accessible style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{subject}</AppText>
          <AppText variant="caption" tone="secondary">
            {cause}
          </AppText>
        </View>
        <Button
          {...action}
          variant="text"
          accessibilityLabel={t('health.actionFor', { action: action.label, subject })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}
