import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme, type Tone } from '@/theme';

import { useLabeledSliderStyles } from './LabeledSlider.styles';

interface SliderTrackProps {
  /** The thumb's position, from 0 to 1. */
  fraction: number;
  tone: Tone;
  gradient?: readonly string[];
}

function GradientFill({ stops }: { stops: readonly string[] }): ReactElement {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {stops.map((color, index) => (
            <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function SliderTrack({ fraction, tone, gradient }: SliderTrackProps): ReactElement {
  const styles = useLabeledSliderStyles();
  const { colors } = useAppTheme();
  const fillColor = gradient || fraction === 0 ? 'transparent' : colors[tone].solid;

  return (
    <View style={styles.track}>
      {gradient && <GradientFill stops={gradient} />}
      <View style={{ flex: fraction, backgroundColor: fillColor }} />
      <View style={[styles.thumbSlot, { backgroundColor: fillColor }]}>
        <View style={styles.thumb} />
      </View>
      <View style={{ flex: 1 - fraction }} />
    </View>
  );
}
