import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';

import { readRole, type BindingProps } from '../../lib/ControlBinding';
import { SettingRow } from '../SettingRow';

const POLLING_INTERVAL_MS = 20_000;

export function RemainingDuration({ binding }: BindingProps): ReactElement | null {
  const { t } = useTranslation();
  const { reader } = useStores();
  const characteristicId = binding.control.characteristics.remainingDuration?.id;
  const seconds = readRole(binding, 'remainingDuration') ?? 0;
  const isRunning = seconds > 0 && readRole(binding, 'power') === 1;

  // A valve sends no notification while it counts down.
  useEffect(() => {
    if (!isRunning || characteristicId === undefined) return undefined;
    const timer = setInterval(
      () => void reader.readCharacteristic(characteristicId),
      POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, characteristicId, reader]);

  if (!isRunning) return null;
  return (
    <SettingRow
      label={t('controls.settings.remainingDuration')}
      value={t('controls.minutes', { count: Math.ceil(seconds / 60) })}
    />
  );
}
