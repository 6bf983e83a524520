import { act, screen } from '@testing-library/react-native';

import { LockState } from '@/domain/hap/enumValues';

import { buildBridge, buildHome, buildLight, buildLock, buildSensor } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const renderHealth = (accessories, options = {}) =>
  renderApp({ homes: [buildHome({ rooms: { Hall: accessories } })], url: '/health', ...options });

const buildJammedLock = () => buildLock('Door', { lockCurrentState: LockState.jammed });

it('says that all is well in a healthy home, even with no saved codes', async () => {
  await renderHealth([buildLight('Lamp')]);
  expect(screen.getByText('All is well')).toBeOnTheScreen();
});

it('shows an alarm that goes off while the screen is open', async () => {
  const { fakes } = await renderHealth([buildSensor('Cellar', 'leakSensor')]);
  act(() => fakes.homeGateway.setValue('cellar.leakSensor.leakDetected', 1));
  expect(screen.getByText('Water leak detected')).toBeOnTheScreen();
});

it('names the accessories behind a bridge that is down', async () => {
  const bridged = { bridgeId: 'hub', reachable: false };
  const lights = [buildLight('Left', {}, bridged), buildLight('Right', {}, bridged)];
  await renderHealth([buildBridge('Hub', { reachable: false }), ...lights]);
  expect(screen.getByText(/2 accessories connect through it: Left, Right/)).toBeOnTheScreen();
});

it('clears an issue when a new check gets an answer', async () => {
  const { fakes } = await renderHealth([buildLight('Lamp')]);
  act(() => fakes.homeGateway.setReachable('lamp', false));
  await pressButton('Check again, Lamp · Hall');
  expect(screen.getByText('All is well')).toBeOnTheScreen();
});

it('locks a jammed lock again', async () => {
  const { fakes } = await renderHealth([buildJammedLock()]);
  await pressButton('Try locking again, Door · Hall');
  expect(fakes.homeGateway.recordedWrites).toEqual([
    { characteristicId: 'door.lockMechanism.lockTargetState', value: LockState.secured },
  ]);
});

it('does not lock past the free tier', async () => {
  const freeTier = { plan: null, freeChoice: { accessoryId: 'lamp', daysAgo: 1 } };
  const { fakes } = await renderHealth([buildJammedLock(), buildLight('Lamp')], freeTier);
  await pressButton('Try locking again, Door · Hall');
  expect(fakes.homeGateway.recordedWrites).toEqual([]);
});

it('opens the vault to save a missing code', async () => {
  const { getPathname } = await renderHealth([buildLight('Lamp')]);
  await pressButton('Save the setup code of Lamp');
  expect(getPathname()).toBe('/vault/new');
});

it('says why automations will not run in a home with no hub', async () => {
  await renderApp({ fixture: 'no-hub', url: '/health' });
  expect(screen.getByText(/Automations need a home hub/)).toBeOnTheScreen();
});

it('opens from the Dashboard when something needs attention', async () => {
  const { getPathname } = await renderHealth([buildJammedLock()], { url: '/' });
  await pressButton(/needs attention/);
  expect(getPathname()).toBe('/health');
});
