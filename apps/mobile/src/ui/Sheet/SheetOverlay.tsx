import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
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
import { AppText } from '@/ui/AppText';

import { useSheetStyles } from './Sheet.styles';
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
const PAN_THRESHOLD: [number, number] = [-12, 12];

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
  const sheetRef = useRef<BottomSheet>(null);
  const [contentHeight, setContentHeight] = useState(0);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const maxHeight = window.height - insets.top - sizes.touchTarget;
  const isScrollable = contentHeight >= maxHeight - 1;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;
  const marginHorizontal = Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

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
        activeOffsetY={PAN_THRESHOLD}
        failOffsetX={PAN_THRESHOLD}
        enableContentPanningGesture={!isScrollable}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        onClose={isOpen ? onClose : undefined}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal }]}
      >
        <BottomSheetView
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          style={[styles.content, { maxHeight, paddingBottom }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
            </View>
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
