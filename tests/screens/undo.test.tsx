import { act } from '@testing-library/react-native';

import { LockState } from '@/domain/hap/enumValues';

import { buildHome, buildLight, buildLock, buildScene } from '../../dev/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const LOCK = 'door.lockMechanism.lockTargetState';
const UNLOCKED = { lockCurrentState: LockState.unsecured, lockTargetState: LockState.unsecured };
const HOME = buildHome({
  rooms: {
    Hall: [buildLight('Lit', { on: true }), buildLight('Dark'), buildLock('Door', UNLOCKED)],
    Study: [buildLight('Desk', { on: true })],
  },
  scenes: [buildScene('Night', { 'dark.lightbulb.on': true, [LOCK]: LockState.secured })],
});

async function pressAndWaitForResult(name) {
  await pressButton(name);
  await advanceTime(3_000);
}

const getPowers = ({ homeGateway }) =>
  ['lit', 'dark', 'desk'].map((id) => homeGateway.getValue(`${id}.lightbulb.on`));

it('turns off the lights of the whole home from the Dashboard', async () => {
  const { fakes } = await renderApp({ homes: [HOME] });
  await pressAndWaitForResult('All lights off');
  expect(getPowers(fakes)).toEqual([false, false, false]);
});

it('turns back on only the lights that were on', async () => {
  const { fakes } = await renderApp({ homes: [HOME], url: '/rooms/hall' });
  await pressAndWaitForResult('All lights off');
  await pressAndWaitForResult('Undo');
  expect(getPowers(fakes)).toEqual([true, false, true]);
});

it('does not pass the free tier after a refund', async () => {
  const { fakes } = await renderApp({ homes: [HOME] });
  await pressAndWaitForResult('All lights off');
  act(() => fakes.billing.refundPurchase());
  await pressAndWaitForResult('Undo');
  expect(getPowers(fakes)).toEqual([false, false, false]);
});

it('restores the light of a scene and leaves its door locked', async () => {
  const { fakes } = await renderApp({ homes: [HOME], url: '/scenes' });
  await pressAndWaitForResult(/^(Run )?Night/);
  await pressAndWaitForResult('Undo');
  const { homeGateway } = fakes;
  expect([homeGateway.getValue('dark.lightbulb.on'), homeGateway.getValue(LOCK)]).toEqual([
    false,
    LockState.secured,
  ]);
});
