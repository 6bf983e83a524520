import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useDependencies } from '@/store/contexts';
import { useIsVaultObscured } from '@/store/vault/hooks';

import { styles } from './HiddenWhileInactive.styles';

interface HiddenWhileInactiveProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Keeps a code out of the app switcher. The children stay mounted, with their layout and focus. */
export function HiddenWhileInactive({ children, style }: HiddenWhileInactiveProps): ReactElement {
  const isObscured = useIsVaultObscured();
  const { secretProtector } = useDependencies();

  // The render that hides the code can come after the system's snapshot.
  useEffect(() => secretProtector.coverSnapshots(), [secretProtector]);

  return (
    <View aria-hidden={isObscured} collapsable={false} style={[style, isObscured && styles.hidden]}>
      {children}
    </View>
  );
}
