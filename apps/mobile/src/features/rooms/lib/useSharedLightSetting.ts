import { useState } from 'react';

import {
  convertKelvinToMired,
  getLightWrites,
  type BulkWrites,
} from '@/domain/control/lightWrites';
import type { Control } from '@/domain/control/types';
import { getAccessoryIds } from '@/domain/home/HomeIndex';
import {
  convertMiredToKelvinStep,
  getMeanSetting,
  type LightSetting,
} from '@/domain/summary/lights';
import { useStores } from '@/store/contexts';
import { useGateDecision, useHomeIndex, useLiveValues } from '@/store/hooks';

import type { BulkLightWrites } from './useBulkLightWrites';

/** Slider props, in percent for brightness and in kelvin for color temperature. */
interface SharedLightSetting {
  value: number | null;
  onChange: (value: number) => void;
  onCommit: (value: number) => void;
}

function getSettingWrites(
  lights: Control[],
  setting: LightSetting,
  sliderValue: number,
): BulkWrites {
  const value = setting === 'colorTemperature' ? convertKelvinToMired(sliderValue) : sliderValue;
  return getLightWrites(lights, setting, value);
}

export function useSharedLightSetting(
  lights: Control[],
  setting: LightSetting,
  sendWrites: BulkLightWrites['sendWrites'],
): SharedLightSetting {
  const { control } = useStores();
  const [chosenValue, setChosenValue] = useState<number | null>(null);
  const { writes: chosenWrites } = getSettingWrites(lights, setting, chosenValue ?? 1);
  const isBlocked = useGateDecision(getAccessoryIds(useHomeIndex(), chosenWrites)) === 'blocked';

  const value = useLiveValues((values) => {
    // Each light clamps to its own range, so the mean would move the thumb from where it was left.
    const isChoiceInEffect = chosenWrites.every(
      (write) => values.getValue(write.characteristicId) === write.value,
    );
    if (chosenValue !== null && isChoiceInEffect) return chosenValue;
    const mean = getMeanSetting(lights, setting, values);
    if (mean === null) return null;
    return setting === 'colorTemperature' ? convertMiredToKelvinStep(mean) : Math.round(mean);
  });

  return {
    value,
    onChange(sliderValue) {
      // A blocked write opens the paywall, which waits for the end of the drag.
      if (isBlocked) return;
      const { writes } = getSettingWrites(lights, setting, sliderValue);
      void control.writeCharacteristics(writes, { isIntermediate: true });
    },
    onCommit(sliderValue) {
      setChosenValue(sliderValue);
      void sendWrites(getSettingWrites(lights, setting, sliderValue));
    },
  };
}
