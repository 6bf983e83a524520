import { LockState } from '@/domain/hap/enumValues';
import type { Scene } from '@/domain/home/types';
import type { AppStores } from '@/store/createAppStores';

import { buildAutomation, buildScene, buildThermostat } from '../../../../../dev/builders';
import type { FakeHomeGateway } from '../../../../../dev/fakes/homeGateway/FakeHomeGateway';
import type { RunningStores } from '../../../../../tests/support/startAppStores';
import {
  BLIND,
  buildActions,
  LAMP,
  LAMP_BRIGHTNESS,
  listVisibleScenes,
  LOCK,
  PENDANT,
  startSceneStores,
  type SceneHomeOptions,
  type Targets,
} from '../../../../../tests/support/startSceneStores';

const NIGHT_TARGETS = { [LAMP]: true, [LAMP_BRIGHTNESS]: 20, [BLIND]: 0 };
const BEDTIME = { time: '22:30', days: [1] };

let app: RunningStores;
let stores: AppStores;
let gateway: FakeHomeGateway;

async function startWithNight({
  sceneOverrides,
  ...options
}: SceneHomeOptions & { sceneOverrides?: Partial<Scene> } = {}) {
  const scenes = [buildScene('Night', NIGHT_TARGETS, sceneOverrides)];
  app = await startSceneStores({ scenes, ...options });
  ({ stores } = app);
  gateway = app.fakes.homeGateway;
  gateway.recordedCalls.length = 0;
}

const saveScene = (sceneId: string | null, name: string, targets: Targets) =>
  stores.scenes.saveScene({
    homeId: 'home',
    sceneId,
    name,
    folder: null,
    icon: null,
    actions: buildActions(targets),
  });
const getSavedScenes = () =>
  gateway.database.getHome('home').scenes.map(({ name, actions }) => ({
    name,
    targets: Object.fromEntries(
      actions.map((action) => [action.characteristicId, action.targetValue]),
    ),
  }));
const getEditMethods = () =>
  gateway.recordedCalls.map(({ method }) => method).filter((method) => method.includes('Scene'));

describe('saving a scene', () => {
  beforeEach(() => startWithNight());

  it('creates it with its normalized name and its actions', async () => {
    await saveScene(null, '  Film   time ', { [PENDANT]: true });
    expect(getSavedScenes()).toContainEqual({ name: 'Film time', targets: { [PENDANT]: true } });
  });

  it('moves no accessory', async () => {
    await saveScene(null, 'Film', { [PENDANT]: true });
    expect(gateway.recordedWrites).toEqual([]);
  });

  it.each([
    ['   ', 'emptyName'],
    ['a'.repeat(41), 'nameTooLong'],
    ['NIGHT', 'duplicateName'],
    ['Room', 'duplicateName'],
    ['50%', 'invalidName'],
  ])('refuses the name "%s" as %s', async (name, reason) => {
    expect(await saveScene(null, name, { [LAMP]: true })).toEqual({ isSaved: false, reason });
  });

  it('refuses a scene with no action', async () => {
    expect(await saveScene('night', 'Night', {})).toEqual({ isSaved: false, reason: 'emptyScene' });
  });

  it('sends only the difference, adding before it removes', async () => {
    await saveScene('night', 'Night', { [LAMP]: true, [LAMP_BRIGHTNESS]: 20, [PENDANT]: true });
    expect(getEditMethods()).toEqual(['setSceneAction', 'removeSceneAction']);
  });

  it('keeps the remaining actions when an accessory is removed during the edit', async () => {
    gateway.removeAccessory('blind');
    await jest.advanceTimersByTimeAsync(0);
    await saveScene('night', 'Night', NIGHT_TARGETS);
    expect(getSavedScenes()[0]?.targets).toEqual({ [LAMP]: true, [LAMP_BRIGHTNESS]: 20 });
  });
});

