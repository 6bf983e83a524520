import { getFavoriteControls } from '@/domain/favorite/favorites';

import { buildLight } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

let app, gateway;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getStoredNames = () =>
  app.stores.favorites.record.getValue().map(({ reference }) => reference.accessoryName);
const getVisibleNames = () =>
  getFavoriteControls(app.stores.home.getIndex(), app.stores.favorites.record.getValue()).map(
    ({ name }) => name,
  );

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startAppStores(['A', 'B', 'C'].map((name) => buildLight(name)));
  gateway = app.fakes.homeGateway;
  for (const id of ['a', 'b', 'c']) await app.stores.favorites.pinService(`${id}.lightbulb`);
});

it('keeps a hidden favorite at its index when the others are reordered', async () => {
  await app.stores.favorites.reorderServices(['c.lightbulb', 'a.lightbulb']);
  expect(getStoredNames()).toEqual(['C', 'B', 'A']);
});

it('keeps every favorite while the home list is empty', async () => {
  gateway.setHomeListEmpty(true);
  await flushPromises();
  expect(getStoredNames()).toEqual(['A', 'B', 'C']);
});

it('deletes the favorite of an accessory that was removed', async () => {
  gateway.removeAccessory('b');
  await flushPromises();
  expect(getStoredNames()).toEqual(['A', 'C']);
});

it('follows a rename and then a change of ids', async () => {
  gateway.updateAccessory('a', { name: 'Renamed' });
  await flushPromises();
  gateway.regenerateIds();
  app = await app.relaunch();
  expect(getVisibleNames()).toEqual(['Renamed', 'B', 'C']);
});
