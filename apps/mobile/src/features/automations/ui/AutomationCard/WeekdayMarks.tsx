import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';

import { formatWeekday } from '../../lib/formatSchedule';
import { useClockFormat } from '../../lib/useClockFormat';
import { useAutomationCardStyles } from './AutomationCard.styles';

/** The letters have to fit their fixed circles. The card's label states the days in words. */
const MAX_FONT_SCALE = 1.3;

export function WeekdayMarks({ days }: { days: number[] }): ReactElement {
  const styles = useAutomationCardStyles();
  const { colors } = useAppTheme();
  const { weekOrder } = useClockFormat();

  return (
    <View style={styles.days}>
      {weekOrder.map((day) => {
        const isChosen = days.includes(day);
        return (
          <View key={day} style={[styles.day, isChosen && styles.chosenDay]}>
            <AppText
              variant="footnote"
              color={isChosen ? colors.accent.onTint : colors.textSecondary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatWeekday(day, 'ddd').charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
