import { act, fireEvent, screen } from '@testing-library/react-native';

import { LockState } from '@/domain/hap/enumValues';

import { buildHome, buildLight, buildLock, buildScene } from '../../dev/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const LOCK_TARGET = 'door.lockMechanism.lockTargetState';

const getSceneIds = () =>
  screen.getAllByTestId(/^scene-/).map(({ props }) => String(props.testID).replace('scene-', ''));

function renderHall(lockTarget: number) {
  const lock = buildLock('Door', {
    lockCurrentState: LockState.unsecured,
    lockTargetState: LockState.unsecured,
  });
  const scenes = [buildScene('Night', { 'lamp.lightbulb.on': true, [LOCK_TARGET]: lockTarget })];
  const homes = [buildHome({ rooms: { Hall: [buildLight('Lamp'), lock] }, scenes })];
  return renderApp({ homes, url: '/scenes' });
}

describe('the scene list', () => {
  it('shows no empty, backing or automation-owned scene', async () => {
    await renderApp({ url: '/scenes' });
    expect(getSceneIds()).toEqual(['morning', 'evening', 'night', 'leaving', 'film', 'dinner']);
  });

  it('stops showing a scene as active when one of its accessories changes', async () => {
    const { fakes } = await renderApp({ url: '/scenes' });
    expect(screen.getByRole('button', { name: 'Evening, Active' })).toBeOnTheScreen();
    act(() => fakes.homeGateway.setValue('ceiling.lightbulb.on', false));
    expect(screen.getByRole('button', { name: 'Evening, 4 accessories' })).toBeOnTheScreen();
  });

  it('opens the details without running the scene', async () => {
    const { fakes, getPathname } = await renderApp({ url: '/scenes' });
    await pressByRole('button', 'Details for Night');
    expect(getPathname()).toBe('/scenes/night');
    expect(fakes.homeGateway.recordedWrites).toEqual([]);
  });
});

