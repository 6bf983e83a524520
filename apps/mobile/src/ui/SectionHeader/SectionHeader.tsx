import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Button, type ButtonAction } from '@/ui/Button';

import { styles } from './SectionHeader.styles';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  accessory?: ReactNode;
}

export function SectionHeader({ title, action, accessory }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}
