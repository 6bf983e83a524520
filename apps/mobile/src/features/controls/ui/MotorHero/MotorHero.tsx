import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToggleWrite } from '@/domain/control/controlRules';
import type { ControlKind } from '@/domain/control/types';
import { useHaptics } from '@/hooks/useHaptics';
import { Button } from '@/ui/Button';

import { readRole, type BindingProps } from '../../lib/ControlBinding';
import { HeroCard } from '../HeroCard';
import { BlindDrawing } from './BlindDrawing';
import { useMotorHeroStyles } from './MotorHero.styles';

const LOCK_BUTTONS = [
  { verb: 'lock', icon: 'lock-outline', isActive: false },
  { verb: 'unlock', icon: 'lock-open-variant-outline', isActive: true },
] as const;

const OPENING_BUTTONS = [
  { verb: 'close', icon: 'arrow-collapse-down', isActive: false },
  { verb: 'open', icon: 'arrow-collapse-up', isActive: true },
] as const;

const DOOR_BUTTONS = [
  { verb: 'close', icon: 'door-closed', isActive: false },
  { verb: 'open', icon: 'door-open', isActive: true },
] as const;

function getButtons(kind: ControlKind) {
  if (kind === 'lock') return LOCK_BUTTONS;
  return kind === 'door' ? DOOR_BUTTONS : OPENING_BUTTONS;
}

/** Offers both directions, since a jammed, stopped or partly open control can need either. */
export function MotorHero({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useMotorHeroStyles();
  const { playImpact } = useHaptics();
  const { control } = binding;
  const position = readRole(binding, 'current') ?? readRole(binding, 'target');

  return (
    <HeroCard
      control={control}
      renderEmblem={(tone) =>
        control.kind === 'blind' && position !== null ? (
          <BlindDrawing position={position} tone={tone} />
        ) : null
      }
    >
      <View style={styles.buttons}>
        {getButtons(control.kind).map(({ verb, icon, isActive }) => {
          const write = getToggleWrite(control, isActive);
          return (
            <Button
              key={verb}
              label={t(`controls.verbs.${verb}`)}
              icon={icon}
              variant="secondary"
              isDisabled={binding.isDisabled || write === null}
              onPress={() => {
                playImpact();
                if (write) binding.setValues({ target: write.value });
              }}
              style={styles.button}
            />
          );
        })}
      </View>
    </HeroCard>
  );
}
