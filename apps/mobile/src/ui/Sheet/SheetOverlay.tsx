import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, sizes, spacing } from '@/theme';
import { useReserveBottomEdge } from '@/ui/Toast';

import { useSheetStyles } from './Sheet.styles';
import { SheetTitle } from './SheetTitle';
import { useIsTopSheet } from './SheetHost';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };
/** Leaves horizontal drags to the sliders in the sheet. */
const FAIL_OFFSET_X: [number, number] = [-20, 20];
/**
 * Downwards only, and beyond the threshold of a scroll view, so that overflowing content scrolls
 * instead. Toggling `enableContentPanningGesture` would remount the content and lose typed text.
 */
const ACTIVE_OFFSET_Y = 20;

export function SheetOverlay({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useSheetStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isTopSheet = useIsTopSheet(isOpen);
  useReserveBottomEdge(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const maxHeight = window.height - insets.top - sizes.touchTarget;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;
  const marginHorizontal = Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  /** A sheet's text field follows its header, which can fill the space above the keyboard. */
  function scrollFieldIntoView(): void {
    if (keyboardHeight > 0) scrollViewRef.current?.scrollTo({ y: headerHeightRef.current });
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopSheet}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        activeOffsetY={ACTIVE_OFFSET_Y}
        failOffsetX={FAIL_OFFSET_X}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        onClose={isOpen ? onClose : undefined}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal }]}
      >
        <BottomSheetView style={[styles.content, { maxHeight, paddingBottom }]}>
          <ScrollView
            ref={scrollViewRef}
            onLayout={scrollFieldIntoView}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <SheetTitle
              title={title}
              subtitle={subtitle}
              isTopSheet={isTopSheet}
              onLayout={({ nativeEvent }) => {
                headerHeightRef.current = nativeEvent.layout.height;
              }}
            />
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactElement {
  const styles = useSheetStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}
