import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { Touchable } from '@/ui/Touchable';

import { useAlarmCardStyles } from './AlarmCards.styles';

interface AlarmCardProps {
  icon: IconName;
  title: string;
  location: string;
}

export function AlarmCard({ icon, title, location }: AlarmCardProps): ReactElement {
  const router = useRouter();
  const styles = useAlarmCardStyles();
  const { colors } = useAppTheme();
  const announce = useAnnounce();
  const label = `${title}, ${location}`;

  useEffect(() => announce(label), [announce, label]);

  return (
    <Touchable aria-label={label} onPress={() => router.push('/health')} style={styles.card}>
      <IconBadge icon={icon} tone="danger" />
      <View style={styles.text}>
        <AppText variant="heading" tone="onSolid">
          {title}
        </AppText>
        <AppText variant="caption" tone="onSolid">
          {location}
        </AppText>
      </View>
      <Icon name="chevron-right" color={colors.textOnSolid} />
    </Touchable>
  );
}
