import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppTheme, type Tone } from '@/theme';

import { useCardStyles } from './Card.styles';

interface CardProps extends ViewProps {
  /** Fills the card with this tone's tint. */
  tone?: Tone;
  isPadded?: boolean;
}

export function Card({ tone, isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useCardStyles();
  const { colors } = useAppTheme();
  const toneStyle = tone && {
    backgroundColor: colors[tone].tint,
    borderColor: colors[tone].border,
  };

  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, toneStyle, style]} />;
}
