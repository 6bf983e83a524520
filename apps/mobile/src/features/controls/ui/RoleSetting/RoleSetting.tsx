import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertMiredToKelvin } from '@/domain/control/lightWrites';
import type { Role } from '@/domain/control/types';
import { colorTemperatureGradient } from '@/theme';
import { Switch } from '@/ui/Switch';

import { addPowerOn, isRoleEditable, readRole, type BindingProps } from '../../lib/ControlBinding';
import { formatDegrees, formatKelvin, formatPercent } from '../../lib/formatQuantities';
import { formatPosition } from '../../lib/formatTargets';
import { ColorSetting } from '../ColorSetting';
import { RoleChips } from '../RoleChips';
import { RoleSlider } from '../RoleSlider';
import { SettingRow } from '../SettingRow';
import { RemainingDuration } from './RemainingDuration';

export type SettingRole = Exclude<
  Role,
  | 'activity'
  | 'coolingThreshold'
  | 'current'
  | 'currentHumidity'
  | 'currentTemperature'
  | 'heatingThreshold'
  | 'obstruction'
  | 'power'
  | 'saturation'
  | 'targetTemperature'
  | 'valveType'
>;

const SECONDS_PER_MINUTE = 60;

/** The input or the read-only row for one role of a control. */
export function RoleSetting({ binding, role }: BindingProps & { role: SettingRole }): ReactElement {
  const { t } = useTranslation();
  const label = t(`controls.settings.${role}`);
  const value = readRole(binding, role);
  const sliderProps = { binding, role, label };

  switch (role) {
    case 'brightness':
    case 'speed':
      return (
        <RoleSlider
          {...sliderProps}
          formatValue={formatPercent}
          getRoleValues={(level) =>
            level > 0 ? addPowerOn(binding, { [role]: level }) : { [role]: level }
          }
          isContinuous
        />
      );
    case 'colorTemperature':
      return (
        <RoleSlider
          {...sliderProps}
          formatValue={(mired) => formatKelvin(convertMiredToKelvin(Math.max(mired, 1)))}
          getRoleValues={(colorTemperature) => addPowerOn(binding, { colorTemperature })}
          gradient={colorTemperatureGradient}
          isContinuous
          isInverted
        />
      );
    case 'hue':
      return <ColorSetting binding={binding} />;
    case 'target':
      return (
        <RoleSlider
          {...sliderProps}
          label={t('controls.settings.position')}
          formatValue={(percent) => formatPosition(percent, t)}
        />
      );
    case 'tilt':
      return <RoleSlider {...sliderProps} formatValue={formatDegrees} />;
    case 'dehumidifierThreshold':
    case 'humidifierThreshold':
    case 'targetHumidity':
      return <RoleSlider {...sliderProps} formatValue={formatPercent} />;
    case 'duration':
      return (
        <RoleSlider
          {...sliderProps}
          formatValue={(seconds) =>
            seconds === 0
              ? t('controls.noTimer')
              : t('controls.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) })
          }
          minStep={SECONDS_PER_MINUTE}
        />
      );
    case 'direction':
    case 'mode':
      return <RoleChips binding={binding} role={role} />;
    case 'childLock':
    case 'swing':
      return (
        <SettingRow label={label}>
          <Switch
            label={label}
            value={value === 1}
            onChange={(isOn) => binding.setValues({ [role]: isOn })}
            isDisabled={!isRoleEditable(binding, role)}
          />
        </SettingRow>
      );
    case 'inUse':
      if (value === null) return <SettingRow label={label} value={t('common.unknown')} />;
      return <SettingRow label={label} value={t(value ? 'controls.yes' : 'controls.no')} />;
    case 'waterLevel':
      return (
        <SettingRow
          label={label}
          value={value === null ? t('common.unknown') : formatPercent(value)}
        />
      );
    case 'remainingDuration':
      return <RemainingDuration binding={binding} />;
  }
}
