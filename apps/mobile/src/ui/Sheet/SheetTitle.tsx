import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent, type Text } from 'react-native';

import { durationsMs } from '@/theme';
import { AppText } from '@/ui/AppText';

import { useSheetStyles } from './Sheet.styles';

interface SheetTitleProps {
  title: string;
  subtitle?: string;
  isTopSheet: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function SheetTitle({
  title,
  subtitle,
  isTopSheet,
  onLayout,
}: SheetTitleProps): ReactElement {
  const styles = useSheetStyles();
  const titleRef = useRef<Text>(null);

  // VoiceOver does not move into a modal view by itself. The delay lets the sheet slide in first.
  useEffect(() => {
    if (!isTopSheet) return undefined;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, durationsMs.slow);
    return () => clearTimeout(timer);
  }, [isTopSheet]);

  return (
    <View onLayout={onLayout} style={styles.header}>
      <AppText ref={titleRef} role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
    </View>
  );
}
