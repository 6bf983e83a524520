import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme, type Tone } from '@/theme';

import { useMotorHeroStyles } from './MotorHero.styles';

interface BlindDrawingProps {
  /** Percent open. */
  position: number;
  tone?: Tone;
}

const SLAT_COUNT = 10;

export function BlindDrawing({ position, tone }: BlindDrawingProps): ReactElement {
  const styles = useMotorHeroStyles();
  const { colors } = useAppTheme();
  const color = tone ? colors[tone].solid : colors.outline;
  // The top slat is the head rail, which stays visible when the blind is open.
  const loweredCount = Math.max(1, Math.round((1 - position / 100) * SLAT_COUNT));

  return (
    <View aria-hidden style={[styles.frame, { borderColor: color }]}>
      <View style={styles.slats}>
        {Array.from({ length: SLAT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.slat, index < loweredCount && { backgroundColor: color }]}
          />
        ))}
      </View>
    </View>
  );
}
