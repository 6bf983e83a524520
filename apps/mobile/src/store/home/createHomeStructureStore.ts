import { createStore, type StoreApi } from 'zustand';

import { createHomeIndex, type HomeIndex } from '@/domain/home/HomeIndex';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { HomeAuthorization } from '@/platform/homeGateway/HomeGateway';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import { withTimeout } from '@/store/async/withTimeout';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';

const LOAD_TIMEOUT_MS = 20_000;

export interface HomeStructureState {
  /**
   * `starting` lasts until the stored records and the authorization are known.
   * `ready` with no homes in `index` means that the user has no home.
   */
  status: 'starting' | 'notRequested' | 'denied' | 'loading' | 'failed' | 'ready';
  index: HomeIndex;
}

export interface HomeStructureStore {
  state: StoreApi<HomeStructureState>;
  getIndex: () => HomeIndex;
  subscribeToIndex: (listener: (index: HomeIndex, previousIndex: HomeIndex) => void) => Unsubscribe;
  /** Shows the system prompt, then loads the homes. */
  requestAccess: () => Promise<void>;
  /** Checks the authorization and loads the homes. Call it after each edit. Never rejects. */
  reloadHomes: () => Promise<void>;
  start: () => Unsubscribe;
}

export function createHomeStructureStore(
  { homeGateway, appLifecycle }: StoreDependencies,
  records: RecordRegistry,
): HomeStructureStore {
  const state = createStore<HomeStructureState>(() => ({
    status: 'starting',
    index: createHomeIndex([]),
  }));
  let requestCount = 0;
  let appliedRequestNumber = 0;

  /** Drops the result of a request that a later request has overtaken. */
  function applyResult(requestNumber: number, result: HomeStructureState): void {
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    state.setState(result);
  }

  function setStatusUnlessReady(status: 'loading' | 'failed'): void {
    if (state.getState().status !== 'ready') state.setState({ status });
  }

  async function loadHomes(authorizationRequest: Promise<HomeAuthorization>): Promise<void> {
    const authorization = await authorizationRequest;
    const requestNumber = ++requestCount;
    if (authorization !== 'granted') {
      applyResult(requestNumber, { status: authorization, index: createHomeIndex([]) });
      return;
    }
    setStatusUnlessReady('loading');
    const homesRequest = homeGateway.getHomes().then((homes) => {
      applyResult(requestNumber, { status: 'ready', index: createHomeIndex(homes) });
    });
    await withTimeout(homesRequest, LOAD_TIMEOUT_MS);
  }

  const reportFailure = (): void => setStatusUnlessReady('failed');
  const reloadHomes = (): Promise<void> =>
    loadHomes(withTimeout(homeGateway.getAuthorization(), LOAD_TIMEOUT_MS)).catch(reportFailure);

  return {
    state,
    getIndex: () => state.getState().index,
    subscribeToIndex: (listener) =>
      state.subscribe(({ index }, previous) => {
        if (index !== previous.index) listener(index, previous.index);
      }),
    requestAccess: () => loadHomes(homeGateway.requestAuthorization()).catch(reportFailure),
    reloadHomes,
    start() {
      const launch = records.synchronizeRecords().then(reloadHomes);
      const reloadAfterRecords = (): void => {
        void (state.getState().status === 'starting' ? launch.then(reloadHomes) : reloadHomes());
      };
      return combineSubscriptions(
        homeGateway.subscribe(({ type }) => {
          if (type === 'structureChanged' || type === 'authorizationChanged') reloadAfterRecords();
        }),
        appLifecycle.subscribe((event) => {
          if (event === 'foregrounded') reloadAfterRecords();
        }),
      );
    },
  };
}
