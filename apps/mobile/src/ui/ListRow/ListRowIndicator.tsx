import type { ReactElement } from 'react';

import { useAppTheme } from '@/theme';
import { Icon } from '@/ui/Icon';

interface ListRowIndicatorProps {
  role: 'button' | 'radio' | 'checkbox';
  isSelected: boolean;
  hasChevron: boolean;
}

const SELECTION_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function ListRowIndicator({
  role,
  isSelected,
  hasChevron,
}: ListRowIndicatorProps): ReactElement | null {
  const { colors } = useAppTheme();

  if (role === 'button') {
    return hasChevron ? <Icon name="chevron-right" color={colors.textSecondary} /> : null;
  }
  return isSelected ? (
    <Icon name={SELECTION_ICONS[role].selected} size={24} color={colors.accent.solid} />
  ) : (
    <Icon name={SELECTION_ICONS[role].unselected} size={24} color={colors.outline} />
  );
}
