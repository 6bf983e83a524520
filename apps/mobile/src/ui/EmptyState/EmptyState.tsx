import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Button, type ButtonAction } from '@/ui/Button';
import { HouseMark } from '@/ui/HouseMark';
import type { IconName } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';

import { styles } from './EmptyState.styles';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the house mark with a badge. */
  icon?: IconName;
  isLit?: boolean;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

const MAX_MARK_SIZE = 188;
const MARK_TO_WINDOW_HEIGHT_RATIO = 0.22;

export function EmptyState({
  title,
  message,
  icon,
  isLit,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const markSize = Math.min(MAX_MARK_SIZE, height * MARK_TO_WINDOW_HEIGHT_RATIO);

  return (
    <View style={styles.root}>
      {icon ? (
        <IconBadge icon={icon} tone="accent" size={72} />
      ) : (
        <HouseMark size={markSize} isLit={isLit} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}
