import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBlind,
  buildDoor,
  buildFan,
  buildHumidifier,
  buildLight,
  buildSecuritySystem,
  buildValve,
} from '../../dev/builders';
import { listWrites, renderDetail, reportValue } from '../support/renderAccessories';
import { advanceTime } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

async function moveSlider(
  role: string,
  eventName: 'slidingStart' | 'valueChange' | 'slidingComplete',
  value: number,
): Promise<void> {
  fireEvent(
    screen.getByTestId(`slider-${role}`, { includeHiddenElements: true }),
    eventName,
    value,
  );
  await advanceTime();
}

function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

function getStateSummary() {
  return screen.getByTestId('control-state');
}

describe('the light panel', () => {
  it('switches the light with the power button', async () => {
    const { fakes } = await renderDetail(buildLight('Lamp'));

    await pressByRole('switch', 'Power');

    expect(listWrites(fakes)).toEqual([['on', true]]);
  });

  it('switches an off light on when its brightness is set', async () => {
    const { fakes } = await renderDetail(buildLight('Lamp', { brightness: 10 }));

    await moveSlider('brightness', 'slidingComplete', 60);

    expect(listWrites(fakes)).toEqual([
      ['brightness', 60],
      ['on', true],
    ]);
  });

  it('writes nothing when a touch on the thumb ends without moving it', async () => {
    const { fakes } = await renderDetail(buildLight('Lamp', { brightness: 10 }));

    await moveSlider('brightness', 'slidingStart', 10);
    await moveSlider('brightness', 'slidingComplete', 10);

    expect(listWrites(fakes)).toEqual([]);
  });

  it('holds the thumb while the bulb fades, and then follows an outside change', async () => {
    const { fakes } = await renderDetail(buildLight('Lamp', { on: true, brightness: 10 }));
    await moveSlider('brightness', 'slidingComplete', 70);

    for (const brightness of [0, 35, 70]) {
      await reportValue(fakes, 'lamp.lightbulb.brightness', brightness);
      expect(getSlider('Brightness')).toHaveAccessibilityValue({ text: '70%' });
    }

    await reportValue(fakes, 'lamp.lightbulb.brightness', 20);
    expect(getSlider('Brightness')).toHaveAccessibilityValue({ text: '20%' });
  });

  it('puts the warmest white on the left', async () => {
    const colorTemperature = { value: 250, min: 153, max: 454 };
    const { fakes } = await renderDetail(buildLight('Lamp', { on: true, colorTemperature }));

    await moveSlider('colorTemperature', 'slidingComplete', 153);

    expect(listWrites(fakes)).toEqual([['colorTemperature', 454]]);
  });

  it('writes saturation only after hue has been acknowledged', async () => {
    const { fakes } = await renderDetail(buildLight('Lamp', { on: true, hue: 0, saturation: 0 }));
    fakes.homeGateway.setFault('lamp', { kind: 'delay', delayMs: 400 });

    await pressByRole('radio', 'Blue');
    expect(listWrites(fakes)).toEqual([['hue', 215]]);

    await advanceTime(400);
    expect(listWrites(fakes)).toEqual([
      ['hue', 215],
      ['saturation', 75],
    ]);
  });

  it('disables a read-only setting', async () => {
    await renderDetail(buildLight('Lamp', { brightness: { value: 50, permissions: ['read'] } }));

    expect(getSlider('Brightness')).toBeDisabled();
  });

  it('shows no slider when the minimum equals the maximum', async () => {
    await renderDetail(buildLight('Lamp', { brightness: { value: 100, min: 100, max: 100 } }));

    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('uses the standard range when the declared one is not finite', async () => {
    await renderDetail(buildLight('Lamp', { brightness: { value: NaN, max: Infinity, step: 0 } }));

    expect(getSlider('Brightness')).toHaveAccessibilityValue({ max: 100, text: 'Unknown' });
  });
});

describe('the position panel', () => {
  it('shows "Opening…" throughout a slow travel, and then the position', async () => {
    const { fakes } = await renderDetail(buildBlind('Blind'));
    await moveSlider('target', 'slidingComplete', 37);
    fakes.homeGateway.stopTravel();

    await advanceTime(24_000);
    expect(getStateSummary()).toHaveTextContent(/^Opening…/);

    await reportValue(fakes, 'blind.windowCovering.currentPosition', 37);
    expect(getStateSummary()).toHaveTextContent(/^37% open/);
  });

  it('settles on the position at which a blind stops short', async () => {
    const { fakes } = await renderDetail(
      buildBlind('Blind', { currentPosition: 60, targetPosition: 60 }),
    );
    await pressByRole('button', 'Close');
    fakes.homeGateway.stopTravel();

    await reportValue(fakes, 'blind.windowCovering.currentPosition', 2);

    expect(getStateSummary()).toHaveTextContent(/^2% open/);
  });

  it('neither asks nor writes while a door slider is dragged', async () => {
    const { fakes } = await renderDetail(buildDoor('Patio'));

    await moveSlider('target', 'valueChange', 40);

    expect(screen.queryByText('Open Patio?')).toBeNull();
    expect(listWrites(fakes)).toEqual([]);
  });

  it('asks when a door slider is released', async () => {
    await renderDetail(buildDoor('Patio'));

    await moveSlider('target', 'slidingComplete', 40);

    expect(screen.getByText('Open Patio?')).toBeOnTheScreen();
  });
});

describe('the air and water panels', () => {
  it('steps a fan by its own coarse step', async () => {
    const { fakes } = await renderDetail(
      buildFan('Fan', { active: 1, rotationSpeed: { value: 50, step: 25 } }),
    );

    fireEvent(getSlider('Fan speed'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(listWrites(fakes)).toEqual([['rotationSpeed', 75]]);
  });

  it('offers no choice of mode when the humidifier has only one', async () => {
    await renderDetail(
      buildHumidifier('Mist', { targetHumidifierState: { value: 1, min: 1, max: 1 } }),
    );

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('shows the time that a running valve has left', async () => {
    await renderDetail(buildValve('Sprinkler', { setDuration: 600, remainingDuration: 0 }));

    await pressByRole('switch', 'Power');
    await advanceTime(300);

    expect(screen.getByText('Time left')).toBeOnTheScreen();
  });
});

describe('the security panel', () => {
  const armedValues = {
    securitySystemCurrentState: 1,
    securitySystemTargetState: { value: 1, validValues: [1, 3] },
  };

  it('offers only the supported modes', async () => {
    await renderDetail(buildSecuritySystem('Alarm', armedValues));

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('asks before it disarms', async () => {
    await renderDetail(buildSecuritySystem('Alarm', armedValues));

    await pressByRole('radio', 'Off');

    expect(screen.getByText('Disarm Alarm?')).toBeOnTheScreen();
  });
});
