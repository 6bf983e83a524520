import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readBoolean } from '@/domain/value/ValueSource';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { isRoleEditable, type BindingProps } from '../../lib/ControlBinding';
import { getControlTone } from '../../lib/controlPresentations';
import { useTemperatureUnit } from '../../lib/formatContext';
import { createSetpointModels } from '../../lib/setpointModels';
import { ClimateModePicker } from '../ClimateModePicker';
import { RoleChips } from '../RoleChips';
import { SetpointStepper } from '../SetpointStepper';

export function PowerPicker({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedChips
      label={t('controls.settings.power')}
      options={[
        { value: false, label: t('controls.statuses.off') },
        { value: true, label: t('controls.statuses.on') },
      ]}
      value={readBoolean(binding.values, binding.control.characteristics.power)}
      onChange={(power) => binding.setValues({ power })}
      tone={getControlTone(binding.control)}
      isDisabled={!isRoleEditable(binding, 'power')}
    />
  );
}

export function TargetPicker({ binding }: BindingProps): ReactElement {
  return <RoleChips binding={binding} role="target" />;
}

export function ClimatePicker({ binding }: BindingProps): ReactElement {
  const models = createSetpointModels(binding, useTemperatureUnit());

  return (
    <>
      <ClimateModePicker binding={binding} />
      {models.map((model) => (
        <SetpointStepper key={model.role} model={model} />
      ))}
    </>
  );
}
