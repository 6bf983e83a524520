import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getControlState, getTapWrite, getToggleWrite } from '@/domain/control/controlRules';
import { useHaptics } from '@/hooks/useHaptics';
import { Button } from '@/ui/Button';

import { readRole, type BindingProps } from '../../lib/ControlBinding';
import { HeroCard } from '../HeroCard';
import { BlindDrawing } from './BlindDrawing';
import { useMotorHeroStyles } from './MotorHero.styles';

const LOCK_BUTTONS = [
  { verb: 'lock', isActive: false },
  { verb: 'unlock', isActive: true },
] as const;

const OPENING_BUTTONS = [
  { verb: 'close', isActive: false },
  { verb: 'open', isActive: true },
] as const;

/** Offers both directions, since a jammed, stopped or partly open control can need either. */
export function MotorHero({ binding }: BindingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useMotorHeroStyles();
  const { playImpact } = useHaptics();
  const { control, values } = binding;
  const tapWrite = getTapWrite(control, getControlState(control, values));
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
        {(control.kind === 'lock' ? LOCK_BUTTONS : OPENING_BUTTONS).map(({ verb, isActive }) => {
          const write = getToggleWrite(control, isActive);
          return (
            <Button
              key={verb}
              label={t(`controls.verbs.${verb}`)}
              variant={write?.value === tapWrite?.value ? 'primary' : 'secondary'}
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
