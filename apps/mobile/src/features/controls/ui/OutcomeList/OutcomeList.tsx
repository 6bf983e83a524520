import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import type { AccessoryOutcome } from '@/domain/write/types';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { formatControlName } from '../../lib/formatControl';
import { formatAccessoryName, formatOutcome } from '../../lib/formatErrors';

interface OutcomeListProps {
  outcomes: AccessoryOutcome[];
  /** Controls that received no write because they lack the setting. */
  skippedControls?: Control[];
}

const OUTCOME_ICONS = {
  timedOut: 'wifi-off',
  refused: 'alert-circle-outline',
  skipped: 'debug-step-over',
} as const;

/** Lists every accessory that a bulk action did not change, with the reason. */
export function OutcomeList({
  outcomes,
  skippedControls = [],
}: OutcomeListProps): ReactElement | null {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const failures = outcomes.filter((outcome) => outcome.status !== 'succeeded');
  if (failures.length === 0 && skippedControls.length === 0) return null;

  return (
    <RowGroup>
      {failures.map((outcome) => (
        <ListRow
          key={outcome.accessoryId}
          title={formatAccessoryName(outcome.accessoryId, index, t)}
          subtitle={formatOutcome(outcome, t)}
          icon={OUTCOME_ICONS[outcome.status]}
          iconTone={outcome.status === 'skipped' ? 'neutral' : 'danger'}
        />
      ))}
      {skippedControls.map((control) => (
        <ListRow
          key={control.serviceId}
          title={formatControlName(control, t)}
          subtitle={t('controls.outcomes.unsupported')}
          icon={OUTCOME_ICONS.skipped}
        />
      ))}
    </RowGroup>
  );
}
