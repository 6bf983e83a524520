import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';

import { useFormatContext } from '../../lib/formatContext';
import { formatSetpoint, UNKNOWN_VALUE_TEXT } from '../../lib/formatQuantities';
import type { SetpointModel } from '../../lib/setpointModels';
import { SettingRow } from '../SettingRow';
import { styles } from './SetpointStepper.styles';
import { StepButton } from './StepButton';

export function SetpointStepper({ model }: { model: SetpointModel }): ReactElement {
  const { t, temperatureUnit } = useFormatContext();

  return (
    <SettingRow label={t(`controls.climate.purposes.${model.purpose}`)}>
      <View style={styles.stepper}>
        <StepButton model={model} direction={-1} />
        <AppText variant="heading" align="center" isTabular style={styles.value}>
          {model.celsius === null
            ? UNKNOWN_VALUE_TEXT
            : formatSetpoint(model.celsius, temperatureUnit)}
        </AppText>
        <StepButton model={model} direction={1} />
      </View>
    </SettingRow>
  );
}
