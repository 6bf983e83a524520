import { HomeError } from '@/domain/home/HomeError';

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

it('reads again when an overtaken read disagrees with an acknowledged write', async () => {
  const { stores, fakes } = await startAppStores([buildLight('Lamp', { brightness: 10 })]);
  const characteristicId = 'lamp.lightbulb.brightness';
  fakes.homeGateway.disableNotifications();
  fakes.homeGateway.faults.latencyMs = 100;
  void stores.control.writeCharacteristics([{ characteristicId, value: 50 }]);
  await jest.advanceTimersByTimeAsync(50);
  void stores.reader.readCharacteristic(characteristicId);
  await jest.advanceTimersByTimeAsync(60);
  fakes.homeGateway.setValue(characteristicId, 80);
  await jest.advanceTimersByTimeAsync(3_000);
  expect(stores.values.live.getValue(characteristicId)).toBe(80);
});

describe('with one characteristic that cannot be reached', () => {
  async function startWithFailingBrightness() {
    const app = await startAppStores([buildLight('Lamp', { brightness: 10 })]);
    const { homeGateway } = app.fakes;
    const readCharacteristic = homeGateway.readCharacteristic.bind(homeGateway);
    homeGateway.faults.latencyMs = 100;
    homeGateway.readCharacteristic = (id) =>
      id.endsWith('brightness')
        ? Promise.reject(new HomeError('unreachable', `Injected read failure for "${id}".`))
        : readCharacteristic(id);
    return app;
  }

  it('does not mark the accessory as not responding', async () => {
    const { stores } = await startWithFailingBrightness();
    stores.reader.queueRefresh(['lamp']);
    await jest.advanceTimersByTimeAsync(50);
    expect(stores.values.live.isResponding('lamp')).toBe(true);
  });

  it('stops reading after two overlapping refreshes', async () => {
    const { stores, fakes } = await startWithFailingBrightness();
    for (let count = 0; count < 2; count += 1) {
      stores.reader.queueRefresh(['lamp']);
      await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(1_000);
    const readCount = getReadIds(fakes).length;
    await jest.advanceTimersByTimeAsync(1_000);
    expect(getReadIds(fakes)).toHaveLength(readCount);
  });
});

describe('when an accessory answers a write while an earlier refresh hangs', () => {
  let stores, gateway;

  beforeEach(async () => {
    const app = await startAppStores([buildLight('Lamp', { brightness: 10 })]);
    ({ stores } = app);
    gateway = app.fakes.homeGateway;
    gateway.disableNotifications();
    gateway.setFault('lamp', { kind: 'hang' });
    stores.reader.queueRefresh(['lamp']);
    await jest.advanceTimersByTimeAsync(5_000);
    gateway.setFault('lamp', null);
    const write = { characteristicId: 'lamp.lightbulb.on', value: true };
    await stores.control.writeCharacteristics([write]);
    await jest.advanceTimersByTimeAsync(5_000);
  });

  it('stays responding after the refresh times out', () => {
    expect(stores.values.live.isResponding('lamp')).toBe(true);
  });

  it('subscribes to it again', () => {
    gateway.setValue('lamp.lightbulb.brightness', 60);
    expect(stores.values.live.getValue('lamp.lightbulb.brightness')).toBe(60);
  });
});
