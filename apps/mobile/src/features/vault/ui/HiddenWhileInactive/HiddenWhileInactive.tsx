import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsVaultObscured } from '@/store/vault/hooks';

import { styles } from './HiddenWhileInactive.styles';

interface HiddenWhileInactiveProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Keeps a code out of the app switcher. The children stay mounted, with their layout and focus. */
export function HiddenWhileInactive({ children, style }: HiddenWhileInactiveProps): ReactElement {
  const isObscured = useIsVaultObscured();

  return (
    <View aria-hidden={isObscured} collapsable={false} style={[style, isObscured && styles.hidden]}>
      {children}
    </View>
  );
}
