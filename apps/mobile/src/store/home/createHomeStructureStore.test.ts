import { createFakeStoreDependencies } from '../../../../../dev/fakes/createFakeStoreDependencies';
import { startAppStores, startStoresOn } from '../../../../../tests/support/startAppStores';

const getStatus = ({ stores }) => stores.home.state.getState().status;

function startWithHangingLoad() {
  const fakes = createFakeStoreDependencies();
  fakes.homeGateway.failCall('getHomes', { reason: 'hang' });
  return startStoresOn(fakes);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('does not show the system prompt at launch', async () => {
  expect(getStatus(await startAppStores([], { authorization: 'notRequested' }))).toBe(
    'notRequested',
  );
});

it('stays loading until the platform lists the homes', async () => {
  expect(getStatus(await startWithHangingLoad())).toBe('loading');
});

it('fails when the platform does not list the homes within 20 seconds', async () => {
  const app = await startWithHangingLoad();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getStatus(app)).toBe('failed');
});

it('keeps the loaded homes when a reload fails', async () => {
  const app = await startAppStores([]);
  app.fakes.homeGateway.failCall('getHomes');
  await app.stores.home.reloadHomes();
  expect(getStatus(app)).toBe('ready');
});

it('checks the authorization again on a return to the foreground', async () => {
  const app = await startAppStores([], { authorization: 'denied' });
  app.fakes.appLifecycle.moveToBackground();
  app.fakes.homeGateway.authorization = 'granted';
  app.fakes.appLifecycle.moveToForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatus(app)).toBe('ready');
});
