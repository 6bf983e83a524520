import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { spacing } from '@/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ListScreenProps<Item>
  extends Omit<ScreenFrameProps, 'children'>, Omit<FlatListProps<Item>, 'children'> {
  itemGap?: number;
}

export function ListScreen<Item>({
  title,
  variant,
  actions,
  onBack,
  onTitlePress,
  toolbar,
  footer,
  isFullWidth,
  itemGap = spacing.md,
  contentContainerStyle,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const contentStyle = useScreenContentStyle(isFullWidth);

  return (
    <ScreenFrame
      title={title}
      variant={variant}
      actions={actions}
      onBack={onBack}
      onTitlePress={onTitlePress}
      toolbar={toolbar}
      footer={footer}
      isFullWidth={isFullWidth}
    >
      <FlatList
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
        contentContainerStyle={[contentStyle, { gap: itemGap }, contentContainerStyle]}
      />
    </ScreenFrame>
  );
}
