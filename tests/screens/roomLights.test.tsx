import { act, fireEvent, screen } from '@testing-library/react-native';

import { ServiceType } from '@/domain/hap/serviceTypes';
import type { Accessory } from '@/domain/home/types';

import {
  buildAccessory,
  buildHome,
  buildLight,
  buildOutlet,
  defineService,
} from '../../dev/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

function renderRoom(accessories: Accessory[], options: RenderAppOptions = {}) {
  return renderApp({
    homes: [buildHome({ rooms: { Lounge: accessories } })],
    url: '/rooms/lounge',
    ...options,
  });
}

function buildLitDimmers(count: number): Accessory[] {
  return Array.from({ length: count }, (_, index) =>
    buildLight(`Light ${index}`, { on: true, brightness: 90 }),
  );
}

async function fireSliderEvent(
  setting: 'brightness' | 'colorTemperature',
  eventName: 'valueChange' | 'slidingComplete',
  value: number,
): Promise<void> {
  fireEvent(
    screen.getByTestId(`room-${setting}`, { includeHiddenElements: true }),
    eventName,
    value,
  );
  await advanceTime();
}

describe('"All lights off"', () => {
  test('writes to everything that is shown as a light, and to nothing else', async () => {
    const { fakes } = await renderRoom([
      buildAccessory('Lamp', [
        defineService('outlet', { on: true }, { associatedType: ServiceType.lightbulb }),
      ]),
      buildOutlet('Fridge', { on: true }),
      buildAccessory('Fan', [
        defineService('fanV2', { active: 1 }),
        defineService('lightbulb', { on: true }),
      ]),
    ]);

    await pressByRole('button', 'All lights off');

    expect(fakes.homeGateway.recordedWrites).toEqual([
      { characteristicId: 'lamp.outlet.on', value: false },
      { characteristicId: 'fan.lightbulb.on', value: false },
    ]);
  });

  test('can be undone', async () => {
    await renderRoom(buildLitDimmers(2));
    await pressByRole('button', 'All lights off');

    await pressByRole('button', 'Undo');

    expect(screen.getByText('2 of 2 lights on')).toBeOnTheScreen();
  });

  test('lists a light that does not answer within 10 s', async () => {
    const { fakes } = await renderRoom(buildLitDimmers(2));
    fakes.homeGateway.setFault('light-1', { kind: 'hang' });

    await pressByRole('button', 'All lights off');
    await advanceTime(10_000);

    expect(screen.getByText('1 light was not changed')).toBeOnTheScreen();
  });

  test('retries only the lights that failed', async () => {
    const { fakes } = await renderRoom(buildLitDimmers(2));
    await act(async () => fakes.homeGateway.setFault('light-1', { kind: 'unreachable' }));
    await pressByRole('button', 'All lights off');
    await act(async () => fakes.homeGateway.setFault('light-1', null));
    const writeCount = fakes.homeGateway.recordedWrites.length;

    await pressByRole('button', 'Try again');

    expect(fakes.homeGateway.recordedWrites.slice(writeCount)).toEqual([
      { characteristicId: 'light-1.lightbulb.on', value: false },
    ]);
  });

  test('is absent from a room with no light', async () => {
    await renderRoom([buildOutlet('Fridge')]);

    expect(screen.queryByRole('button', { name: 'All lights off' })).toBeNull();
  });
});

describe('shared brightness', () => {
  test('a drag sends each light a few writes and ends on the released value', async () => {
    const { fakes } = await renderRoom(buildLitDimmers(12));
    fakes.homeGateway.faults.latencyMs = 400;

    for (let value = 86; value >= 27; value -= 1) {
      await fireSliderEvent('brightness', 'valueChange', value);
      await advanceTime(1000 / 60);
    }
    await fireSliderEvent('brightness', 'slidingComplete', 27);
    await advanceTime(1000);

    const sentValues = fakes.homeGateway.recordedWrites
      .filter(({ characteristicId }) => characteristicId === 'light-11.lightbulb.brightness')
      .map(({ value }) => value);
    expect(sentValues.length).toBeLessThanOrEqual(5);
    expect(sentValues.at(-1)).toBe(27);
  });

  test('switches the lights on when all of them are off', async () => {
    await renderRoom([
      buildLight('Lamp', { brightness: 9 }),
      buildLight('Spot', { brightness: 9 }),
    ]);

    await fireSliderEvent('brightness', 'slidingComplete', 40);

    expect(screen.getByText('2 of 2 lights on')).toBeOnTheScreen();
  });

  test('does not switch a light on while another is on', async () => {
    await renderRoom([...buildLitDimmers(1), buildLight('Spot', { brightness: 9 })]);

    await fireSliderEvent('brightness', 'slidingComplete', 40);

    expect(screen.getByText('1 of 2 lights on')).toBeOnTheScreen();
  });

  test('a screen reader adjusts it by a tenth', async () => {
    const { fakes } = await renderRoom(buildLitDimmers(1));

    fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();

    expect(fakes.homeGateway.getValue('light-0.lightbulb.brightness')).toBe(80);
  });

  test('the free tier opens the paywall only when the drag ends', async () => {
    const { getPathname } = await renderRoom(buildLitDimmers(2), { plan: null });

    await fireSliderEvent('brightness', 'valueChange', 50);
    expect(getPathname()).toBe('/rooms/lounge');
    await fireSliderEvent('brightness', 'slidingComplete', 50);

    expect(getPathname()).toBe('/paywall');
  });
});

describe('shared colour temperature', () => {
  async function setRoomTo2200Kelvin() {
    const app = await renderRoom([
      buildLight('Narrow', { colorTemperature: { value: 300, min: 153, max: 370 } }),
      buildLight('Wide', { colorTemperature: { value: 300, min: 140, max: 500 } }),
      buildLight('Dimmer', { brightness: 50 }),
    ]);
    await fireSliderEvent('colorTemperature', 'slidingComplete', 2200);
    return app;
  }

  test('is clamped to the range of each light', async () => {
    const { fakes } = await setRoomTo2200Kelvin();

    expect(fakes.homeGateway.recordedWrites.map(({ value }) => value)).toEqual([370, 455]);
  });

  test('lists a plain dimmer as skipped', async () => {
    await setRoomTo2200Kelvin();

    expect(screen.getByText(/^Skipped/)).toBeOnTheScreen();
  });

  test('keeps the thumb on the chosen value although a light clamped it', async () => {
    await setRoomTo2200Kelvin();
    await advanceTime(5000);

    expect(screen.getByRole('adjustable', { name: 'Colour temperature' })).toHaveAccessibilityValue(
      { text: '2200 K' },
    );
  });
});
