import type { TFunction } from 'i18next';

import {
  getFailedOutcomes,
  isReportSuccessful,
  type SceneReport,
} from '@/domain/scene/sceneReport';

export function formatReportTitle(report: SceneReport, t: TFunction): string {
  const name = report.sceneName;
  if (isReportSuccessful(report)) return t('scenes.result.success', { name });
  const totalCount = report.outcomes.length;
  const reachedCount = totalCount - getFailedOutcomes(report).length;
  return reachedCount === totalCount
    ? t('scenes.result.unverifiedTitle', { name })
    : t('scenes.result.title', { name, reachedCount, totalCount });
}
