import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import type { AccessoryOutcome } from '@/domain/write/types';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { getControlIcon } from '../../lib/controlPresentations';
import { formatControlName } from '../../lib/formatControl';
import { formatOutcome } from '../../lib/formatErrors';
import { OutcomeRow } from './OutcomeRow';

interface OutcomeListProps {
  outcomes: AccessoryOutcome[];
  /** Controls that received no write because they lack the setting. */
  skippedControls?: Control[];
}

/** Lists every accessory that a bulk action did not change, with the reason. */
export function OutcomeList({
  outcomes,
  skippedControls = [],
}: OutcomeListProps): ReactElement | null {
  const { t } = useTranslation();
  const failures = outcomes.filter((outcome) => outcome.status !== 'succeeded');
  if (failures.length === 0 && skippedControls.length === 0) return null;

  return (
    <RowGroup>
      {failures.map((outcome) => (
        <OutcomeRow
          key={outcome.accessoryId}
          accessoryId={outcome.accessoryId}
          text={formatOutcome(outcome, t)}
          tone={outcome.status === 'refused' ? 'danger' : 'neutral'}
        />
      ))}
      {skippedControls.map((control) => (
        <ListRow
          key={control.serviceId}
          title={formatControlName(control, t)}
          subtitle={t('controls.outcomes.unsupported')}
          icon={getControlIcon(control)}
        />
      ))}
    </RowGroup>
  );
}
