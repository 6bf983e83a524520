import type { CompanionSnapshot } from '@/domain/companion/types';
import { createReference } from '@/domain/reference/references';

import { buildHome, buildLight, buildScene } from '../../../../../dev/builders';
import {
  createFakeStoreDependencies,
  type FakeOptions,
} from '../../../../../dev/fakes/createFakeStoreDependencies';
import { startStoresOn } from '../../../../../tests/support/startAppStores';
import { PUBLISH_DELAY_MS } from './createCompanionStore';

const LAMP_POWER = 'lamp.lightbulb.on';
const HOUR_MS = 3_600_000;

const waitForPublish = () => jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);

/** Pins "Lamp", which is off, and waits for the first snapshot. */
async function startWithFavorite(options: FakeOptions = {}) {
  const home = buildHome({
    rooms: { Hall: [buildLight('Lamp', { on: false, brightness: 50 }), buildLight('Other')] },
    scenes: [buildScene('Night', { [LAMP_POWER]: false }), buildScene('Empty', {})],
  });
  const running = await startStoresOn(createFakeStoreDependencies({ homes: [home], ...options }));
  await running.stores.favorites.pinService('lamp.lightbulb');
  await waitForPublish();
  const { publishedSnapshots } = running.fakes.companionPublisher;
  const getLatest = () => JSON.parse(publishedSnapshots.at(-1) ?? '') as CompanionSnapshot;
  return { ...running, publishedSnapshots, getLatest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('what the companion store publishes', () => {
  it('includes the favorites with their state and its time', async () => {
    const launchedAt = Date.now();

    const { getLatest } = await startWithFavorite();

    expect(getLatest().favorites).toMatchObject([
      { name: 'Lamp', state: { status: 'off' }, observedAt: launchedAt },
    ]);
  });

  it('includes only the scenes that the app lists', async () => {
    const { getLatest } = await startWithFavorite();

    expect(getLatest().scenes.map(({ reference }) => reference.name)).toEqual(['Night']);
  });

  it('holds nothing about the home once access is denied', async () => {
    const { fakes, getLatest } = await startWithFavorite();

    fakes.homeGateway.setAuthorization('denied');
    await waitForPublish();

    expect(getLatest()).toMatchObject({ isHomeAccessGranted: false, favorites: [], scenes: [] });
  });

  it('holds no setup code', async () => {
    const { fakes, stores, publishedSnapshots } = await startWithFavorite();
    const { result } = await stores.vault.addCode({
      label: 'Lamp',
      standard: 'homekit',
      manualCode: '03145154',
      qrPayload: null,
      accessory: createReference(stores.home.getIndex(), 'accessory', 'lamp'),
    });

    fakes.appLifecycle.moveToBackground();

    expect(result).toBe('saved');
    expect(publishedSnapshots.join()).not.toMatch(/031-?45-?154/);
  });

  it('holds the confirmed value while a write is pending', async () => {
    const { fakes, stores, getLatest } = await startWithFavorite();
    fakes.homeGateway.setFault('lamp', { kind: 'hang' });

    void stores.control.writeCharacteristics([{ characteristicId: LAMP_POWER, value: true }]);
    await waitForPublish();

    expect(getLatest().favorites[0]?.state.status).toBe('off');
  });

  it('gives no time for a cached state', async () => {
    const { fakes, relaunch, getLatest } = await startWithFavorite();
    fakes.homeGateway.setFault('lamp', { kind: 'hang' });

    await relaunch();
    await waitForPublish();

    expect(getLatest().favorites[0]?.observedAt).toBeNull();
  });

  it('does not advance the time of an accessory that has stopped responding', async () => {
    const lastObservedAt = Date.now();
    const { fakes, getLatest } = await startWithFavorite();

    fakes.homeGateway.setReachable('lamp', false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    fakes.appLifecycle.moveToBackground();

    expect(getLatest().favorites).toMatchObject([
      { isResponding: false, observedAt: lastObservedAt },
    ]);
  });

  it('does not mark an accessory as unresponsive for a failure in the background', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    fakes.appLifecycle.moveToBackground();

    fakes.homeGateway.setReachable('lamp', false);
    await waitForPublish();

    expect(getLatest().favorites[0]?.isResponding).toBe(true);
  });

  it('marks an accessory as responding again when it recovers in the background', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    fakes.homeGateway.setReachable('lamp', false);
    fakes.appLifecycle.moveToBackground();

    fakes.homeGateway.setReachable('lamp', true);
    await waitForPublish();

    expect(getLatest().favorites[0]?.isResponding).toBe(true);
  });

  it('does not advance the time when the app wakes in the background', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    fakes.appLifecycle.moveToBackground();
    fakes.homeGateway.setValue(LAMP_POWER, true);
    const reportedAt = Date.now();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    fakes.homeGateway.updateAccessory('lamp', { name: 'Lantern' });
    await waitForPublish();

    expect(getLatest().favorites).toMatchObject([{ name: 'Lantern', observedAt: reportedAt }]);
  });

  it('does not advance the time across a period in the background', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    fakes.appLifecycle.moveToBackground();
    const backgroundedAt = Date.now();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    fakes.homeGateway.setFault('lamp', { kind: 'hang' });

    fakes.appLifecycle.moveToForeground();
    fakes.appLifecycle.moveToBackground();

    expect(getLatest().favorites[0]?.observedAt).toBe(backgroundedAt);
  });
});

