import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeIndex } from '@/store/hooks';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { getControlIcon } from '../../lib/controlPresentations';
import { formatAccessoryName } from '../../lib/formatErrors';

interface OutcomeRowProps {
  accessoryId: string;
  text: string;
  tone: Tone;
  /** Replaces the icon of the accessory's first control. */
  icon?: IconName;
}

/** The result of a bulk action or a scene for one accessory. */
export function OutcomeRow({ accessoryId, text, tone, icon }: OutcomeRowProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const [control] = index.controlsByAccessoryId.get(accessoryId) ?? [];

  return (
    <ListRow
      title={formatAccessoryName(accessoryId, index, t)}
      subtitle={text}
      icon={icon ?? (control ? getControlIcon(control) : 'devices')}
      iconTone={tone}
    />
  );
}
