import { resolveControls } from '@/domain/control/resolveControls';
import type { Accessory, TargetValue } from '@/domain/home/types';

import {
  buildFan,
  buildHeaterCooler,
  buildLight,
  buildThermostat,
} from '../../../../../../dev/builders';
import {
  createValueSource,
  indexAccessories,
} from '../../../../../../tests/support/indexAccessories';
import type { RoleValues } from './ControlBinding';
import { updateSceneTargets } from './sceneTargets';

/** Target values by characteristic name. */
type Targets = Record<string, TargetValue>;

function updateTargets(accessory: Accessory, targets: Targets, roleValues: RoleValues): Targets {
  const [control] = resolveControls(accessory);
  if (!control) throw new Error(`${accessory.name} has no control`);
  const prefix = `${control.serviceId}.`;
  const actions = Object.entries(targets).map(([name, targetValue]) => ({
    characteristicId: prefix + name,
    targetValue,
  }));
  const liveValues = createValueSource(indexAccessories(accessory));
  return Object.fromEntries(
    updateSceneTargets(control, actions, roleValues, liveValues).map((action) => [
      action.characteristicId.replace(prefix, ''),
      action.targetValue,
    ]),
  );
}

const bulb = buildLight('Bulb', { brightness: 40, colorTemperature: 370, hue: 30, saturation: 60 });
const thermostat = buildThermostat('Thermostat', {
  heatingThresholdTemperature: 19,
  coolingThresholdTemperature: 24,
});

describe('updateSceneTargets', () => {
  it('drops the settings of a light that is switched off', () => {
    expect(
      updateTargets(bulb, { on: true, brightness: 70, hue: 5, saturation: 80 }, { power: false }),
    ).toEqual({ on: false });
  });

  it('starts from the live settings of a light that is switched on', () => {
    expect(updateTargets(bulb, { on: false }, { power: true })).toEqual({
      on: true,
      brightness: 40,
      hue: 30,
      saturation: 60,
    });
  });

  it('drops the color when a white is chosen', () => {
    expect(
      updateTargets(bulb, { on: true, hue: 5, saturation: 80 }, { colorTemperature: 250 }),
    ).toEqual({ on: true, colorTemperature: 250 });
  });

  it('drops the white when a color is chosen', () => {
    expect(
      updateTargets(bulb, { on: true, colorTemperature: 250 }, { hue: 5, saturation: 80 }),
    ).toEqual({ on: true, hue: 5, saturation: 80 });
  });

  it('adds no setting that the user did not touch', () => {
    expect(updateTargets(bulb, { on: true }, { brightness: 20 })).toEqual({
      on: true,
      brightness: 20,
    });
  });

  it('replaces the single setpoint with two thresholds in Auto', () => {
    expect(
      updateTargets(
        thermostat,
        { targetHeatingCoolingState: 1, targetTemperature: 21 },
        { mode: 3 },
      ),
    ).toEqual({
      targetHeatingCoolingState: 3,
      heatingThresholdTemperature: 19,
      coolingThresholdTemperature: 24,
    });
  });

  it('leaves the mode unset when only the setpoint is edited', () => {
    expect(updateTargets(thermostat, { targetTemperature: 17 }, { targetTemperature: 18 })).toEqual(
      { targetTemperature: 18 },
    );
  });

  it('keeps only the threshold of the chosen heater-cooler mode', () => {
    expect(
      updateTargets(buildHeaterCooler('Unit'), { active: 0 }, { mode: 2, power: true }),
    ).toEqual({
      active: 1,
      targetHeaterCoolerState: 2,
      coolingThresholdTemperature: 24,
    });
  });

  it('keeps an action that the editor does not show', () => {
    const fan = buildFan('Fan', { rotationSpeed: 50, swingMode: 0 });

    expect(updateTargets(fan, { active: 1, swingMode: 1 }, { speed: 30 })).toEqual({
      active: 1,
      rotationSpeed: 30,
      swingMode: 1,
    });
  });
});
