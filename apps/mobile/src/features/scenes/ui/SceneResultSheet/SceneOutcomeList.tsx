import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneOutcome, SceneOutcomeStatus } from '@/domain/scene/sceneReport';
import { OutcomeRow } from '@/features/controls';
import type { Tone } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const STATUS_TONES: Record<SceneOutcomeStatus, Tone> = {
  reached: 'success',
  moving: 'cool',
  notReached: 'danger',
  noResponse: 'neutral',
  jammed: 'danger',
  obstructed: 'danger',
};

/** The accessories that are not done, then one row that expands into those that are. */
export function SceneOutcomeList({ outcomes }: { outcomes: SceneOutcome[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const unfinished = outcomes.filter(({ status }) => status !== 'reached');
  const successes = outcomes.filter(({ status }) => status === 'reached');

  return (
    <RowGroup>
      {(isExpanded ? [...unfinished, ...successes] : unfinished).map(({ accessoryId, status }) => (
        <OutcomeRow
          key={accessoryId}
          accessoryId={accessoryId}
          text={t(`scenes.result.statuses.${status}`)}
          tone={STATUS_TONES[status]}
          icon={status === 'jammed' ? 'lock-alert-outline' : undefined}
        />
      ))}
      {!isExpanded && successes.length > 0 && (
        <ListRow
          title={t('scenes.result.reached', { count: successes.length })}
          icon="check"
          iconTone="success"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
