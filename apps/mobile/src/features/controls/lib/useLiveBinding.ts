import type { Control } from '@/domain/control/types';
import { useLiveValues } from '@/store/hooks';

import type { ControlBinding } from './ControlBinding';
import { createRoleWrites } from './createRoleWrites';
import { useControlWriter } from './useControlWriter';

export function useLiveBinding(control: Control, isDisabled: boolean): ControlBinding {
  const writeControl = useControlWriter();
  const valuesById = useLiveValues((values) =>
    Object.fromEntries(
      Object.values(control.characteristics).map(({ id }) => [id, values.getValue(id)]),
    ),
  );
  const isMoving = useLiveValues((values) => values.isMoving(control.serviceId));

  return {
    control,
    values: { getValue: (id) => valuesById[id] ?? null, isMoving: () => isMoving },
    isDraft: false,
    isDisabled,
    setValues: (roleValues, options) =>
      void writeControl(createRoleWrites(control, roleValues), options),
  };
}
