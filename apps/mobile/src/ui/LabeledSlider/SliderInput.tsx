import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme';

import { useLabeledSliderStyles } from './LabeledSlider.styles';
import type { SliderRange } from './sliderRange';

interface SliderInputProps extends SliderRange {
  value: number;
  isDisabled: boolean;
  onChange: (value: number) => void;
  onCommit: (value: number) => void;
  testID?: string;
}

/** The transparent native slider that receives the touches on a `SliderTrack`. */
export function SliderInput({
  value,
  min,
  max,
  step,
  isDisabled,
  onChange,
  onCommit,
  testID,
}: SliderInputProps): ReactElement {
  const styles = useLabeledSliderStyles();
  const isStationaryRef = useRef(false);
  const [commitCount, setCommitCount] = useState(0);

  function commitValue(finalValue: number): void {
    // iOS also reports completion when a scroll that started on the thumb cancels the touch.
    if (isStationaryRef.current) return;
    setCommitCount(commitCount + 1);
    onCommit(finalValue);
  }

  return (
    <View aria-hidden style={styles.inputLayer}>
      <Slider
        // The native thumb moves only when `value` changes. After a rejected commit it would stay
        // at the tapped position, away from the drawn thumb, unless the slider is remounted.
        key={commitCount}
        tapToSeek
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        thumbSize={sizes.sliderTrack}
        onSlidingStart={() => {
          isStationaryRef.current = true;
        }}
        onValueChange={(nextValue) => {
          isStationaryRef.current = false;
          onChange(nextValue);
        }}
        onSlidingComplete={commitValue}
        style={styles.input}
        testID={testID}
      />
    </View>
  );
}
