import type { StoreDependencies } from '@/platform/AppDependencies';
import type { CoreStores } from '@/store/createCoreStores';

import { createReportPresenter, type ReportPresenter } from './createReportPresenter';
import { createSceneEditor, type SceneEditor } from './createSceneEditor';
import { createSceneMetaStore, type SceneMetaStore } from './createSceneMetaStore';
import { createSceneRunner, type SceneRunner } from './createSceneRunner';

export interface SceneStore extends SceneMetaStore, SceneEditor, SceneRunner, ReportPresenter {}

export function createSceneStore(dependencies: StoreDependencies, stores: CoreStores): SceneStore {
  const meta = createSceneMetaStore(stores);
  const runner = createSceneRunner(dependencies, stores);
  return {
    ...meta,
    ...createSceneEditor(dependencies, stores, meta),
    ...runner,
    ...createReportPresenter(runner),
  };
}
