import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, type ChipOption } from '@/ui/Chip';

import { styles } from './FilterChips.styles';

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
}

export function FilterChips<Value extends string | number>({
  label,
  options,
  selectedValues,
  onToggle,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </View>
  );
}
