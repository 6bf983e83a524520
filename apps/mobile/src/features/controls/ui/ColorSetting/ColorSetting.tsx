import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getColorName, getDisplayColor } from '@/domain/color/colors';

import { addPowerOn, readRole, type BindingProps } from '../../lib/ControlBinding';
import { formatPercent } from '../../lib/formatQuantities';
import { RoleSlider } from '../RoleSlider';
import { ColorSwatches } from './ColorSwatches';

const FULL_SATURATION = 100;

const HUE_GRADIENT = [0, 60, 120, 180, 240, 300, 360].map((hue) =>
  getDisplayColor({ hue, saturation: 80 }),
);

export function ColorSetting({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();
  const currentHue = readRole(binding, 'hue');
  // A hue has no visible effect without saturation, and a scene needs the two together.
  const saturationDefault = readRole(binding, 'saturation') ? {} : { saturation: FULL_SATURATION };
  const hueDefault = currentHue === null ? { hue: 0 } : {};

  return (
    <>
      <ColorSwatches binding={binding} />
      <RoleSlider
        binding={binding}
        role="hue"
        label={t('controls.settings.hue')}
        formatValue={(hue) =>
          t(`controls.colors.${getColorName({ hue, saturation: FULL_SATURATION })}`)
        }
        getRoleValues={(hue) => addPowerOn(binding, { hue, ...saturationDefault })}
        gradient={HUE_GRADIENT}
        isContinuous
      />
      <RoleSlider
        binding={binding}
        role="saturation"
        label={t('controls.settings.saturation')}
        formatValue={formatPercent}
        getRoleValues={(saturation) => addPowerOn(binding, { ...hueDefault, saturation })}
        gradient={[0, FULL_SATURATION].map((saturation) =>
          getDisplayColor({ hue: currentHue ?? 0, saturation }),
        )}
        isContinuous
      />
    </>
  );
}
