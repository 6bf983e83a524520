import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleDay } from '@/domain/automation/schedule';
import type { Schedule } from '@/domain/home/types';
import { useDependencies } from '@/store/contexts';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { FilterChips } from '@/ui/FilterChips';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { formatNextRun, formatWeekday } from '../../lib/formatSchedule';
import type { AutomationFields } from '../../lib/useAutomationForm';
import { useClockFormat } from '../../lib/useClockFormat';
import { useCurrentMinute } from '../../lib/useCurrentMinute';

interface ScheduleSectionProps {
  fields: AutomationFields;
  schedule: Schedule;
  onChange: (changes: Partial<AutomationFields>) => void;
}

export function ScheduleSection({
  fields,
  schedule,
  onChange,
}: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useDependencies();
  const clock = useClockFormat();
  const now = useCurrentMinute();

  return (
    <>
      <Card>
        <AppText role="heading" variant="label">
          {t('automations.editor.time')}
        </AppText>
        <TimePicker
          time={fields.time}
          accessibilityLabel={t('automations.editor.time')}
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
          <FilterChips
            label={t('automations.editor.weekdays')}
            options={clock.weekOrder.map((day) => ({
              value: day,
              label: formatWeekday(day, 'ddd'),
              accessibilityLabel: formatWeekday(day, 'dddd'),
            }))}
            selectedValues={fields.chosenDays}
            onToggle={(day) => onChange({ chosenDays: toggleDay(fields.chosenDays, day) })}
          />
        )}
        <AppText variant="caption" tone="secondary">
          {schedule.days.length > 0
            ? t('automations.editor.nextRun', { date: formatNextRun(schedule, now, clock, t) })
            : t('automations.editor.daysHint')}
        </AppText>
      </Card>
    </>
  );
}
