import { moveFolder, moveScene } from '@/domain/scene/sceneOrder';

import { buildScene } from '../../../../../dev/builders';
import type { RunningStores } from '../../../../../tests/support/startAppStores';
import {
  LAMP,
  listVisibleScenes,
  startSceneStores,
} from '../../../../../tests/support/startSceneStores';
import type { SceneStore } from './createSceneStore';

let app: RunningStores;
let scenes: SceneStore;

const getLayout = () => listVisibleScenes(app).map(({ folder, name }) => `${folder ?? ''}/${name}`);

beforeEach(async () => {
  app = await startSceneStores({
    scenes: [
      ...['A', 'B', 'C', 'D', 'E'].map((name) => buildScene(name, { [LAMP]: true })),
      buildScene('Empty', {}, { origin: 'builtIn' }),
      buildScene('Private', { [LAMP]: true }, { origin: 'automationOwned' }),
    ],
  });
  ({ scenes } = app.stores);
  await scenes.updateSceneMeta('b', { folder: 'Day' });
  await scenes.updateSceneMeta('c', { folder: 'Day' });
  await scenes.updateSceneMeta('d', { folder: 'Night' });
});

it('lists folders first, and no empty or automation-owned scene', () => {
  expect(getLayout()).toEqual(['Day/B', 'Day/C', 'Night/D', '/A', '/E']);
});

it('keeps the position of a scene whose icon changes', async () => {
  await scenes.updateSceneMeta('e', { icon: 'music' });
  expect(getLayout()).toEqual(['Day/B', 'Day/C', 'Night/D', '/A', '/E']);
});

it('puts a moved scene last in its new folder, and drops the emptied folder', async () => {
  await scenes.updateSceneMeta('d', { folder: 'Day' });
  expect(getLayout()).toEqual(['Day/B', 'Day/C', 'Day/D', '/A', '/E']);
});

it('reuses a folder whose name differs only in case', async () => {
  await scenes.updateSceneMeta('a', { folder: 'NIGHT' });
  expect(getLayout()).toContain('Night/A');
});

it('renames a folder in place', async () => {
  await scenes.renameFolder('home', 'Day', 'DAY');
  expect(getLayout()).toEqual(['DAY/B', 'DAY/C', 'Night/D', '/A', '/E']);
});

it('keeps the scenes of a removed folder', async () => {
  await scenes.removeFolder('home', 'Day');
  expect(getLayout()).toEqual(['Night/D', '/A', '/E', '/B', '/C']);
});

it('moves the last scene of a folder down into the next folder', async () => {
  await scenes.arrangeScenes('home', moveScene(listVisibleScenes(app), 'c', 1) ?? []);
  expect(getLayout()).toEqual(['Day/B', 'Night/C', 'Night/D', '/A', '/E']);
});

it('cannot move the first scene up', () => {
  expect(moveScene(listVisibleScenes(app), 'b', -1)).toBeNull();
});

it('swaps a folder with its neighbor', async () => {
  await scenes.arrangeScenes('home', moveFolder(listVisibleScenes(app), 'Night', -1) ?? []);
  expect(getLayout()).toEqual(['Night/D', 'Day/B', 'Day/C', '/A', '/E']);
});

it('keeps the layout after a relaunch in which every id has changed', async () => {
  app.stop();
  app.fakes.homeGateway.regenerateIds();
  app = await app.relaunch();
  expect(getLayout()).toEqual(['Day/B', 'Day/C', 'Night/D', '/A', '/E']);
});
