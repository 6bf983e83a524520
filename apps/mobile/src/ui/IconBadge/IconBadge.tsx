import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, useAppTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '@/ui/Icon';

import { styles } from './IconBadge.styles';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  isSolid?: boolean;
  size?: number;
}

const ICON_TO_BADGE_RATIO = 0.55;

export function IconBadge({
  icon,
  tone = 'neutral',
  isSolid = false,
  size = sizes.badge,
}: IconBadgeProps): ReactElement {
  const { solid, tint, onSolid, onTint } = useAppTheme().colors[tone];

  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: isSolid ? solid : tint }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_TO_BADGE_RATIO)}
        color={isSolid ? onSolid : onTint}
      />
    </View>
  );
}
