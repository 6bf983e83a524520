import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/useHaptics';
import { useScreenContentStyle } from '@/ui/Screen';

import { HANDLE_COLUMN_WIDTH, styles } from './ReorderList.styles';

interface ReorderListProps<Item> extends Pick<
  DraggableFlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'onDragEnd' | 'ListFooterComponent' | 'testID'
> {
  isFullWidth?: boolean;
}

/** Larger than any window, so a pan gesture with this threshold never activates. */
const UNREACHABLE_DISTANCE = 10_000;
const DROP_ANIMATION = { damping: 40, stiffness: 400, mass: 0.4, overshootClamping: true };

/** A list of `ReorderRow`s that fills a `ScreenFrame`. */
export function ReorderList<Item>({
  isFullWidth,
  onDragEnd,
  ...listProps
}: ReorderListProps<Item>): ReactElement {
  const contentStyle = useScreenContentStyle(isFullWidth);
  const { playImpact } = useHaptics();
  const [isDragging, setIsDragging] = useState(false);

  // A row is lifted from JavaScript, so a fast drag would start a scroll first and leave the row
  // stuck. The scroll view waits for this gesture, which stays pending during a touch on a handle.
  const scrollBlockerRef = useRef<GestureType | undefined>(undefined);
  const scrollBlocker = Gesture.Pan()
    // eslint-disable-next-line react-hooks/refs -- `withRef` stores the ref without reading it.
    .withRef(scrollBlockerRef)
    .hitSlop({ right: -contentStyle.paddingRight, width: HANDLE_COLUMN_WIDTH })
    .minDistance(UNREACHABLE_DISTANCE);
  // The list forwards `waitFor` to its scroll view, but does not declare the prop.
  const scrollGestureProps = { waitFor: scrollBlockerRef };

  return (
    <GestureDetector gesture={scrollBlocker}>
      <View collapsable={false} style={[styles.column, { maxWidth: contentStyle.maxWidth }]}>
        <DraggableFlatList
          {...listProps}
          {...scrollGestureProps}
          activationDistance={isDragging ? 1 : UNREACHABLE_DISTANCE}
          animationConfig={DROP_ANIMATION}
          containerStyle={styles.list}
          contentContainerStyle={contentStyle}
          onDragBegin={() => {
            setIsDragging(true);
            playImpact();
          }}
          onDragEnd={(result) => {
            setIsDragging(false);
            onDragEnd?.(result);
          }}
        />
      </View>
    </GestureDetector>
  );
}
