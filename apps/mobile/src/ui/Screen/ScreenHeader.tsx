import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Touchable } from '@/ui/Touchable';

import { useScreenStyles } from './Screen.styles';

export interface ScreenHeaderProps {
  title: string;
  /**
   * `root` has a large title. `pushed` has a centered title and a back button. `detail` is `root`
   * in a split view and `pushed` otherwise. `modal` has a close button.
   */
  variant?: 'root' | 'detail' | 'pushed' | 'modal';
  actions?: ReactNode;
  /** Replaces the default action of the back or close button. */
  onBack?: () => void;
  /** Makes a large title a menu button. */
  onTitlePress?: () => void;
}

/** A longer title takes the heading size, so that a 40-character name fits. */
const MAX_LARGE_TITLE_LENGTHS = { phone: 14, wide: 24 };

function LargeTitle({
  title,
  onTitlePress,
}: Pick<ScreenHeaderProps, 'title' | 'onTitlePress'>): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenStyles();
  const { colors } = useAppTheme();
  const { isNarrow, isWide } = useWindowLayout();
  const isLong = title.length > MAX_LARGE_TITLE_LENGTHS[isWide ? 'wide' : 'phone'];
  const text = title !== '' && (
    <AppText
      role="heading"
      variant={isLong ? 'heading' : 'title'}
      numberOfLines={3}
      style={[styles.largeTitleText, isNarrow && !isLong && styles.narrowTitleText]}
    >
      {title}
    </AppText>
  );

  return onTitlePress ? (
    <Touchable
      aria-label={title}
      aria-expanded={false}
      accessibilityHint={t('common.opensMenu')}
      onPress={() => onTitlePress()}
      style={styles.largeTitle}
    >
      {text}
      <Icon name="chevron-down" color={colors.textSecondary} />
    </Touchable>
  ) : (
    <View style={styles.largeTitle}>{text}</View>
  );
}

function CenteredTitle({ title }: { title: string }): ReactElement {
  const styles = useScreenStyles();

  return (
    <AppText
      role="heading"
      variant="label"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.6}
      style={styles.centeredTitle}
    >
      {title}
    </AppText>
  );
}

export function ScreenHeader({
  title,
  variant = 'pushed',
  actions,
  onBack,
  onTitlePress,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenStyles();
  const goBack = useGoBack();
  const { isWide } = useWindowLayout();
  // The leading side takes the width of the actions, which centers the title between the two.
  const { width: actionsWidth, onLayout: onActionsLayout } = useContainerWidth();
  const hasLargeTitle = variant === 'root' || (variant === 'detail' && isWide);

  // `actions` keep their position in the tree for every variant, so their state survives a resize.
  return (
    <View style={styles.header}>
      {hasLargeTitle ? (
        <LargeTitle title={title} onTitlePress={onTitlePress} />
      ) : (
        <>
          <View style={[styles.side, styles.leading, { width: actionsWidth }]}>
            {variant !== 'modal' && (
              <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack ?? goBack} />
            )}
          </View>
          {title !== '' && <CenteredTitle title={title} />}
        </>
      )}
      <View onLayout={onActionsLayout} style={[styles.side, styles.actions]}>
        {actions}
        {variant === 'modal' && (
          <IconButton icon="close" label={t('common.close')} onPress={onBack ?? goBack} />
        )}
      </View>
    </View>
  );
}
