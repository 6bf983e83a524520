import { screen } from '@testing-library/react-native';

import { buildHome, buildLock, buildScene, buildThermostat } from '../../dev/builders';
import { listWrites } from '../support/renderAccessories';
import { renderApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

function renderSceneEditor() {
  const thermostat = buildThermostat('Heating', {
    targetHeatingCoolingState: { value: 1, validValues: [0, 1] },
  });
  const scene = buildScene('Night', {
    'heating.thermostat.targetHeatingCoolingState': 1,
    'door.lockMechanism.lockTargetState': 1,
  });
  return renderApp({
    homes: [buildHome({ rooms: { Hallway: [thermostat, buildLock('Door')] }, scenes: [scene] })],
    url: '/scenes/night/edit',
  });
}

describe('the target editor', () => {
  it('offers only the modes that the thermostat supports', async () => {
    await renderSceneEditor();

    await pressByRole('button', /^Heating,/);

    expect(screen.getByRole('radio', { name: 'Heat' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /^(Cool|Auto)$/ })).toBeNull();
  });

  it('changes a target without moving the accessory', async () => {
    const { fakes } = await renderSceneEditor();
    await pressByRole('button', /^Door,/);

    await pressByRole('radio', 'Unlocked');

    expect(screen.getByRole('radio', { name: 'Unlocked' })).toBeChecked();
    expect(listWrites(fakes)).toEqual([]);
  });
});
