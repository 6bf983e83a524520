import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBlockedReason } from '@/domain/automation/automationRules';
import type { Automation } from '@/domain/home/types';
import { useHomeIndex } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Switch } from '@/ui/Switch';
import { Touchable } from '@/ui/Touchable';

import { formatNextRun } from '../../lib/formatSchedule';
import type { AutomationDescription } from '../../lib/useAutomationDescriber';
import { useAutomationSwitch } from '../../lib/useAutomationSwitch';
import { useClockFormat } from '../../lib/useClockFormat';
import { useAutomationCardStyles } from './AutomationCard.styles';
import { WeekdayMarks } from './WeekdayMarks';

interface AutomationCardProps {
  automation: Automation;
  description: AutomationDescription;
  now: Date;
  isSelected?: boolean;
  onPress?: () => void;
}

export function AutomationCard({
  automation,
  description,
  now,
  isSelected = false,
  onPress,
}: AutomationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAutomationCardStyles();
  const clock = useClockFormat();
  const index = useHomeIndex();
  const { isEnabled, setEnabled } = useAutomationSwitch(automation);
  const { title, actionText, triggerText, label, schedule, settings } = description;
  const blockedReason = isEnabled ? getBlockedReason(index, automation) : null;
  const nextRun =
    isEnabled && !blockedReason && schedule ? formatNextRun(schedule, now, clock, t) : null;
  const stateText = blockedReason
    ? t(`automations.blocked.${blockedReason}`)
    : t(isEnabled ? 'automations.on' : 'automations.off');
  const spokenStatus = nextRun ? t('automations.nextRunLabel', { date: nextRun }) : stateText;
  const origin = settings ? null : t('automations.madeElsewhere');

  return (
    <Card isPadded={false} style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.top}>
        <Touchable
          role={onPress ? 'button' : undefined}
          aria-label={[title, actionText, triggerText, spokenStatus, origin]
            .filter(Boolean)
            .join(', ')}
          accessibilityState={{ selected: isSelected }}
          disabled={!onPress}
          onPress={onPress}
          style={styles.heading}
        >
          <AppText
            variant={schedule ? 'title' : 'heading'}
            tone={isEnabled ? 'primary' : 'secondary'}
            isTabular={schedule !== null}
          >
            {title}
          </AppText>
          <AppText style={styles.action}>{actionText}</AppText>
        </Touchable>
        <View style={styles.switch}>
          <Switch
            label={label}
            value={isEnabled}
            isDisabled={!index.homesById.get(automation.homeId)?.isAdministrator}
            onChange={(value) => void setEnabled(value)}
          />
        </View>
      </View>
      {/* A second target with the same action, so that neither overlaps the switch. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        disabled={!onPress}
        onPress={onPress}
        style={styles.bottom}
      >
        {schedule ? (
          <WeekdayMarks days={schedule.days} />
        ) : (
          <AppText variant="caption" tone="secondary">
            {triggerText}
          </AppText>
        )}
        <AppText
          variant="caption"
          tone={blockedReason ? 'warning' : 'secondary'}
          style={styles.status}
        >
          {nextRun ?? stateText}
        </AppText>
        {origin && (
          <AppText variant="caption" tone="secondary" style={styles.origin}>
            {origin}
          </AppText>
        )}
      </Touchable>
    </Card>
  );
}
