import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getControlState } from '@/domain/control/controlRules';
import { HeaterCoolerState, ThermostatMode } from '@/domain/hap/enumValues';
import { AppText } from '@/ui/AppText';

import { readRole, type BindingProps, type ControlBinding } from '../../lib/ControlBinding';
import { useFormatContext } from '../../lib/formatContext';
import {
  formatPercent,
  formatSetpoint,
  formatTemperature,
  UNKNOWN_VALUE_TEXT,
} from '../../lib/formatQuantities';
import type { SetpointModel } from '../../lib/setpointModels';
import { useClimateHeroStyles } from './ClimateHero.styles';

interface DialReadoutProps extends BindingProps {
  models: SetpointModel[];
}

type Activity = 'heat' | 'cool' | null;

/** The ring does not grow with the text size. */
const MAX_FONT_SCALE = 1.3;

function readActivity(binding: ControlBinding): Activity {
  const activities: Record<number, Activity> =
    binding.control.kind === 'thermostat'
      ? { [ThermostatMode.heat]: 'heat', [ThermostatMode.cool]: 'cool' }
      : { [HeaterCoolerState.heating]: 'heat', [HeaterCoolerState.cooling]: 'cool' };
  return activities[readRole(binding, 'activity') ?? -1] ?? null;
}

function formatHeading(models: SetpointModel[], activity: Activity, t: TFunction): string | null {
  const [firstModel, secondModel] = models;
  if (!firstModel) return null;
  if (secondModel) return t(`controls.climate.rangeHeadings.${activity ?? 'idle'}`);
  return activity
    ? t(`controls.climate.activeHeadings.${activity}`)
    : t(`controls.climate.purposes.${firstModel.purpose}`);
}

export function DialReadout({ binding, models }: DialReadoutProps): ReactElement {
  const { t, temperatureUnit } = useFormatContext();
  const styles = useClimateHeroStyles();
  const { status } = getControlState(binding.control, binding.values);
  const reportedActivity = readActivity(binding);
  // The reported activity lags behind a change of mode.
  const activity = status === 'auto' || status === reportedActivity ? reportedActivity : null;
  const heading = formatHeading(models, activity, t);
  const temperature = readRole(binding, 'currentTemperature');
  const humidity = readRole(binding, 'currentHumidity');
  const setpointTexts = models.map(({ celsius }) =>
    celsius === null ? UNKNOWN_VALUE_TEXT : formatSetpoint(celsius, temperatureUnit),
  );
  const restingText =
    status === 'unknown' || status === 'reading'
      ? UNKNOWN_VALUE_TEXT
      : t(`controls.statuses.${status}`);
  const measurements = [
    temperature !== null &&
      t('controls.climate.now', { temperature: formatTemperature(temperature, temperatureUnit) }),
    humidity !== null && formatPercent(humidity),
  ];

  return (
    <View style={styles.readout}>
      <View accessible testID="control-state">
        {heading !== null && (
          <AppText
            variant="label"
            tone={activity ? ({ heat: 'accent', cool: 'cool' } as const)[activity] : 'secondary'}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {heading}
          </AppText>
        )}
        <AppText
          variant="display"
          align="center"
          isTabular
          maxFontSizeMultiplier={1}
          style={models.length > 1 && styles.rangeText}
        >
          {setpointTexts.join(' – ') || restingText}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {measurements.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}
