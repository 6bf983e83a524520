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
  getLitLights,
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
  const { control, values: valueStore } = useStores();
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

  /** Also switches the lights on if all are off, since a brightness would have no visible effect. */
  function getSliderWrites(sliderValue: number): BulkWrites {
    const { writes, skippedControls } = getSettingWrites(lights, setting, sliderValue);
    const targetLights = lights.filter((light) => !skippedControls.includes(light));
    const needsPower =
      setting === 'brightness' &&
      sliderValue > 0 &&
      getLitLights(targetLights, valueStore.live).length === 0;
    const powerWrites = needsPower ? getLightWrites(targetLights, 'power', true).writes : [];
    return { writes: [...writes, ...powerWrites], skippedControls };
  }

  return {
    value,
    onChange(sliderValue) {
      // A blocked write opens the paywall, which waits for the end of the drag.
      if (isBlocked) return;
      void control.writeCharacteristics(getSliderWrites(sliderValue).writes, {
        isIntermediate: true,
      });
    },
    onCommit(sliderValue) {
      setChosenValue(sliderValue);
      void sendWrites(getSliderWrites(sliderValue));
    },
  };
}
