import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedChips } from '@/ui/SegmentedChips';

import { isRoleEditable, readRole, type BindingProps } from '../../lib/ControlBinding';
import { getControlTone } from '../../lib/controlPresentations';
import { getRoleOptions, type EnumeratedRole } from '../../lib/roleOptions';

interface RoleChipsProps extends BindingProps {
  role: EnumeratedRole;
  /** Overrides the role's own value as the selection. */
  selectedValue?: number | null;
}

export function RoleChips({ binding, role, selectedValue }: RoleChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedChips
      label={t(`controls.settings.${role}`)}
      options={getRoleOptions(binding.control, role, t)}
      value={selectedValue === undefined ? readRole(binding, role) : selectedValue}
      onChange={(value) => binding.setValues({ [role]: value })}
      tone={getControlTone(binding.control)}
      isDisabled={!isRoleEditable(binding, role)}
    />
  );
}
