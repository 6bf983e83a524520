import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getControlState } from '@/domain/control/controlRules';
import type { Role } from '@/domain/control/types';
import { getValueRange } from '@/domain/value/valueRange';
import { LabeledSlider } from '@/ui/LabeledSlider';

import {
  isRoleEditable,
  readRole,
  type BindingProps,
  type RoleValues,
} from '../../lib/ControlBinding';
import { getControlTone } from '../../lib/controlPresentations';
import { SettingRow } from '../SettingRow';

interface RoleSliderProps extends BindingProps {
  role: Role;
  label: string;
  formatValue: (value: number) => string;
  /** The writes for a slider value. The default writes it to `role` alone. */
  getRoleValues?: (value: number) => RoleValues;
  /** Also writes during the drag. A motor or a setpoint is written only on release. */
  isContinuous?: boolean;
  /** Puts the maximum on the left. */
  isInverted?: boolean;
  /** Raises the accessory's step, when that is finer than anyone would choose. */
  minStep?: number;
  gradient?: readonly string[];
}

export function RoleSlider({
  binding,
  role,
  label,
  formatValue,
  getRoleValues,
  isContinuous = false,
  isInverted = false,
  minStep = 1,
  gradient,
}: RoleSliderProps): ReactElement | null {
  const { t } = useTranslation();
  const characteristic = binding.control.characteristics[role];
  if (!characteristic) return null;
  const { min, max, step } = getValueRange(characteristic);
  if (min === max) return <SettingRow label={label} value={formatValue(min)} />;

  const value = readRole(binding, role);
  // Converts in both directions between the role's value and the slider's.
  const orientValue = (input: number): number => (isInverted ? min + max - input : input);

  function writeValue(sliderValue: number, isIntermediate: boolean): void {
    const roleValue = orientValue(sliderValue);
    binding.setValues(getRoleValues?.(roleValue) ?? { [role]: roleValue }, { isIntermediate });
  }

  return (
    <LabeledSlider
      label={label}
      value={value === null ? null : orientValue(value)}
      valueLabel={value === null && binding.isDraft ? t('controls.notSet') : undefined}
      min={min}
      max={max}
      step={Math.min(Math.max(step ?? minStep, minStep), max - min)}
      formatValue={(sliderValue) => formatValue(orientValue(sliderValue))}
      onChange={isContinuous && !binding.isDraft ? (next) => writeValue(next, true) : undefined}
      onCommit={(next) => writeValue(next, false)}
      tone={getControlTone(binding.control, getControlState(binding.control, binding.values))}
      gradient={gradient}
      isDisabled={!isRoleEditable(binding, role)}
      testID={`slider-${role}`}
    />
  );
}
