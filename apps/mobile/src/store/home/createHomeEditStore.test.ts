import { buildLight } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';

let edits, home, gateway;

beforeEach(async () => {
  jest.useFakeTimers();
  const { stores, fakes } = await startAppStores([buildLight('Lamp')]);
  ({ homeEdits: edits, home } = stores);
  gateway = fakes.homeGateway;
});

it('renames the accessory and the service of a lone control', async () => {
  await edits.renameControl('lamp.lightbulb', '  Desk   lamp ');
  const { name, services } = home.getIndex().accessoriesById.get('lamp');
  expect([name, services[0].name]).toEqual(['Desk lamp', 'Desk lamp']);
});

it('records the first and the latest name of an object', async () => {
  await edits.renameObject('room', 'room', 'Study');
  await edits.renameObject('room', 'room', 'Office');
  expect(edits.renames.getValue()).toMatchObject([{ oldName: 'Room', newName: 'Office' }]);
});

it('accepts an unchanged name, which the platform would refuse', async () => {
  expect((await edits.renameObject('room', 'room', 'Room')).isSaved).toBe(true);
});

it.each([
  [' ', 'emptyName'],
  ['x'.repeat(41), 'nameTooLong'],
  ['Lamp', 'duplicateName'],
  ['Room!', 'invalidName'],
])('refuses the room name "%s" as %s', async (name, reason) => {
  expect(await edits.renameObject('room', 'room', name)).toEqual({ isSaved: false, reason });
});

it('times a rename out after 10 seconds', async () => {
  gateway.failCall('renameRoom', { reason: 'hang' });
  const result = edits.renameObject('room', 'room', 'Study');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ isSaved: false, reason: 'timedOut' });
});