describe('running a scene', () => {
  it('shows progress on the tile', async () => {
    await renderHall(LockState.secured);
    await pressByRole('button', /^Night/);
    expect(screen.getByRole('button', { name: 'Night, Running…' })).toBeBusy();
  });

  it('needs no sheet for a full success', async () => {
    await renderHall(LockState.secured);
    await pressByRole('button', /^Night/);
    await advanceTime(2_000);
    expect(screen.getByText('Night is set')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('is undone without unlocking the door', async () => {
    const { fakes } = await renderHall(LockState.secured);
    await pressByRole('button', /^Night/);
    await advanceTime(2_000);
    await pressByRole('button', 'Undo');
    expect(fakes.homeGateway.getValue('lamp.lightbulb.on')).toBe(false);
    expect(fakes.homeGateway.getValue(LOCK_TARGET)).toBe(LockState.secured);
  });

  it('asks before it unlocks', async () => {
    const { fakes } = await renderHall(LockState.unsecured);
    await pressByRole('button', /^Night/);
    expect(screen.getByText('Run Night?')).toBeOnTheScreen();
    expect(fakes.homeGateway.recordedWrites).toEqual([]);
  });

  it('lists each accessory that failed, with the reason', async () => {
    const { fakes } = await renderApp({ url: '/scenes' });
    fakes.homeGateway.setFault('back-door', { kind: 'jam' });
    await pressByRole('button', /^Night/);
    await advanceTime(3_000);
    for (const text of ['Night: 6 of 8 done', 'Back door', 'Jammed', 'Coffee maker']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows its result after the user has left the list', async () => {
    await renderApp({ url: '/scenes' });
    await pressByRole('button', /^Night/);
    await pressByRole('radio', 'Automations');
    await advanceTime(3_000);
    expect(screen.getByText('Night: 7 of 8 done')).toBeOnTheScreen();
  });

  it('closes the result when a retry succeeds', async () => {
    const { fakes } = await renderHall(LockState.secured);
    fakes.homeGateway.setFault('lamp', { kind: 'refuse' });
    await pressByRole('button', /^Night/);
    await advanceTime(3_000);
    fakes.homeGateway.setFault('lamp', null);
    await pressByRole('button', 'Try this one again');
    expect(screen.getByText('Night is set')).toBeOnTheScreen();
  });
});

describe('folders', () => {
  it('moves a scene into a new folder, which survives a relaunch', async () => {
    const { relaunch } = await renderApp({ url: '/scenes/arrange' });
    await pressByRole('button', 'Morning');
    await pressByRole('button', 'Move to folder');
    await pressByRole('button', 'New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Early');
    await pressByRole('button', 'Save');
    await relaunch('/scenes');
    expect(screen.getByRole('heading', { name: 'Early' })).toBeOnTheScreen();
  });

  it('renames a folder', async () => {
    await renderApp({ url: '/scenes/arrange' });
    await pressByRole('button', 'More for the folder Weekend');
    await pressByRole('button', 'Rename folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Guests');
    await pressByRole('button', 'Save');
    expect(screen.getByRole('heading', { name: 'Guests' })).toBeOnTheScreen();
  });

  it('reorders a scene without a drag', async () => {
    await renderApp({ url: '/scenes/arrange' });
    await pressByRole('button', 'Evening');
    await pressByRole('button', 'Move up');
    await pressByRole('button', 'Back');
    expect(getSceneIds().slice(0, 2)).toEqual(['evening', 'morning']);
  });
});

describe('deleting a scene', () => {
  async function openDeletion() {
    const app = await renderApp({ url: '/scenes/night' });
    await pressByRole('button', 'More for this scene');
    await pressByRole('button', 'Delete scene');
    return app;
  }

  it('names the automations that use it', async () => {
    await openDeletion();
    expect(screen.getByText('This automation will no longer run it')).toBeOnTheScreen();
    expect(screen.getByText('Monday, Friday')).toBeOnTheScreen();
  });

  it('returns to a list without it', async () => {
    await openDeletion();
    await pressByRole('button', 'Delete');
    expect(getSceneIds()).not.toContain('night');
  });

  it('is not possible for a built-in scene', async () => {
    const scenes = [buildScene('Sleep', { 'lamp.lightbulb.on': false }, { origin: 'builtIn' })];
    const homes = [buildHome({ rooms: { Hall: [buildLight('Lamp')] }, scenes })];
    await renderApp({ homes, url: '/scenes/sleep' });
    await pressByRole('button', 'More for this scene');
    expect(screen.getByRole('button', { name: /^Delete scene/ })).toBeDisabled();
  });
});

describe('a member who does not manage the home', () => {
  it('can run a scene', async () => {
    const { fakes } = await renderApp({ fixture: 'member', url: '/scenes' });
    await pressByRole('button', /^Film/);
    expect(fakes.homeGateway.getValue('ceiling.lightbulb.on')).toBe(false);
  });

  it('gets the details instead of the editor', async () => {
    await renderApp({ fixture: 'member', url: '/scenes/film/edit' });
    expect(screen.getByRole('button', { name: 'Run scene' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit scene' })).toBeNull();
  });
});

describe('on the free tier', () => {
  it.each([
    ['tile', '/scenes', /^Night/],
    ['detail screen', '/scenes/night', 'Run scene'],
  ])('the %s of a scene with other accessories opens the paywall', async (_surface, url, name) => {
    const { fakes, getPathname } = await renderApp({ fixture: 'free-tier-chosen', url });
    await pressByRole('button', name);
    expect(getPathname()).toBe('/paywall');
    expect(fakes.homeGateway.recordedWrites).toEqual([]);
  });
});

describe('on a tablet', () => {
  it('shows the first scene beside the list', async () => {
    await renderApp({ url: '/scenes', window: 'tablet' });
    expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  });

  it('replaces an open scene with the first automation when the segment changes', async () => {
    await renderApp({ url: '/scenes/night', window: 'tablet' });
    await pressByRole('radio', 'Automations');
    expect(screen.getByRole('button', { name: 'Edit automation' })).toBeOnTheScreen();
  });
});