describe('a failed save', () => {
  const savedScenes = [{ name: 'Night', targets: NIGHT_TARGETS }];
  const newTargets = { [LAMP]: false, [PENDANT]: true };

  beforeEach(() => startWithNight());

  it.each([1, 2, 3])('leaves no new scene when step %i fails', async (callNumber) => {
    gateway.failCall('anyEdit', { callNumber });
    expect((await saveScene(null, 'Film', newTargets)).isSaved).toBe(false);
    expect(getSavedScenes()).toEqual(savedScenes);
  });

  it.each([1, 2, 3, 4, 5])(
    'leaves an edited scene as it was when step %i fails',
    async (callNumber) => {
      gateway.failCall('anyEdit', { callNumber });
      expect((await saveScene('night', 'Late', newTargets)).isSaved).toBe(false);
      expect(getSavedScenes()).toEqual(savedScenes);
    },
  );

  it('is reversed when a step never answers', async () => {
    gateway.failCall('anyEdit', { callNumber: 3, reason: 'hang' });
    const request = saveScene('night', 'Late', newTargets);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await request).toEqual({ isSaved: false, reason: 'timedOut' });
    expect(getSavedScenes()).toEqual(savedScenes);
  });

  it.each([
    ['an empty', 2],
    ['an unfinished', 3],
  ])('can be repeated after %s scene was left behind', async (_description, callNumber) => {
    gateway.failCall('anyEdit', { callNumber, isPersistent: true });
    await saveScene(null, 'Film', newTargets);
    gateway.faults.clearCallFailures();
    await saveScene(null, 'Film', newTargets);
    expect(getSavedScenes()).toEqual([...savedScenes, { name: 'Film', targets: newTargets }]);
  });
});

describe('editing a scene from another app', () => {
  it('keeps an unsupported action, and the automation that runs the scene', async () => {
    const automations = [buildAutomation('Bedtime', BEDTIME, ['night'])];
    await startWithNight({ automations, sceneOverrides: { unsupportedActionCount: 1 } });
    await saveScene('night', 'Late', { [PENDANT]: true });
    expect(gateway.database.homes[0]).toMatchObject({
      scenes: [{ id: 'night', name: 'Late', unsupportedActionCount: 1 }],
      automations: [{ sceneIds: ['night'] }],
    });
  });

  it('keeps an action that no control shows', async () => {
    const childLock = 'wall.thermostat.lockPhysicalControls';
    const setpoint = 'wall.thermostat.targetTemperature';
    await startWithNight({
      accessories: [buildThermostat('Wall', { lockPhysicalControls: 0 })],
      scenes: [buildScene('Night', { [childLock]: 1 })],
    });
    await saveScene('night', 'Night', { [setpoint]: 18 });
    expect(getSavedScenes()[0]?.targets).toEqual({ [childLock]: 1, [setpoint]: 18 });
  });
});

it('refuses a mode that the thermostat does not list', async () => {
  const mode = { value: 0, validValues: [0, 1] };
  await startWithNight({
    accessories: [buildThermostat('Wall', { targetHeatingCoolingState: mode })],
    scenes: [],
  });
  const result = await saveScene(null, 'Cool', { 'wall.thermostat.targetHeatingCoolingState': 2 });
  expect(result).toEqual({ isSaved: false, reason: 'invalidValue' });
});

describe('a scene that an automation runs', () => {
  const startWithAutomation = (enabled: boolean, options: SceneHomeOptions = {}) =>
    startWithNight({
      automations: [buildAutomation('Bedtime', BEDTIME, ['night'], { enabled })],
      ...options,
    });
  const freeTier = { freeAccessoryId: 'lamp' };

  it('asks before it gains an unlock', async () => {
    await startWithAutomation(true);
    void saveScene('night', 'Night', { [LOCK]: LockState.unsecured });
    expect(stores.control.state.getState().prompt).toMatchObject({ type: 'confirmation' });
  });

  it('cannot gain another accessory on the free tier', async () => {
    await startWithAutomation(true, freeTier);
    const result = await saveScene('night', 'Night', { ...NIGHT_TARGETS, [PENDANT]: true });
    expect(result).toEqual({ isSaved: false, reason: 'blocked' });
  });

  it('can gain another accessory on the free tier while the automation is off', async () => {
    await startWithAutomation(false, freeTier);
    expect((await saveScene('night', 'Night', { [PENDANT]: true })).isSaved).toBe(true);
  });

  it('can change the accessories that it already has on the free tier', async () => {
    await startWithAutomation(true, freeTier);
    expect((await saveScene('night', 'Late', { [BLIND]: 50 })).isSaved).toBe(true);
  });
});

describe('deleting a scene', () => {
  it('is allowed on the free tier', async () => {
    await startWithNight({ freeAccessoryId: 'pendant' });
    await stores.scenes.deleteScene('night');
    expect(listVisibleScenes(app)).toEqual([]);
  });

  it('is refused for a built-in scene', async () => {
    await startWithNight({ sceneOverrides: { origin: 'builtIn' } });
    const result = await stores.scenes.deleteScene('night');
    expect(result).toEqual({ isSaved: false, reason: 'builtInScene' });
  });
});
