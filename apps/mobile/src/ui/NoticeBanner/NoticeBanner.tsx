import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button, type ButtonAction } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';

import { styles } from './NoticeBanner.styles';

const APPEARANCES = {
  info: { cardTone: 'cool', defaultIcon: 'information-outline' },
  warning: { cardTone: 'lighting', defaultIcon: 'alert-outline' },
  danger: { cardTone: 'danger', defaultIcon: 'alert-circle-outline' },
  success: { cardTone: 'success', defaultIcon: 'check-circle-outline' },
} as const;

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof APPEARANCES;
  icon?: IconName;
  action?: ButtonAction;
}

export function NoticeBanner({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { cardTone, defaultIcon } = APPEARANCES[tone];

  return (
    <Card tone={cardTone} style={styles.banner}>
      <Icon name={icon ?? defaultIcon} color={colors[cardTone].onTint} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="caption">{message}</AppText>
        </View>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </Card>
  );
}
