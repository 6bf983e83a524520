import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  COLOR_PRESETS,
  getColorName,
  getDisplayColor,
  type LightColor,
} from '@/domain/color/colors';
import { isValueMatch } from '@/domain/value/isValueMatch';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useHaptics } from '@/hooks/useHaptics';
import { sizes, useAppTheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { addPowerOn, isRoleEditable, readRole, type BindingProps } from '../../lib/ControlBinding';
import { styles } from './ColorSetting.styles';

export function ColorSwatches({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { playSelection } = useHaptics();
  const { width, onLayout } = useContainerWidth();
  const needsTwoRows = width > 0 && width < COLOR_PRESETS.length * sizes.touchTarget;
  const isDisabled = !isRoleEditable(binding, 'hue');

  function isSelected(color: LightColor): boolean {
    return (['hue', 'saturation'] as const).every((role) => {
      const characteristic = binding.control.characteristics[role];
      return !characteristic || isValueMatch(characteristic, readRole(binding, role), color[role]);
    });
  }

  function selectColor({ hue, saturation }: LightColor): void {
    playSelection();
    binding.setValues(addPowerOn(binding, { hue, saturation }));
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('controls.settings.color')}
      onLayout={onLayout}
      style={[styles.swatches, isDisabled && styles.disabled]}
    >
      {COLOR_PRESETS.map((color) => (
        <Touchable
          key={color.hue}
          role="radio"
          aria-label={t(`controls.colors.${getColorName(color)}`)}
          aria-checked={isSelected(color)}
          disabled={isDisabled}
          onPress={() => selectColor(color)}
          style={[styles.target, { width: needsTwoRows ? '33.3%' : '16.66%' }]}
        >
          <View style={[styles.swatch, { backgroundColor: getDisplayColor(color) }]}>
            {isSelected(color) && <Icon name="check" color={colors.lighting.onSolid} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
