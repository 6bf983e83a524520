import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getControlState } from '@/domain/control/controlRules';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { addPowerOn, isRoleEditable, readRole, type BindingProps } from '../../lib/ControlBinding';
import { getControlTone } from '../../lib/controlPresentations';
import { getRoleOptions } from '../../lib/roleOptions';

type Selection = number | 'off' | 'on';

/** A heater-cooler has no "off" mode, so its power is offered in the same row as its modes. */
export function ClimateModePicker({ binding }: BindingProps): ReactElement | null {
  const { t } = useTranslation();
  const { control, values } = binding;
  const hasPower = control.characteristics.power !== undefined;
  const isModeEditable = isRoleEditable(binding, 'mode');
  const modeOptions = getRoleOptions(control, 'mode', t);
  const offersModes =
    !hasPower || (modeOptions.length > 0 && (isModeEditable || binding.isDisabled));
  const options: { value: Selection; label: string }[] = [
    ...(hasPower ? [{ value: 'off' as const, label: t('controls.statuses.off') }] : []),
    ...(offersModes ? modeOptions : [{ value: 'on' as const, label: t('controls.statuses.on') }]),
  ];
  if (options.length === 0) return null;

  function getSelection(): Selection | null {
    const power = readRole(binding, 'power');
    if (power === 0) return 'off';
    if (offersModes) return readRole(binding, 'mode');
    return power === null ? null : 'on';
  }

  function changeSelection(selection: Selection): void {
    binding.setValues(
      typeof selection === 'number'
        ? addPowerOn(binding, { mode: selection })
        : { power: selection === 'on' },
    );
  }

  return (
    <SegmentedChips
      label={t('controls.settings.mode')}
      options={options}
      value={getSelection()}
      onChange={changeSelection}
      tone={getControlTone(control, getControlState(control, values))}
      isDisabled={!isModeEditable && !isRoleEditable(binding, 'power')}
    />
  );
}
