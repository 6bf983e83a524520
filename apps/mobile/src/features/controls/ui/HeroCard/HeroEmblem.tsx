import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '@/ui/Icon';

import { styles } from './HeroCard.styles';

interface HeroEmblemProps {
  icon: IconName;
  tone: Tone;
  isSolid: boolean;
  isDisabled?: boolean;
}

export function HeroEmblem({
  icon,
  tone,
  isSolid,
  isDisabled = false,
}: HeroEmblemProps): ReactElement {
  const { solid, tint, onSolid, onTint } = useAppTheme().colors[tone];
  const fill = { backgroundColor: isSolid ? solid : tint };

  return (
    <View style={[styles.emblem, isDisabled && styles.disabled]}>
      <View style={[styles.halo, fill, { opacity: isSolid ? 0.22 : 0.45 }]} />
      <View style={[styles.disc, fill]}>
        <Icon name={icon} size={44} color={isSolid ? onSolid : onTint} />
      </View>
    </View>
  );
}
