import { LockState } from '@/domain/hap/enumValues';

import { buildLight, buildLock } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

const ACCESSORIES = [buildLight('A'), buildLight('B'), buildLock('Lock')];

let app, gateway;

const turnOnLights = (...ids) =>
  app.stores.control.writeCharacteristics(
    ids.map((id) => ({ characteristicId: `${id}.lightbulb.on`, value: true })),
  );
const unlockDoor = () =>
  app.stores.control.writeCharacteristics([
    { characteristicId: 'lock.lockMechanism.lockTargetState', value: LockState.unsecured },
  ]);
const getEntitlement = () => app.stores.entitlement.record.getValue();

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startAppStores(ACCESSORIES, { plan: null });
  gateway = app.fakes.homeGateway;
});

it('tells the user which accessory became the free one', async () => {
  await turnOnLights('a');
  expect(app.stores.notices.state.getState().notices).toEqual([
    { type: 'freeAccessoryChosen', accessoryId: 'a' },
  ]);
});

it('blocks a second accessory while the first write is in flight', async () => {
  const results = await Promise.all([turnOnLights('a'), turnOnLights('b')]);
  expect(results.map(({ status }) => status)).toEqual(['completed', 'blocked']);
});

it('writes nothing for an action on two accessories', async () => {
  await turnOnLights('a', 'b');
  expect(gateway.recordedWrites).toEqual([]);
});

it.each(['refuse', 'unreachable'])('gives the choice back on the fault "%s"', async (kind) => {
  gateway.setFault('a', { kind });
  await turnOnLights('a');
  expect(getEntitlement().freeAccessory).toBeNull();
});

it('keeps the choice after a timeout, since the write can still take effect', async () => {
  gateway.setFault('a', { kind: 'hang' });
  void turnOnLights('a');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getEntitlement().freeAccessory.id).toBe('a');
});

it('keeps the choice when a later write is refused', async () => {
  await turnOnLights('a');
  gateway.setFault('a', { kind: 'refuse' });
  await turnOnLights('a');
  expect(getEntitlement().freeAccessory.id).toBe('a');
});

it('keeps the choice across a relaunch with new ids', async () => {
  await turnOnLights('a');
  app.stop();
  const mapId = gateway.regenerateIds();
  const { stores } = await app.relaunch();
  expect(stores.entitlement.checkGate([mapId('a')])).toBe('allowed');
});

it('stays Pro when the store has an empty cache at launch', async () => {
  await app.stores.entitlement.purchase('lifetime');
  app.fakes.billing.isCacheEmpty = true;
  app = await app.relaunch();
  expect(getEntitlement().tier).toBe('pro');
});

it('keeps a stored choice that it could not read at launch', async () => {
  await turnOnLights('a');
  app.fakes.keyValueStorage.failReads();
  app = await app.relaunch();
  await turnOnLights('b');
  app.fakes.keyValueStorage.clearFailures();
  await app.stores.records.synchronizeRecords();
  expect(getEntitlement().freeAccessory.id).toBe('a');
});

it('keeps a purchase that overtakes the report of an earlier refund', async () => {
  const refund = { status: 'revoked', plan: 'lifetime' };
  const answer = new Promise((resolve) => setTimeout(resolve, 1_000, refund));
  jest.spyOn(app.fakes.billing, 'getEntitlement').mockReturnValueOnce(answer);
  app.fakes.appLifecycle.moveToForeground();
  await app.stores.entitlement.purchase('lifetime');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getEntitlement().tier).toBe('pro');
});

it('refuses to change the choice within 7 days', async () => {
  await turnOnLights('a');
  app.stores.entitlement.chooseFreeAccessory('b');
  expect(getEntitlement().freeAccessory.id).toBe('a');
});

it('shows the paywall instead of a confirmation for a blocked lock', async () => {
  await turnOnLights('a');
  void unlockDoor();
  expect(app.stores.control.state.getState().prompt).toEqual({ type: 'paywall' });
});

it('blocks a confirmed write if Pro ended while the confirmation was open', async () => {
  await turnOnLights('a');
  await app.stores.entitlement.purchase('lifetime');
  const result = unlockDoor();
  app.fakes.billing.refundPurchase();
  app.stores.control.answerPrompt(true);
  expect((await result).status).toBe('blocked');
});
