import { createStore, type StoreApi } from 'zustand';

import { isReportSuccessful, type SceneReport } from '@/domain/scene/sceneReport';

import type { SceneRunner } from './createSceneRunner';

/** Holds the report that the root result sheet shows, so that it outlives the screen that ran it. */
export interface ReportPresenter {
  reportState: StoreApi<{ report: SceneReport | null; isRetrying: boolean }>;
  /** Resolves when the report is dismissed or replaced, with the result of any retry. */
  presentReport: (report: SceneReport) => Promise<SceneReport>;
  /** Dismisses the report if the retry leaves no failure, and otherwise shows it, even if dismissed. */
  retryPresentedReport: () => Promise<void>;
  dismissReport: () => void;
}

export function createReportPresenter({ retryFailures }: SceneRunner): ReportPresenter {
  const reportState: ReportPresenter['reportState'] = createStore(() => ({
    report: null as SceneReport | null,
    isRetrying: false,
  }));
  let resolveDismissal: ((report: SceneReport) => void) | null = null;

  function closeReport(finalReport: SceneReport | null): void {
    if (finalReport) resolveDismissal?.(finalReport);
    resolveDismissal = null;
    reportState.setState({ report: null, isRetrying: false });
  }

  const dismissReport = (): void => closeReport(reportState.getState().report);

  return {
    reportState,
    dismissReport,
    presentReport(report) {
      dismissReport();
      return new Promise((resolve) => {
        resolveDismissal = resolve;
        reportState.setState({ report });
      });
    },
    async retryPresentedReport() {
      const { report, isRetrying } = reportState.getState();
      if (!report || isRetrying) return;
      reportState.setState({ isRetrying: true });
      const retriedReport = await retryFailures(report);
      const presentedReport = reportState.getState().report;
      if (presentedReport !== null && presentedReport !== report) return;
      if (isReportSuccessful(retriedReport)) closeReport(retriedReport);
      else reportState.setState({ report: retriedReport, isRetrying: false });
    },
  };
}
