import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { durationsMs } from '@/theme';
import { Touchable } from '@/ui/Touchable';

import { THUMB_TRAVEL, useSwitchStyles } from './Switch.styles';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

export function Switch({
  label,
  value,
  onChange,
  isDisabled = false,
  testID,
}: SwitchProps): ReactElement {
  const styles = useSwitchStyles();
  const { playImpact } = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playImpact();
        onChange(!value);
      }}
      style={[styles.target, isDisabled && styles.disabled]}
      testID={testID}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
