import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHaptics } from '@/hooks/useHaptics';
import { Touchable } from '@/ui/Touchable';

import { isRoleEditable, readRole, type BindingProps } from '../../lib/ControlBinding';
import { HeroCard, HeroEmblem } from '../HeroCard';

export function PowerHero({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();
  const { playImpact } = useHaptics();
  const isOn = Boolean(readRole(binding, 'power'));
  const isDisabled = !isRoleEditable(binding, 'power');

  function togglePower(): void {
    playImpact();
    binding.setValues({ power: !isOn });
  }

  return (
    <HeroCard
      control={binding.control}
      renderEmblem={(tone) => (
        <Touchable
          role="switch"
          aria-label={t('controls.settings.power')}
          aria-checked={isOn}
          disabled={isDisabled}
          onPress={togglePower}
        >
          <HeroEmblem
            icon="power"
            tone={tone ?? 'neutral'}
            isSolid={tone !== undefined}
            isDisabled={isDisabled}
          />
        </Touchable>
      )}
    />
  );
}
