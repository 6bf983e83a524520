import { buildLight } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

const LIGHTS = Array.from({ length: 40 }, (_, index) => buildLight(`Lamp ${index}`));

const getReadIds = ({ homeGateway }) =>
  homeGateway.recordedCalls
    .filter(({ method }) => method === 'readCharacteristic')
    .map(({ args }) => args[0]);

beforeEach(() => {
  jest.useFakeTimers();
});

it('reads at most eight accessories at a time', async () => {
  const { fakes } = await startAppStores(LIGHTS, { latencyMs: 100 });
  expect(getReadIds(fakes)).toHaveLength(8);
});

it('reads a visible accessory ahead of the rest of the queue', async () => {
  const { stores, fakes } = await startAppStores(LIGHTS, { latencyMs: 100 });
  stores.reader.prioritizeAccessory('lamp-39');
  await jest.advanceTimersByTimeAsync(100);
  expect(getReadIds(fakes)[8]).toBe('lamp-39.lightbulb.on');
});

it('marks an accessory whose read times out as not responding', async () => {
  const { stores, fakes } = await startAppStores([buildLight('Lamp')]);
  fakes.homeGateway.setFault('lamp', { kind: 'hang' });
  stores.reader.queueRefresh(['lamp']);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(stores.values.live.isResponding('lamp')).toBe(false);
});

it('subscribes to an accessory that is added elsewhere', async () => {
  const { stores, fakes } = await startAppStores([]);
  fakes.homeGateway.addAccessory('home', buildLight('Lamp'));
  await jest.advanceTimersByTimeAsync(0);
  fakes.homeGateway.setValue('lamp.lightbulb.on', true);
  expect(stores.values.live.getValue('lamp.lightbulb.on')).toBe(true);
});

it('subscribes to an accessory that missed its refresh once it answers a write', async () => {
  const app = await startAppStores([buildLight('Lamp', { brightness: 10 })]);
  const { homeGateway } = app.fakes;
  homeGateway.disableNotifications();
  homeGateway.setFault('lamp', { kind: 'hang' });
  const { stores } = await app.relaunch();
  await jest.advanceTimersByTimeAsync(10_000);
  homeGateway.setFault('lamp', null);
  await stores.control.writeCharacteristics([
    { characteristicId: 'lamp.lightbulb.on', value: true },
  ]);
  await jest.advanceTimersByTimeAsync(0);
  homeGateway.setValue('lamp.lightbulb.brightness', 60);
  expect(stores.values.live.getValue('lamp.lightbulb.brightness')).toBe(60);
});
