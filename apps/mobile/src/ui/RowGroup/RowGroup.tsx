import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { useRowGroupStyles } from './RowGroup.styles';

interface RowGroupProps {
  children: ReactNode;
  title?: string;
  footer?: string;
}

export function RowGroup({ children, title, footer }: RowGroupProps): ReactElement {
  const styles = useRowGroupStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="label" tone="secondary" style={styles.caption}>
          {title}
        </AppText>
      ) : null}
      <Card isPadded={false} style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <AppText variant="caption" tone="secondary" style={styles.caption}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}