describe('when the companion store publishes', () => {
  it('publishes a burst of changes once', async () => {
    const { fakes, publishedSnapshots } = await startWithFavorite();

    for (const isOn of [true, false, true]) fakes.homeGateway.setValue(LAMP_POWER, isOn);
    await waitForPublish();

    expect(publishedSnapshots).toHaveLength(2);
  });

  it('publishes during a stream of events that never pauses', async () => {
    const { fakes, getLatest } = await startWithFavorite();

    fakes.homeGateway.setValue(LAMP_POWER, true);
    for (const isOn of [true, false, true]) {
      fakes.homeGateway.setValue('other.lightbulb.on', isOn);
      await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS / 2);
    }

    expect(getLatest().favorites[0]?.state.status).toBe('on');
  });

  it('does not publish for a change that the snapshot does not show', async () => {
    const { fakes, publishedSnapshots } = await startWithFavorite();

    fakes.homeGateway.setValue('other.lightbulb.on', true);
    await waitForPublish();

    expect(publishedSnapshots).toHaveLength(1);
  });

  it('publishes a rename', async () => {
    const { fakes, getLatest } = await startWithFavorite();

    fakes.homeGateway.updateAccessory('lamp', { name: 'Lantern' });
    await waitForPublish();

    expect(getLatest().favorites[0]?.name).toBe('Lantern');
  });

  it('publishes the new decisions after a purchase', async () => {
    const { stores, getLatest } = await startWithFavorite({ plan: null });

    await stores.entitlement.purchase('lifetime');
    await waitForPublish();

    expect(getLatest().favorites[0]?.gate.isControlAllowed).toBe(true);
  });

  it('publishes at once, with the current time, on backgrounding', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    fakes.appLifecycle.moveToBackground();

    expect(getLatest().favorites[0]?.observedAt).toBe(Date.now());
  });

  it('keeps the last snapshot while the home list is empty', async () => {
    const { fakes, publishedSnapshots } = await startWithFavorite();

    fakes.homeGateway.setHomeListEmpty(true);
    await waitForPublish();

    expect(publishedSnapshots).toHaveLength(1);
  });

  it('keeps the last snapshot while stored data cannot be read', async () => {
    const { fakes, relaunch, publishedSnapshots } = await startWithFavorite();
    fakes.keyValueStorage.failReads();

    await relaunch();
    await waitForPublish();

    expect(publishedSnapshots).toHaveLength(1);
  });

  it('repeats a failed publish at the next change', async () => {
    const { fakes, getLatest } = await startWithFavorite();
    fakes.companionPublisher.isFailing = true;
    fakes.homeGateway.setValue(LAMP_POWER, true);
    await waitForPublish();
    fakes.companionPublisher.isFailing = false;

    fakes.homeGateway.setValue('other.lightbulb.on', true);
    await waitForPublish();

    expect(getLatest().favorites[0]?.state.status).toBe('on');
  });

  it('publishes nothing after it is stopped', async () => {
    const { fakes, stop, publishedSnapshots } = await startWithFavorite();
    fakes.homeGateway.setValue(LAMP_POWER, true);

    stop();
    await waitForPublish();

    expect(publishedSnapshots).toHaveLength(1);
  });
});
