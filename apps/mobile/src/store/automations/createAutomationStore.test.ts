import { getBlockedReason, type AutomationAction } from '@/domain/automation/automationRules';
import { LockState } from '@/domain/hap/enumValues';
import type { Home } from '@/domain/home/types';

import { buildAutomation, buildScene } from '../../../../../dev/builders';
import type { FakeHomeGateway } from '../../../../../dev/fakes/homeGateway/FakeHomeGateway';
import type { RunningStores } from '../../../../../tests/support/startAppStores';
import {
  buildActions,
  LAMP,
  listVisibleScenes,
  LOCK,
  PENDANT,
  startSceneStores,
  type SceneHomeOptions,
} from '../../../../../tests/support/startSceneStores';
import type { AutomationStore } from './createAutomationStore';

const BEDTIME = { time: '22:30', days: [1, 5] };
const SUNDAY_MORNING = { time: '08:00', days: [7] };
const RUN_NIGHT: AutomationAction = { kind: 'scene', sceneId: 'night' };
const LAMP_ON: AutomationAction = { kind: 'targets', actions: buildActions({ [LAMP]: true }) };

let app: RunningStores;
let automations: AutomationStore;
let gateway: FakeHomeGateway;

async function startHome(options: SceneHomeOptions = {}) {
  const scenes = [buildScene('Night', { [LAMP]: false, [PENDANT]: false })];
  app = await startSceneStores({ scenes, ...options });
  ({ automations } = app.stores);
  gateway = app.fakes.homeGateway;
}

const saveAutomation = (
  automationId: string | null,
  action: AutomationAction,
  schedule = BEDTIME,
) => automations.saveAutomation({ homeId: 'home', automationId, schedule, action });

async function createAutomation(action: AutomationAction): Promise<string> {
  const result = await saveAutomation(null, action);
  if (!result.isSaved) throw new Error(`The save failed with the reason ${result.reason}`);
  return result.value;
}

const getHome = (): Home => JSON.parse(JSON.stringify(gateway.database.homes[0]));
const getSceneNames = () => getHome().scenes.map(({ name }) => name);
const getVisibleNames = () => listVisibleScenes(app).map(({ name }) => name);

describe('saving an automation', () => {
  beforeEach(() => startHome());

  it('creates it enabled, with its schedule and scene', async () => {
    await createAutomation(RUN_NIGHT);
    expect(getHome().automations).toMatchObject([
      { enabled: true, trigger: { schedule: BEDTIME }, sceneIds: ['night'] },
    ]);
  });

  it('generates a distinct name for each automation at one time', async () => {
    await createAutomation(RUN_NIGHT);
    await createAutomation(RUN_NIGHT);
    const names = getHome().automations.map(({ name }) => name);
    expect(names).toEqual(['Porchlight 2230', 'Porchlight 2230 2']);
  });

  it('updates a generated name when the time changes', async () => {
    await saveAutomation(await createAutomation(RUN_NIGHT), RUN_NIGHT, SUNDAY_MORNING);
    expect(getHome().automations[0]?.name).toBe('Porchlight 0800');
  });

  it('leaves an automation that is off switched off', async () => {
    const id = await createAutomation(RUN_NIGHT);
    await automations.setAutomationEnabled(id, false);
    await saveAutomation(id, LAMP_ON);
    expect(getHome().automations[0]?.enabled).toBe(false);
  });

  it.each([
    { time: '22:30', days: [] },
    { time: '24:00', days: [1] },
  ])('refuses the schedule %j', async (schedule) => {
    expect(await saveAutomation(null, RUN_NIGHT, schedule)).toEqual({
      isSaved: false,
      reason: 'invalidValue',
    });
  });

  it('refuses an automation with nothing to do', async () => {
    expect(await saveAutomation(null, { kind: 'targets', actions: [] })).toEqual({
      isSaved: false,
      reason: 'emptyScene',
    });
  });

  it('saves nothing when the user declines an unlock', async () => {
    const actions = buildActions({ [LOCK]: LockState.unsecured });
    const request = saveAutomation(null, { kind: 'targets', actions });
    app.stores.control.answerPrompt(false);
    await request;
    expect(getHome().automations).toEqual([]);
  });

  it('keeps it switched off when the platform wants a hub first', async () => {
    gateway.failCall('setAutomationEnabled', { reason: 'noHub' });
    await createAutomation(RUN_NIGHT);
    expect(getHome().automations).toMatchObject([{ enabled: false }]);
  });
});

describe('a backing scene', () => {
  let automationId: string;

  beforeEach(async () => {
    await startHome();
    automationId = await createAutomation(LAMP_ON);
  });

  it('is hidden from the scene list', () => {
    expect(getVisibleNames()).toEqual(['Night']);
  });

  it('is hidden on a device that has no record of it', async () => {
    await automations.record.update(() => []);
    expect(getVisibleNames()).toEqual(['Night']);
  });

  it('is edited in place', async () => {
    const actions = buildActions({ [PENDANT]: true });
    await saveAutomation(automationId, { kind: 'targets', actions });
    expect(getHome().scenes).toMatchObject([{ name: 'Night' }, { actions }]);
  });

  it('is removed with its automation', async () => {
    await automations.deleteAutomation(automationId);
    expect(getSceneNames()).toEqual(['Night']);
  });

  it('is removed when its automation changes to a scene', async () => {
    await saveAutomation(automationId, RUN_NIGHT);
    expect(getSceneNames()).toEqual(['Night']);
  });

  it('survives its automation when a second automation runs it', async () => {
    await createAutomation({ kind: 'scene', sceneId: getHome().scenes[1]?.id ?? '' });
    await automations.deleteAutomation(automationId);
    expect(getSceneNames()).toEqual(['Night', 'Porchlight actions']);
  });

  it('becomes visible when it could not be removed, so that the user can delete it', async () => {
    gateway.failCall('deleteScene', {});
    await automations.deleteAutomation(automationId);
    expect(getVisibleNames()).toEqual(['Night', 'Porchlight actions']);
  });
});

