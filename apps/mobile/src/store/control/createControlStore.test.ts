import { DoorState, LockState, SecurityState } from '@/domain/hap/enumValues';

import {
  buildDoor,
  buildGarageDoor,
  buildLight,
  buildLock,
  buildSecuritySystem,
} from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

const POWER = 'lamp.lightbulb.on';
const BRIGHTNESS = 'lamp.lightbulb.brightness';
const HUE = 'lamp.lightbulb.hue';
const LOCK = 'lock.lockMechanism.lockTargetState';

let stores, gateway, lifecycle;

const writeValue = (characteristicId, value, options = {}) =>
  stores.control.writeCharacteristics([{ characteristicId, value }], options);
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getWrittenValues = () => gateway.recordedWrites.map(({ value }) => value);

beforeEach(async () => {
  jest.useFakeTimers();
  const app = await startAppStores([
    buildLight('Lamp', { brightness: 10, hue: 0 }),
    buildLight('Other'),
    buildLock('Lock'),
    buildGarageDoor('Garage'),
    buildDoor('Door'),
    buildSecuritySystem('Alarm'),
  ]);
  ({ stores } = app);
  ({ homeGateway: gateway, appLifecycle: lifecycle } = app.fakes);
  gateway.faults.latencyMs = 400;
});

describe('a write', () => {
  it('shows its value before the accessory answers', async () => {
    void writeValue(POWER, true);
    await advanceTime(0);
    expect(stores.values.live.getValue(POWER)).toBe(true);
  });

  it('reverts after 10 seconds with no answer', async () => {
    gateway.setFault('lamp', { kind: 'hang' });
    void writeValue(POWER, true);
    await advanceTime(9_999);
    expect(stores.values.live.getValue(POWER)).toBe(true);
    await advanceTime(1);
    expect(stores.values.live.getValue(POWER)).toBe(false);
  });

  it('shows its value when the accessory acknowledges it after the timeout', async () => {
    gateway.setFault('lamp', { kind: 'delay', delayMs: 12_000 });
    void writeValue(POWER, true);
    await advanceTime(13_000);
    expect(stores.values.live.getValue(POWER)).toBe(true);
  });

  it('shows the real value when its late acknowledgment follows a newer write', async () => {
    const acknowledgment = new Promise((resolve) => setTimeout(resolve, 12_000));
    jest.spyOn(gateway, 'writeCharacteristic').mockReturnValueOnce(acknowledgment);
    void writeValue(BRIGHTNESS, 50);
    await advanceTime(10_500);
    void writeValue(BRIGHTNESS, 80);
    await advanceTime(5_000);
    expect(stores.values.live.getValue(BRIGHTNESS)).toBe(80);
  });

  it('is read back when the accessory recovers without acknowledging it', async () => {
    const sendWrite = gateway.writeCharacteristic.bind(gateway);
    gateway.writeCharacteristic = (id, value) =>
      sendWrite(id, value).then(() => new Promise(() => undefined));
    void writeValue(POWER, true);
    await advanceTime(10_000);
    gateway.setValue(BRIGHTNESS, 60);
    await advanceTime(400);
    expect(stores.values.live.getValue(POWER)).toBe(true);
  });

  it('leaves no "No response" on an accessory that answers other requests', async () => {
    jest.spyOn(gateway, 'writeCharacteristic').mockReturnValueOnce(new Promise(() => undefined));
    void writeValue(POWER, true);
    await advanceTime(5_000);
    gateway.setValue(BRIGHTNESS, 60);
    await advanceTime(5_400);
    expect(stores.values.live.isResponding('lamp')).toBe(true);
  });

  it('is attempted on an accessory that is marked unreachable', async () => {
    gateway.setReachable('lamp', false);
    void writeValue(POWER, true);
    await advanceTime(400);
    expect(stores.values.live.isResponding('lamp')).toBe(true);
  });

  it('reports the reason of a refusal', async () => {
    gateway.setFault('lamp', { kind: 'refuse', reason: 'busy' });
    const result = writeValue(POWER, true);
    await advanceTime(400);
    expect((await result).outcomes).toEqual([
      { accessoryId: 'lamp', status: 'refused', reason: 'busy' },
    ]);
  });

  it('is not delayed by an accessory that does not answer', async () => {
    gateway.setFault('other', { kind: 'hang' });
    void stores.control.writeCharacteristics([
      { characteristicId: 'other.lightbulb.on', value: true },
      { characteristicId: POWER, value: true },
    ]);
    await advanceTime(400);
    expect(gateway.getValue(POWER)).toBe(true);
  });
});

