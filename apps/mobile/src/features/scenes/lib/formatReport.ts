import type { TFunction } from 'i18next';

import { isReportSuccessful, type SceneReport } from '@/domain/scene/sceneReport';

export function formatReportTitle(report: SceneReport, t: TFunction): string {
  const name = report.sceneName;
  if (isReportSuccessful(report)) return t('scenes.result.success', { name });
  const totalCount = report.outcomes.length;
  const reachedCount = report.outcomes.filter(({ status }) => status === 'reached').length;
  return reachedCount === totalCount
    ? t('scenes.result.unverifiedTitle', { name })
    : t('scenes.result.title', { name, reachedCount, totalCount });
}
