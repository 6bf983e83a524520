import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import type { TabDefinition } from '../../lib/tabs';
import { useTabItemStyles } from './TabItem.styles';

interface TabItemProps {
  tab: TabDefinition;
  placement: 'bottomBar' | 'rail' | 'sidebar';
  isSelected: boolean;
  onPress: () => void;
}

export function TabItem({ tab, placement, isSelected, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useTabItemStyles();
  const { colors } = useAppTheme();
  const label = t(`shell.tabs.${tab.key}`);
  const isSidebar = placement === 'sidebar';
  const unselectedColor = isSidebar ? colors.textPrimary : colors.textSecondary;
  const color = isSelected ? colors.accent.solid : unselectedColor;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // iOS has no trait for the tab role, so VoiceOver would read the label as plain text.
      accessibilityValue={{ text: t('shell.tabRole') }}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles[placement], isSelected && placement !== 'bottomBar' && styles.selected]}
    >
      <Icon
        name={isSelected ? tab.selectedIcon : tab.icon}
        size={isSidebar ? 22 : 26}
        color={color}
      />
      <AppText
        variant={isSidebar ? 'label' : 'footnote'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isSidebar ? 1.5 : 1}
        style={[
          !isSidebar && styles.compactLabel,
          isSelected ? styles.selectedLabel : styles.unselectedLabel,
        ]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
