import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import type { LightSetting } from '@/domain/summary/lights';
import { LabeledSlider } from '@/ui/LabeledSlider';

import type { BulkLightWrites } from '../../lib/useBulkLightWrites';
import { useSharedLightSetting } from '../../lib/useSharedLightSetting';

interface SharedLightSliderProps extends Pick<
  ComponentProps<typeof LabeledSlider>,
  'min' | 'max' | 'step' | 'formatValue' | 'gradient'
> {
  lights: Control[];
  setting: LightSetting;
  sendWrites: BulkLightWrites['sendWrites'];
}

export function SharedLightSlider({
  lights,
  setting,
  sendWrites,
  ...sliderProps
}: SharedLightSliderProps): ReactElement {
  const { t } = useTranslation();
  const settingProps = useSharedLightSetting(lights, setting, sendWrites);

  return (
    <LabeledSlider
      {...sliderProps}
      {...settingProps}
      label={t(`rooms.detail.${setting}`)}
      testID={`room-${setting}`}
    />
  );
}
