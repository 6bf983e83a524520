import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toggleDay } from '@/domain/automation/schedule';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '@/ui/AppText';
import { Touchable } from '@/ui/Touchable';

import { formatWeekday } from '../../lib/formatSchedule';
import { useClockFormat } from '../../lib/useClockFormat';
import { useAutomationEditorStyles } from './AutomationEditorScreen.styles';

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

const MIN_TARGET_WIDTH = 44;

/** The week in one row, or in two where seven touch targets do not fit. */
export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAutomationEditorStyles();
  const { weekOrder } = useClockFormat();
  const { isLargeText } = useWindowLayout();
  const { width, onLayout } = useContainerWidth();
  const isWrapped = isLargeText || (width > 0 && width < weekOrder.length * MIN_TARGET_WIDTH);

  return (
    <View
      role="group"
      aria-label={t('automations.editor.weekdays')}
      onLayout={onLayout}
      style={styles.week}
    >
      {weekOrder.map((day) => {
        const isChosen = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={formatWeekday(day, 'dddd')}
            aria-checked={isChosen}
            onPress={() => onChange(toggleDay(days, day))}
            style={[styles.dayTarget, isWrapped ? styles.wrappedDayTarget : styles.inlineDayTarget]}
          >
            <View style={[styles.day, isChosen && styles.chosenDay]}>
              <AppText variant="captionStrong" tone={isChosen ? 'onSolid' : 'secondary'}>
                {formatWeekday(day, 'ddd')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
