import type { ReactElement } from 'react';

import { useAppTheme } from '@/theme';

import { IconSet, type IconName } from './IconSet';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains the icon has the accessible name. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();

  return <IconSet aria-hidden name={name} size={size} color={color ?? colors.textPrimary} />;
}
