import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounce } from '@/hooks/useAnnounce';
import { useHaptics } from '@/hooks/useHaptics';
import { IconButton } from '@/ui/IconButton';

import { useTemperatureUnit } from '../../lib/formatContext';
import { formatSetpoint } from '../../lib/formatQuantities';
import type { SetpointModel } from '../../lib/setpointModels';

interface StepButtonProps {
  model: SetpointModel;
  direction: 1 | -1;
}

export function StepButton({ model, direction }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const unit = useTemperatureUnit();
  const announce = useAnnounce();
  const { playSelection } = useHaptics();
  const nextCelsius = model.findNext(direction);

  function stepSetpoint(): void {
    if (nextCelsius === undefined) return;
    playSelection();
    model.setCelsius(nextCelsius);
    announce(formatSetpoint(nextCelsius, unit));
  }

  return (
    <IconButton
      icon={direction === 1 ? 'plus' : 'minus'}
      label={t(`controls.climate.${direction === 1 ? 'raise' : 'lower'}.${model.purpose}`)}
      variant="inset"
      isDisabled={!model.isEditable || nextCelsius === undefined}
      onPress={stepSetpoint}
    />
  );
}
