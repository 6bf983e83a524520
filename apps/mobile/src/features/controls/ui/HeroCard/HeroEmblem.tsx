import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '@/ui/Icon';

import { useHeroCardStyles } from './HeroCard.styles';

interface HeroEmblemProps {
  icon: IconName;
  /** Absent while the control is inactive. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function HeroEmblem({ icon, tone, isDisabled = false }: HeroEmblemProps): ReactElement {
  const styles = useHeroCardStyles();
  const { colors } = useAppTheme();
  const fill = tone && { backgroundColor: colors[tone].solid };

  return (
    <View style={[styles.emblem, isDisabled && styles.disabled]}>
      <View style={[styles.halo, { backgroundColor: colors.divider }, fill]} />
      <View style={[styles.disc, fill]}>
        <Icon name={icon} size={44} color={tone ? colors[tone].onSolid : colors.textSecondary} />
      </View>
    </View>
  );
}
