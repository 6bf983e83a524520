import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '@/ui/AppText';

import { styles } from './SettingRow.styles';

interface SettingRowProps {
  label: string;
  /** A value that the user cannot change. */
  value?: string;
  children?: ReactNode;
}

export function SettingRow({ label, value, children }: SettingRowProps): ReactElement {
  const { isLargeText } = useWindowLayout();

  return (
    <View accessible={!children} style={[styles.row, isLargeText && styles.largeTextRow]}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText tone="secondary" isTabular>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}
