import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import type { Tone } from '@/theme';
import { Chip, type ChipOption } from '@/ui/Chip';

import { styles } from './SegmentedChips.styles';

interface SegmentedChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  tone?: Tone;
  isDisabled?: boolean;
}

const AVERAGE_CHARACTER_WIDTH = 8;
const CHIP_CHROME_WIDTH = 18;
const ICON_WIDTH = 24;

export function SegmentedChips<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  tone,
  isDisabled,
}: SegmentedChipsProps<Value>): ReactElement {
  const { playSelection } = useHaptics();
  const { fontScale } = useWindowDimensions();
  // A shared basis gives equal widths, and wraps the row before the longest label would break.
  const flexBasis = Math.max(
    ...options.map(
      (option) =>
        option.label.length * AVERAGE_CHARACTER_WIDTH * fontScale +
        CHIP_CHROME_WIDTH +
        (option.icon ? ICON_WIDTH : 0),
    ),
  );

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          tone={tone}
          isSelected={optionValue === value}
          isDisabled={isDisabled}
          onPress={() => {
            playSelection();
            onChange(optionValue);
          }}
          style={[styles.segment, { flexBasis }]}
        />
      ))}
    </View>
  );
}
