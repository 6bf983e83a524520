import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ThermostatMode } from '@/domain/hap/enumValues';

import { buildHeaterCooler, buildThermostat } from '../../dev/builders';
import { listWrites, renderDetail } from '../support/renderAccessories';
import { advanceTime } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const mockLocale = { languageTag: 'en-GB', temperatureUnit: 'celsius' };

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [mockLocale],
}));

afterEach(() => {
  mockLocale.temperatureUnit = 'celsius';
});

const thermostat = buildThermostat('Heating', {
  targetTemperature: { value: 20, min: 10, max: 30, step: 0.5 },
});

describe('the climate panel', () => {
  it('raises the setpoint by half a degree', async () => {
    const { fakes } = await renderDetail(thermostat);

    await pressByRole('button', 'Raise heating temperature');

    expect(listWrites(fakes)).toEqual([['targetTemperature', 20.5]]);
  });

  it("shows and steps whole degrees Fahrenheit when that is the phone's unit", async () => {
    mockLocale.temperatureUnit = 'fahrenheit';
    await renderDetail(thermostat);

    await pressByRole('button', 'Raise heating temperature');

    expect(screen.getByText('69°')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust the dial', async () => {
    await renderDetail(thermostat);

    fireEvent(screen.getByRole('adjustable', { name: 'Heat to' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();

    expect(screen.getByRole('adjustable', { name: 'Heat to' })).toHaveAccessibilityValue({
      text: '19.5°',
    });
  });

  it('writes once, when the dial is released', async () => {
    const { fakes } = await renderDetail(thermostat);

    // From the top of the ring to its rightmost point, which is a third of the range.
    await act(async () =>
      fireGestureHandler(getByGestureTestId('dial-targetTemperature'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { translationX: 60, translationY: 20 },
        { state: State.END, translationX: 110, translationY: 110 },
      ]),
    );
    await advanceTime();

    expect(listWrites(fakes)).toEqual([['targetTemperature', 26.5]]);
  });

  it('offers only the supported modes', async () => {
    await renderDetail(
      buildThermostat('Heating', { targetHeatingCoolingState: { value: 1, validValues: [0, 1] } }),
    );

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Off' }),
      screen.getByRole('radio', { name: 'Heat' }),
    ]);
  });

  it('moves the cooling threshold first when heating would reach it in Auto', async () => {
    const { fakes } = await renderDetail(
      buildThermostat('Heating', {
        targetHeatingCoolingState: ThermostatMode.auto,
        heatingThresholdTemperature: 23,
        coolingThresholdTemperature: 24,
      }),
    );

    await pressByRole('button', 'Raise heating temperature');

    expect(listWrites(fakes)).toEqual([
      ['coolingThresholdTemperature', 24.5],
      ['heatingThresholdTemperature', 23.5],
    ]);
  });

  it('switches a heater-cooler on when a mode is chosen', async () => {
    const { fakes } = await renderDetail(buildHeaterCooler('Unit'));

    await pressByRole('radio', 'Cool');

    expect(listWrites(fakes)).toEqual([
      ['targetHeaterCoolerState', 2],
      ['active', 1],
    ]);
  });

  it('disables the modes of a heater-cooler that has no power and a read-only mode', async () => {
    await renderDetail(
      buildHeaterCooler('Unit', {
        active: undefined,
        targetHeaterCoolerState: { value: 1, permissions: ['read'] },
      }),
    );

    expect(screen.getByRole('radio', { name: 'Cool' })).toBeDisabled();
  });
});
