import { LockState } from '@/domain/hap/enumValues';

import { buildBlind, buildLight, buildLock } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

const BRIGHTNESS = 'lamp.lightbulb.brightness';
const POSITION = 'blind.windowCovering.currentPosition';
const TARGET_POSITION = 'blind.windowCovering.targetPosition';

let app, gateway, live;

const writeValue = (characteristicId, value) =>
  app.stores.control.writeCharacteristics([{ characteristicId, value }]);
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startAppStores([
    buildLight('Lamp', { on: true, brightness: 10 }),
    buildBlind('Blind', { currentPosition: 50, targetPosition: 50 }),
    buildLock('Lock', { lockCurrentState: LockState.unsecured }),
  ]);
  gateway = app.fakes.homeGateway;
  live = app.stores.values.live;
});

describe('an acknowledged value', () => {
  it('hides the reports of a fading bulb', async () => {
    await writeValue(BRIGHTNESS, 70);
    gateway.setValue(BRIGHTNESS, 35);
    expect(live.getValue(BRIGHTNESS)).toBe(70);
  });

  it('gives way to an outside change after a matching report', async () => {
    await writeValue(BRIGHTNESS, 70);
    [70, 15].forEach((value) => gateway.setValue(BRIGHTNESS, value));
    expect(live.getValue(BRIGHTNESS)).toBe(15);
  });

  it('gives way to the last report after the settling period', async () => {
    await writeValue(BRIGHTNESS, 70);
    gateway.setValue(BRIGHTNESS, 35);
    await advanceTime(3_000);
    expect(live.getValue(BRIGHTNESS)).toBe(35);
  });

  it('stays when the accessory sends no report', async () => {
    await writeValue(BRIGHTNESS, 70);
    await advanceTime(3_000);
    expect(live.getValue(BRIGHTNESS)).toBe(70);
  });
});

describe('travel', () => {
  it('shows a blind that reports nothing for 25 seconds as opening', async () => {
    await writeValue(TARGET_POSITION, 90);
    gateway.stopTravel();
    await advanceTime(25_000);
    expect(app.getState('blind.windowCovering').status).toBe('opening');
  });

  it('shows a slow blind as opening between two reports of its progress', async () => {
    await writeValue(TARGET_POSITION, 90);
    gateway.stopTravel();
    gateway.setValue(POSITION, 60);
    await advanceTime(7_000);
    expect(app.getState('blind.windowCovering').status).toBe('opening');
  });

  it.each([2, 20])('settles on %i percent when a closing blind stops there', async (position) => {
    await writeValue(TARGET_POSITION, 0);
    gateway.stopTravel();
    gateway.setValue(POSITION, position);
    await advanceTime(10_000);
    expect(app.getState('blind.windowCovering')).toMatchObject({ status: 'open', level: position });
  });

  it('shows a blind that another app sent down as closing', () => {
    gateway.setValue(TARGET_POSITION, 0);
    expect(app.getState('blind.windowCovering').status).toBe('closing');
  });

  it('ends when a lock jams', async () => {
    gateway.setFault('lock', { kind: 'jam' });
    await writeValue('lock.lockMechanism.lockTargetState', LockState.secured);
    await advanceTime(1_000);
    expect(app.getState('lock.lockMechanism').status).toBe('jammed');
  });
});

describe('reachability', () => {
  it('recovers on any value from the accessory', () => {
    gateway.setReachable('lamp', false);
    gateway.setValue(BRIGHTNESS, 10);
    expect(live.isResponding('lamp')).toBe(true);
  });

  it('recovers on a return to the foreground', async () => {
    gateway.setReachable('lamp', false);
    app.fakes.appLifecycle.moveToBackground();
    app.fakes.appLifecycle.moveToForeground();
    await advanceTime(0);
    expect(live.isResponding('lamp')).toBe(true);
  });
});

it('publishes nothing for a repeated value', () => {
  const { revision } = app.stores.values.state.getState();
  gateway.setValue(BRIGHTNESS, 10);
  expect(app.stores.values.state.getState().revision).toBe(revision);
});