it('keeps the scene of a deleted automation', async () => {
  await startHome();
  await automations.deleteAutomation(await createAutomation(RUN_NIGHT));
  expect(getSceneNames()).toEqual(['Night']);
});

describe('a failed save leaves the home as it was', () => {
  beforeEach(() => startHome());

  async function expectNoChange(
    automationId: string | null,
    action: AutomationAction,
    callNumber: number,
  ) {
    const expectedHome = getHome();
    gateway.failCall('anyEdit', { callNumber });
    expect((await saveAutomation(automationId, action, SUNDAY_MORNING)).isSaved).toBe(false);
    expect(getHome()).toEqual(expectedHome);
  }

  it.each([1, 2, 3, 4, 5])('at step %i of a new automation', (callNumber) =>
    expectNoChange(null, LAMP_ON, callNumber),
  );

  it.each([1, 2, 3, 4, 5, 6])('at step %i of a change to targets', async (callNumber) =>
    expectNoChange(await createAutomation(RUN_NIGHT), LAMP_ON, callNumber),
  );

  it.each([1, 2, 3, 4])('at step %i of a change to a scene', async (callNumber) =>
    expectNoChange(await createAutomation(LAMP_ON), RUN_NIGHT, callNumber),
  );
});

describe('an automation made elsewhere', () => {
  it.each([
    ['a sunset trigger', { kind: 'sun' } as const, ['night']],
    ['two scenes', BEDTIME, ['night', 'private']],
    ['a private scene', BEDTIME, ['private']],
  ])('is never rewritten when it has %s', async (_description, trigger, sceneIds) => {
    await startHome({
      scenes: [
        buildScene('Night', { [LAMP]: false }),
        buildScene('Private', { [LAMP]: true }, { origin: 'automationOwned' }),
      ],
      automations: [buildAutomation('Other', trigger, sceneIds)],
    });
    expect(await saveAutomation('other', LAMP_ON)).toEqual({
      isSaved: false,
      reason: 'notPermitted',
    });
  });

  it('keeps its name when its time changes', async () => {
    await startHome({ automations: [buildAutomation('Bedtime', BEDTIME, ['night'])] });
    await saveAutomation('bedtime', RUN_NIGHT, SUNDAY_MORNING);
    expect(getHome().automations[0]?.name).toBe('Bedtime');
  });
});

it.each<[SceneHomeOptions, string[], string | null]>([
  [{ hubState: 'notAvailable' }, ['night'], 'noHub'],
  [{ hubState: 'disconnected' }, ['night'], 'hubDisconnected'],
  [{}, [], 'noActions'],
  [{}, ['night'], null],
])(
  'with the home %j and the scenes %j, is blocked by %s',
  async (home, sceneIds, expectedReason) => {
    const automation = buildAutomation('Bedtime', BEDTIME, sceneIds);
    await startHome({ ...home, automations: [automation] });
    expect(getBlockedReason(app.stores.home.getIndex(), automation)).toBe(expectedReason);
  },
);

describe('on the free tier', () => {
  const startFreeHome = (enabled: boolean) =>
    startHome({
      freeAccessoryId: 'lamp',
      automations: [buildAutomation('Bedtime', BEDTIME, ['night'], { enabled })],
    });

  it('saves an automation for the free accessory', async () => {
    await startFreeHome(false);
    expect((await saveAutomation(null, LAMP_ON)).isSaved).toBe(true);
  });

  it('blocks saving one that touches another accessory', async () => {
    await startFreeHome(false);
    expect(await saveAutomation(null, RUN_NIGHT)).toEqual({ isSaved: false, reason: 'blocked' });
  });

  it('blocks enabling one that touches another accessory', async () => {
    await startFreeHome(false);
    expect(await automations.setAutomationEnabled('bedtime', true)).toEqual({
      isSaved: false,
      reason: 'blocked',
    });
  });

  it('allows switching off', async () => {
    await startFreeHome(true);
    await automations.setAutomationEnabled('bedtime', false);
    expect(getHome().automations[0]?.enabled).toBe(false);
  });

  it('allows deleting', async () => {
    await startFreeHome(true);
    await automations.deleteAutomation('bedtime');
    expect(getHome().automations).toEqual([]);
  });

  it('restores an automation switched off', async () => {
    await startFreeHome(false);
    await automations.restoreAutomation('home', 'Old', { schedule: BEDTIME, action: RUN_NIGHT });
    expect(getHome().automations[1]).toMatchObject({ name: 'Old', enabled: false });
  });

  it('leaves a running automation on after Pro ends', async () => {
    await startHome({ automations: [buildAutomation('Bedtime', BEDTIME, ['night'])] });
    app.fakes.billing.refundPurchase();
    await app.relaunch();
    expect(getHome().automations[0]?.enabled).toBe(true);
  });
});
