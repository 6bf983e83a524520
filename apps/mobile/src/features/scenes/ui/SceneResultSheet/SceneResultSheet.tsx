import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isFailedOutcome } from '@/domain/scene/sceneReport';
import { useStores } from '@/store/contexts';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { formatReportTitle } from '../../lib/formatReport';
import { SceneOutcomeList } from './SceneOutcomeList';

/** Rendered once at the root: a run can end after the user has left the screen that started it. */
export function SceneResultSheet(): ReactElement {
  const { t } = useTranslation();
  const { scenes } = useStores();
  const { report, isRetrying } = useStore(scenes.reportState);
  const failedCount = report?.outcomes.filter(isFailedOutcome).length ?? 0;
  const sentences = [
    failedCount > 0 && t('scenes.result.failures', { count: failedCount }),
    report?.hasUnverifiedFailure && t('scenes.result.unverified'),
  ];

  return (
    <Sheet
      isOpen={report !== null}
      title={report ? formatReportTitle(report, t) : ''}
      subtitle={sentences.filter(Boolean).join(' ')}
      onClose={scenes.dismissReport}
      footer={
        <>
          {failedCount > 0 && (
            <Button
              label={t('scenes.result.retry', { count: failedCount })}
              isBusy={isRetrying}
              onPress={() => void scenes.retryPresentedReport()}
            />
          )}
          <Button variant="secondary" label={t('common.close')} onPress={scenes.dismissReport} />
        </>
      }
    >
      {report && report.outcomes.length > 0 && <SceneOutcomeList outcomes={report.outcomes} />}
    </Sheet>
  );
}
