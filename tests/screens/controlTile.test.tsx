import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LockState } from '@/domain/hap/enumValues';

import {
  buildAccessory,
  buildBlind,
  buildGarageDoor,
  buildLight,
  buildLock,
  buildThermostat,
  defineService,
} from '../../dev/builders';
import { listWrites, renderTiles, reportValue } from '../support/renderAccessories';
import { advanceTime } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const LOCK_STATE_ID = 'door.lockMechanism.lockCurrentState';

function getTile() {
  return screen.getByTestId(/^tile-/);
}

async function pressTile(): Promise<void> {
  fireEvent.press(getTile());
  await advanceTime();
}

describe('a tile', () => {
  it('writes only to its own service', async () => {
    const { fakes } = await renderTiles(
      buildAccessory('Gang', [
        defineService('switch'),
        defineService('switch'),
        defineService('switch'),
      ]),
    );

    await pressByRole('button', /^Gang 3,/);

    expect(fakes.homeGateway.recordedWrites).toEqual([
      { characteristicId: 'gang.switch3.on', value: true },
    ]);
  });

  it('announces the new state once the accessory accepts it', async () => {
    await renderTiles(buildLight('Lamp', { brightness: 70 }));

    await pressTile();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Lamp, 70%');
  });

  it('does not toggle when a drag ends over it', async () => {
    const { fakes } = await renderTiles(buildLight('Lamp'));

    fireEvent(getTile(), 'pressIn', { nativeEvent: { pageX: 30, pageY: 200 } });
    fireEvent.press(getTile(), { nativeEvent: { pageX: 120, pageY: 200 } });
    await advanceTime();

    expect(listWrites(fakes)).toEqual([]);
  });

  it('opens the detail on a long press', async () => {
    const { getPathname } = await renderTiles(buildLight('Lamp'));

    fireEvent(getTile(), 'longPress');
    await advanceTime();

    expect(getPathname()).toBe('/accessory/lamp.lightbulb');
  });

  it('opens the detail from its "more" target', async () => {
    const { getPathname } = await renderTiles(buildLight('Lamp'));

    await pressByRole('button', 'Details for Lamp');

    expect(getPathname()).toBe('/accessory/lamp.lightbulb');
  });

  it('opens the detail on a tap when the control has no toggle', async () => {
    const { getPathname } = await renderTiles(buildThermostat('Heating'));

    await pressTile();

    expect(getPathname()).toBe('/accessory/heating.thermostat');
  });

  it.each([null, NaN])('shows the value %s as unknown', async (value) => {
    await renderTiles(buildBlind('Blind', { currentPosition: { value, max: Infinity, step: 0 } }));

    expect(getTile()).toHaveAccessibleName('Blind, Hallway, Unknown');
  });

  it('reverts and gives the reason when the accessory refuses', async () => {
    const { fakes } = await renderTiles(buildLight('Lamp'));
    fakes.homeGateway.setFault('lamp', { kind: 'refuse', reason: 'busy' });

    await pressTile();

    expect(screen.getByText('Lamp refused the change: it is busy.')).toBeOnTheScreen();
    expect(getTile()).toHaveAccessibleName('Lamp, Hallway, Off');
  });
});

describe('a tile that shows "No response"', () => {
  async function renderUnreachableLamp() {
    const app = await renderTiles(buildLight('Lamp'));
    await act(async () => app.fakes.homeGateway.setReachable('lamp', false));
    expect(getTile()).toHaveAccessibleName(/No response/);
    return app;
  }

  it('recovers when the accessory sends a value', async () => {
    const { fakes } = await renderUnreachableLamp();

    await reportValue(fakes, 'lamp.lightbulb.on', true);

    expect(getTile()).toHaveAccessibleName('Lamp, Hallway, On');
  });

  it('recovers when the app returns to the foreground', async () => {
    const { fakes } = await renderUnreachableLamp();

    await act(async () => fakes.appLifecycle.moveToBackground());
    await act(async () => fakes.appLifecycle.moveToForeground());
    await advanceTime();

    expect(getTile()).toHaveAccessibleName('Lamp, Hallway, Off');
  });

  it('still takes a tap', async () => {
    await renderUnreachableLamp();

    await pressTile();

    expect(getTile()).toHaveAccessibleName('Lamp, Hallway, On');
  });

  it('shows a value that arrives after the timeout', async () => {
    const { fakes } = await renderTiles(buildLight('Lamp'));
    fakes.homeGateway.setFault('lamp', { kind: 'hang' });
    await pressTile();
    await advanceTime(12_000);
    expect(getTile()).toHaveAccessibleName(/No response/);

    await reportValue(fakes, 'lamp.lightbulb.on', true);

    expect(getTile()).toHaveAccessibleName('Lamp, Hallway, On');
  });
});

describe.each([
  { accessory: buildLock('Door'), verb: 'Unlock', expectedWrite: ['lockTargetState', 0] },
  { accessory: buildGarageDoor('Door'), verb: 'Open', expectedWrite: ['targetDoorState', 0] },
])('a tap that would $verb', ({ accessory, verb, expectedWrite }) => {
  it('asks before it writes', async () => {
    const { fakes } = await renderTiles(accessory);

    await pressTile();

    expect(screen.getByRole('heading', { name: `${verb} Door?` })).toBeOnTheScreen();
    expect(listWrites(fakes)).toEqual([]);
  });

  it('writes nothing when the user cancels', async () => {
    const { fakes } = await renderTiles(accessory);
    await pressTile();

    await pressByRole('button', 'Cancel');

    expect(listWrites(fakes)).toEqual([]);
  });

  it('writes once, and never again after a timeout', async () => {
    const { fakes } = await renderTiles(accessory);
    fakes.homeGateway.setFault('door', { kind: 'hang' });
    await pressTile();

    await pressByRole('button', verb);
    await advanceTime(10_000);
    await act(async () => fakes.homeGateway.setFault('door', null));
    await advanceTime(20_000);

    expect(listWrites(fakes)).toEqual([expectedWrite]);
  });
});

describe('a lock tile', () => {
  const unlockedValues = {
    lockCurrentState: LockState.unsecured,
    lockTargetState: LockState.unsecured,
  };

  it('locks with one tap', async () => {
    await renderTiles(buildLock('Door', unlockedValues));

    await pressTile();

    expect(getTile()).toHaveAccessibleName('Door, Hallway, Locking…');
  });

  it('shows "Unlocked" when the lock is turned by hand', async () => {
    const { fakes } = await renderTiles(buildLock('Door'));

    await reportValue(fakes, LOCK_STATE_ID, LockState.unsecured);

    expect(getTile()).toHaveAccessibleName('Door, Hallway, Unlocked');
  });

  it('shows "Jammed" and then "Unknown" after a failed attempt to lock', async () => {
    const { fakes } = await renderTiles(buildLock('Door', unlockedValues));
    fakes.homeGateway.setFault('door', { kind: 'jam' });

    await pressTile();
    await advanceTime(1_000);
    expect(getTile()).toHaveAccessibleName('Door, Hallway, Jammed');

    await reportValue(fakes, LOCK_STATE_ID, LockState.unknown);
    expect(getTile()).toHaveAccessibleName('Door, Hallway, Unknown');
  });
});