describe('the queue of a service', () => {
  it('sends one write at a time', async () => {
    void writeValue(BRIGHTNESS, 50);
    void writeValue(HUE, 120);
    await advanceTime(399);
    expect(getWrittenValues()).toEqual([50]);
  });

  it('replaces a queued value with a newer one', async () => {
    [20, 30, 40].forEach((value) => void writeValue(BRIGHTNESS, value));
    await advanceTime(2_000);
    expect(getWrittenValues()).toEqual([20, 40]);
  });

  it('sends four values and the final one for a one-second drag', async () => {
    gateway.faults.latencyMs = 0;
    for (let value = 0; value < 50; value += 1) {
      void writeValue(BRIGHTNESS, value, { isIntermediate: true });
      await advanceTime(19);
    }
    await writeValue(BRIGHTNESS, 27);
    expect(getWrittenValues()).toEqual([0, 13, 26, 40, 27]);
  });

  it('discards queued values after a timeout', async () => {
    gateway.setFault('lamp', { kind: 'hang' });
    [20, 30].forEach((value) => void writeValue(BRIGHTNESS, value));
    await advanceTime(30_000);
    expect(getWrittenValues()).toEqual([20]);
  });

  it('discards queued values when the app moves to the background', async () => {
    [20, 30].forEach((value) => void writeValue(BRIGHTNESS, value));
    await advanceTime(0);
    lifecycle.moveToBackground();
    await advanceTime(30_000);
    expect(getWrittenValues()).toEqual([20]);
  });
});

it('publishes an acknowledgment that arrives in the background', async () => {
  [20, 30].forEach((value) => void writeValue(BRIGHTNESS, value));
  await advanceTime(0);
  lifecycle.moveToBackground();
  const publishedValues = [];
  stores.values.state.subscribe(() =>
    publishedValues.push(stores.values.live.getValue(BRIGHTNESS)),
  );
  await advanceTime(400);
  expect(publishedValues).toEqual([20]);
});

describe('confirmation', () => {
  it.each([
    ['unlocking', LOCK, LockState.unsecured],
    ['opening a garage', 'garage.garageDoorOpener.targetDoorState', DoorState.open],
    ['opening a door', 'door.door.targetPosition', 30],
    ['disarming', 'alarm.securitySystem.securitySystemTargetState', SecurityState.disarmed],
  ])('holds back %s', async (_name, characteristicId, value) => {
    void writeValue(characteristicId, value);
    await advanceTime(60_000);
    expect(gateway.recordedWrites).toEqual([]);
  });

  it('sends the write once the user confirms', async () => {
    void writeValue(LOCK, LockState.unsecured);
    stores.control.answerPrompt(true);
    await advanceTime(0);
    expect(getWrittenValues()).toEqual([LockState.unsecured]);
  });

  it('is not needed for locking', async () => {
    void writeValue(LOCK, LockState.secured);
    await advanceTime(0);
    expect(getWrittenValues()).toEqual([LockState.secured]);
  });

  it('is declined when the app moves to the background', async () => {
    const result = writeValue(LOCK, LockState.unsecured);
    lifecycle.moveToBackground();
    expect((await result).status).toBe('declined');
  });

  it('applies only to the latest request', async () => {
    void writeValue(LOCK, LockState.unsecured);
    void writeValue('door.door.targetPosition', 30);
    stores.control.answerPrompt(true);
    await advanceTime(0);
    expect(getWrittenValues()).toEqual([30]);
  });
});
