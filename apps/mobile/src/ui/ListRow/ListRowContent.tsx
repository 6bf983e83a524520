import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Tone } from '@/theme';
import { AppText } from '@/ui/AppText';
import type { IconName } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';

import { useListRowStyles } from './ListRow.styles';

export interface ListRowContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  isIconSolid?: boolean;
  /** A node in the position of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

export function ListRowContent({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  isIconSolid,
  leading,
  isDestructive = false,
}: ListRowContentProps): ReactElement {
  const styles = useListRowStyles();
  // Large text needs the row's full width, so the icon is omitted and the value moves below.
  const { isLargeText } = useWindowLayout();

  return (
    <>
      {leading}
      {icon && !isLargeText && (
        <IconBadge icon={icon} tone={isDestructive ? 'danger' : iconTone} isSolid={isIconSolid} />
      )}
      <View style={styles.text}>
        <AppText variant="label" tone={isDestructive ? 'danger' : 'primary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {value && isLargeText ? <AppText tone="secondary">{value}</AppText> : null}
      </View>
      {value && !isLargeText ? (
        <AppText tone="secondary" align="right" isTabular style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
}
