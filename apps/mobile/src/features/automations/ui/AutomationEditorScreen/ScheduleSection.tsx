import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/home/types';
import { useCurrentMinute } from '@/store/useCurrentMinute';
import { useDependencies } from '@/store/contexts';
import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { formatNextRun } from '../../lib/formatSchedule';
import type { AutomationFields } from '../../lib/useAutomationForm';
import { useClockFormat } from '../../lib/useClockFormat';
import { useAutomationEditorStyles } from './AutomationEditorScreen.styles';
import { WeekdayPicker } from './WeekdayPicker';

interface ScheduleSectionProps {
  fields: AutomationFields;
  schedule: Schedule;
  /** False while the automation is off or the home has no working hub. */
  willRun: boolean;
  onChange: (changes: Partial<AutomationFields>) => void;
}

export function ScheduleSection({
  fields,
  schedule,
  willRun,
  onChange,
}: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useDependencies();
  const styles = useAutomationEditorStyles();
  const { colors } = useAppTheme();
  const clock = useClockFormat();
  const now = useCurrentMinute();

  return (
    <>
      <Card style={styles.timeCard}>
        <AppText role="heading" variant="label">
          {t('automations.editor.time')}
        </AppText>
        <TimePicker
          time={fields.time}
          accessibilityLabel={t('automations.editor.time')}
          accentColor={colors.accent.solid}
          onChange={(time) => onChange({ time })}
        />
      </Card>
      <Card>
        <AppText role="heading" variant="label">
          {t('automations.editor.repeat')}
        </AppText>
        <SegmentedChips
          label={t('automations.editor.repeat')}
          options={[
            { value: true, label: t('automations.days.daily') },
            { value: false, label: t('automations.editor.chosenDays') },
          ]}
          value={fields.isDaily}
          onChange={(isDaily) => onChange({ isDaily })}
        />
        {!fields.isDaily && (
          <WeekdayPicker
            days={fields.chosenDays}
            onChange={(chosenDays) => onChange({ chosenDays })}
          />
        )}
        {willRun && schedule.days.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {t('automations.nextRunLabel', { date: formatNextRun(schedule, now, clock, t) })}
          </AppText>
        )}
      </Card>
    </>
  );
}
