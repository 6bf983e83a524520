import type { ReactElement } from 'react';

import type { Tone } from '@/theme';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Switch } from '@/ui/Switch';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch label={rowProps.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
