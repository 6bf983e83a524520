import { screen } from '@testing-library/react-native';

import { LockState } from '@/domain/hap/enumValues';

import { buildHome, buildLock, buildScene } from '../../dev/builders';
import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const LIST_URL = '/scenes?segment=automations';
const BEDTIME_SWITCH = '22:30 · Run Night';

const getAutomations = ({ fakes }: RenderedApp) => fakes.homeGateway.database.homes[0]?.automations;

describe('the automation list', () => {
  it('describes accessory targets instead of naming their backing scene', async () => {
    await renderApp({ url: LIST_URL });
    expect(screen.getByText('Open 3 blinds')).toBeOnTheScreen();
  });

  it('moves on to the following run as the time passes', async () => {
    await renderApp({ url: LIST_URL, now: new Date('2027-01-11T22:29:30') });
    expect(screen.getByRole('button', { name: /Today, 22:30$/ })).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByRole('button', { name: /Friday, 22:30$/ })).toBeOnTheScreen();
  });

  it('says why an automation will not run in a home with no hub', async () => {
    await renderApp({ fixture: 'no-hub', url: LIST_URL });
    expect(screen.getByRole('button', { name: /^22:30/ })).toHaveAccessibleName(
      /Will not run: this home has no hub$/,
    );
  });

  it('turns the switch back and says so when the change fails', async () => {
    const { fakes } = await renderApp({ url: LIST_URL });
    fakes.homeGateway.failCall('setAutomationEnabled', { reason: 'busy' });
    await pressByRole('switch', BEDTIME_SWITCH);
    expect(screen.getByRole('switch', { name: BEDTIME_SWITCH })).toBeChecked();
    expect(screen.getByText(/Your home is busy/)).toBeOnTheScreen();
  });

  it('disables the switches for a member who does not manage the home', async () => {
    await renderApp({ fixture: 'member', url: LIST_URL });
    expect(screen.getByRole('switch', { name: BEDTIME_SWITCH })).toBeDisabled();
  });
});

describe('an automation made elsewhere', () => {
  const url = '/automations/porch-light-off-at-sunrise/edit';

  it('has no editor', async () => {
    await renderApp({ url });
    expect(screen.getByText(/Change it in the app that made it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save automation' })).toBeNull();
  });

  it('can be switched off', async () => {
    const app = await renderApp({ url });
    await pressByRole('switch', 'Porch light off at sunrise');
    expect(getAutomations(app)?.at(-1)?.enabled).toBe(false);
  });
});

describe('the automation editor', () => {
  it('needs at least one day', async () => {
    await renderApp({ url: '/automations/new?sceneId=night' });
    await pressByRole('radio', 'Chosen days');
    await pressByRole('button', 'Save automation');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('needs a scene', async () => {
    await renderApp({ url: '/automations/new' });
    await pressByRole('button', 'Save automation');
    expect(screen.getByText('Choose the scene to run.')).toBeOnTheScreen();
  });

  it('saves accessory targets', async () => {
    await renderApp({ url: '/automations/new' });
    await pressByRole('radio', 'Set accessories');
    await pressByRole('button', 'Add accessories');
    await pressByRole('button', /^Kitchen/);
    await pressByRole('checkbox', /^Pendant/);
    await pressByRole('button', 'Done');
    await pressByRole('button', 'Save automation');
    expect(screen.getByRole('switch', { name: '07:00 · Pendant: Off' })).toBeChecked();
  });

  it('asks before it saves an unlock', async () => {
    const scenes = [
      buildScene('Let in', { 'door.lockMechanism.lockTargetState': LockState.unsecured }),
    ];
    const homes = [buildHome({ rooms: { Hall: [buildLock('Door')] }, scenes })];
    const app = await renderApp({ homes, url: '/automations/new?sceneId=let-in' });
    await pressByRole('button', 'Save automation');
    expect(screen.getByText('Allow this automation?')).toBeOnTheScreen();
    expect(getAutomations(app)).toEqual([]);
  });

  it('asks before discarding changes', async () => {
    await renderApp({ url: '/automations/bedtime/edit' });
    await pressByRole('checkbox', 'Sunday');
    await pressByRole('button', 'Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes after a confirmation, and returns to the list', async () => {
    await renderApp({ url: '/automations/bedtime/edit' });
    await pressByRole('checkbox', 'Sunday');
    await pressByRole('button', 'Delete automation');
    await pressByRole('button', 'Delete');
    expect(screen.getByText('Run Morning')).toBeOnTheScreen();
    expect(screen.queryByText('Run Night')).toBeNull();
  });
});

describe('on the free tier', () => {
  it.each([
    ['switch in the list', LIST_URL, 'switch', BEDTIME_SWITCH],
    ['switch in the details', '/automations/bedtime', 'switch', BEDTIME_SWITCH],
    ['editor', '/automations/new?sceneId=night', 'button', 'Save automation'],
  ])('the %s opens the paywall for other accessories', async (_surface, url, role, name) => {
    const app = await renderApp({ fixture: 'free-tier-chosen', url });
    await pressByRole(role, name);
    expect(app.getPathname()).toBe('/paywall');
    expect(getAutomations(app)).toMatchObject([{ enabled: false }]);
  });
});
