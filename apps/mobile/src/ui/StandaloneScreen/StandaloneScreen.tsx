import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { useStandaloneScreenStyles } from './StandaloneScreen.styles';

interface StandaloneScreenProps {
  children: ReactNode;
  /** Pinned to the bottom edge. */
  footer?: ReactNode;
}

/** A full-window screen with no header and no navigation, with its content centered. */
export function StandaloneScreen({ children, footer }: StandaloneScreenProps): ReactElement {
  const styles = useStandaloneScreenStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.xl) },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}
