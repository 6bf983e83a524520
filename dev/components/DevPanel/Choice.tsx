import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { styles } from './DevPanel.styles';

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  /** Read once, since a fake does not notify React of changes. */
  initialValue: Value | null;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string | number | boolean>({
  label,
  values,
  initialValue,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  return (
    <View style={styles.choice}>
      <AppText variant="label">{label}</AppText>
      <SegmentedChips
        label={label}
        options={values.map((value) => ({ value, label: String(value) }))}
        value={selectedValue}
        onChange={(value) => {
          setSelectedValue(value);
          onChange(value);
        }}
      />
    </View>
  );
}
