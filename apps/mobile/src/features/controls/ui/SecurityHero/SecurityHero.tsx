import type { ReactElement } from 'react';

import { readRole, type BindingProps } from '../../lib/ControlBinding';
import { HeroCard } from '../HeroCard';
import { RoleChips } from '../RoleChips';

export function SecurityHero({ binding }: BindingProps): ReactElement {
  const { control, values } = binding;
  // The target can be out of date, for example after the system was armed at its keypad.
  const selectedValue = readRole(
    binding,
    values.isMoving(control.serviceId) ? 'target' : 'current',
  );

  return (
    <>
      <HeroCard control={control} />
      <RoleChips binding={binding} role="target" selectedValue={selectedValue} />
    </>
  );
}
