import type { IconName } from '@/ui/Icon';

export interface TabDefinition {
  key: 'dashboard' | 'rooms' | 'scenes' | 'sensors' | 'vault' | 'settings';
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: readonly TabDefinition[] = [
  { key: 'dashboard', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  { key: 'rooms', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  { key: 'scenes', icon: 'play-circle-outline', selectedIcon: 'play-circle' },
  { key: 'sensors', icon: 'chart-box-outline', selectedIcon: 'chart-box' },
  { key: 'vault', icon: 'shield-key-outline', selectedIcon: 'shield-key' },
  { key: 'settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

/** Returns the name of the tab's route group under `app/(tabs)`. */
export function getTabRouteName(tab: TabDefinition): string {
  return `(${tab.key})`;
}

export interface TabNavigationProps {
  selectedKey: TabDefinition['key'];
  onSelect: (tab: TabDefinition) => void;
}
