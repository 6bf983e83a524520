import { getVisibleScenes } from '@/domain/scene/sceneSections';

import { buildLight } from '../../../../../dev/builders';
import {
  exportText,
  importText,
  serializeDevice,
  startConfiguredDevice,
  startNewDevice,
} from '../../../../../tests/support/backupHelpers';
import type { RunningStores } from '../../../../../tests/support/startAppStores';

let source: RunningStores;
let text: string;

const getHomes = ({ stores }: RunningStores) => stores.home.getIndex().homes;
const getFavoriteIds = ({ stores }: RunningStores) =>
  stores.favorites.record.getValue().map(({ reference }) => reference.id);

/** The scenes and automations of the device, with no ids. */
function describeRoutines(app: RunningStores) {
  const { home, scenes, automations } = app.stores;
  const index = home.getIndex();
  const getTargets = (sceneId: string) =>
    index.scenesById.get(sceneId)?.actions.map(({ targetValue }) => targetValue);
  return index.homes.map(({ id, automations: homeAutomations }) => ({
    scenes: getVisibleScenes(
      index,
      id,
      scenes.record.getValue(),
      automations.record.getValue(),
    ).map((scene) => [scene.name, scene.folder, scene.icon, getTargets(scene.id)]),
    automations: homeAutomations
      .map(({ name, trigger, sceneIds }) => [name, trigger, sceneIds.map(getTargets)])
      .sort(),
  }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  source = await startConfiguredDevice();
  text = await exportText(source);
});

describe('on the same device', () => {
  it('finds nothing to restore straight after the export', async () => {
    const report = await importText(source, text);
    expect(new Set(report.map(({ status }) => status))).toEqual(new Set(['unchanged']));
  });

  it('changes nothing before the confirmation', async () => {
    await source.stores.scenes.deleteScene('read');
    const stateBefore = serializeDevice(source);
    source.fakes.backupFileTransfer.fileToPick = { text };
    await source.stores.backup.startImport();
    expect(serializeDevice(source)).toBe(stateBefore);
  });

  it('returns a favorite to its position, and keeps one that was added since', async () => {
    const expectedIds = [...getFavoriteIds(source), 'curtains.windowCovering'];
    await source.stores.favorites.unpinService('curtains.windowCovering2');
    await source.stores.favorites.pinService('curtains.windowCovering');
    await importText(source, text);
    expect(getFavoriteIds(source)).toEqual(expectedIds);
  });

  it('returns a deleted scene to its folder and position', async () => {
    const expectedScenes = describeRoutines(source)[0]?.scenes;
    await source.stores.scenes.deleteScene('night');
    await importText(source, text);
    expect(describeRoutines(source)[0]?.scenes).toEqual(expectedScenes);
  });

  it('returns a deleted scene to its automation, switched off', async () => {
    await source.stores.scenes.deleteScene('night');
    await importText(source, text);
    const { automationsById, scenesById } = source.stores.home.getIndex();
    const { enabled, sceneIds = [] } = automationsById.get('bedtime') ?? {};
    expect([enabled, sceneIds.map((id) => scenesById.get(id)?.name)]).toEqual([false, ['Night']]);
  });

  it('changes nothing in a second import', async () => {
    await source.stores.scenes.deleteScene('night');
    await importText(source, text);
    const stateAfterFirstImport = serializeDevice(source);
    await importText(source, text);
    expect(serializeDevice(source)).toBe(stateAfterFirstImport);
  });

  it('keeps a scene that was edited since', async () => {
    const actions = [{ characteristicId: 'lamp.lightbulb.brightness', targetValue: 10 }];
    const draft = { homeId: 'home', sceneId: 'read', name: 'Read', folder: 'Day', icon: null };
    await source.stores.scenes.saveScene({ ...draft, actions });
    const expected = describeRoutines(source);
    await importText(source, text);
    expect(describeRoutines(source)).toEqual(expected);
  });
});

describe('on a new device', () => {
  it('pins the same services, even one of two with the same name', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    expect(getFavoriteIds(app)).toEqual(getFavoriteIds(source).map(app.mapId));
  });

  it('rebuilds the scenes and the automations', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    expect(describeRoutines(app)).toEqual(describeRoutines(source));
  });

  it('leaves the automations switched off', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    expect(getHomes(app)[0]?.automations.map(({ enabled }) => enabled)).toEqual([false, false]);
  });

  it('moves no accessory', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    expect(app.fakes.homeGateway.recordedWrites).toEqual([]);
  });

  it('links a code to the new id of its accessory', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    expect(app.stores.vault.state.getState().summaries).toMatchObject([
      { accessory: { id: app.mapId('door') } },
    ]);
  });

  it('counts what refers to an unknown accessory', async () => {
    const app = await startNewDevice((fakes) => fakes.homeGateway.removeAccessory('door'));
    const report = await importText(app, text);
    expect(report.filter(({ status }) => status === 'skipped')).toMatchObject([
      { category: 'favorites', name: 'Door', reason: 'unknownAccessory' },
      { category: 'actions', name: 'Door (Night)', reason: 'unknownAccessory' },
    ]);
  });

  it('restores a code whose accessory is unknown', async () => {
    const app = await startNewDevice((fakes) => fakes.homeGateway.removeAccessory('door'));
    await importText(app, text);
    expect(app.stores.vault.state.getState().summaries).toMatchObject([
      { accessory: { accessoryName: 'Door' } },
    ]);
  });

  it('does not guess between two accessories that match', async () => {
    const app = await startNewDevice(({ homeGateway }) => {
      homeGateway.addAccessory('home', buildLight('Twin', { brightness: 50 }));
      homeGateway.editExternally((database) => {
        Object.assign(database.getAccessory('twin'), { name: 'Lamp', roomId: 'lounge' });
        database.getService('twin.lightbulb').name = 'Lamp';
      });
    });
    await importText(app, text);
    expect(getFavoriteIds(app)).toHaveLength(2);
  });

  it('restores only the codes into a home with another name', async () => {
    const app = await startNewDevice((fakes) =>
      fakes.homeGateway.updateHome('home', { name: 'Flat' }),
    );
    const report = await importText(app, text);
    expect(report.filter(({ status }) => status !== 'skipped')).toMatchObject([
      { category: 'setupCodes', status: 'restored' },
    ]);
  });

  it('skips the HomeKit edits for a user who is not an administrator', async () => {
    const app = await startNewDevice(({ homeGateway }) =>
      homeGateway.updateHome('home', { isAdministrator: false }),
    );
    const report = await importText(app, text);
    const expected = { status: 'skipped', reason: 'notAdministrator' };
    expect(report.filter(({ category }) => category === 'scenes')).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('skips the codes while the vault cannot be read', async () => {
    const app = await startNewDevice((fakes) => fakes.secureStorage.failReads());
    expect((await importText(app, text))[0]).toMatchObject({ reason: 'vaultUnavailable' });
  });

  it('lists a code that could not be saved as failed', async () => {
    const app = await startNewDevice((fakes) => fakes.secureStorage.failWritesAfter(1));
    expect((await importText(app, text))[0]).toMatchObject({ status: 'failed', name: 'Door' });
  });
});

describe('after an interruption', () => {
  const EDIT_NUMBERS = Array.from({ length: 13 }, (_, index) => index + 1);

  it.each(EDIT_NUMBERS)('a second import finishes from edit %i', async (callNumber) => {
    let app: RunningStores = await startNewDevice();
    app.fakes.homeGateway.failCall('anyEdit', { callNumber, isPersistent: true });
    expect((await importText(app, text)).map(({ status }) => status)).toContain('failed');
    app.fakes.homeGateway.faults.clearCallFailures();
    app = await app.relaunch();
    await importText(app, text);
    expect(describeRoutines(app)).toEqual(describeRoutines(source));
  });
});

describe('renames', () => {
  beforeEach(async () => {
    await source.stores.homeEdits.renameObject('room', 'lounge', 'Snug');
    await source.stores.homeEdits.renameControl('lamp.lightbulb', 'Floor lamp');
    text = await exportText(source);
  });

  it('are applied where the old names still hold', async () => {
    const app = await startNewDevice();
    await importText(app, text);
    const { roomsById, accessoriesById } = app.stores.home.getIndex();
    expect(roomsById.get(app.mapId('lounge'))?.name).toBe('Snug');
    expect(accessoriesById.get(app.mapId('lamp'))?.name).toBe('Floor lamp');
  });

  it('reach the next backup of a device whose home already has the new names', async () => {
    const app = await startNewDevice(({ homeGateway }) =>
      homeGateway.updateAccessory('lamp', { name: 'Floor lamp' }),
    );
    await importText(app, text);
    const { renames } = JSON.parse(await exportText(app));
    expect(renames[app.mapId('lamp')]).toMatchObject({ oldName: 'Lamp', newName: 'Floor lamp' });
  });

  it('do not hide a favorite that still has its old names', async () => {
    const app = await startNewDevice();
    app.fakes.homeGateway.failCall('anyEdit', { isPersistent: true });
    await importText(app, text);
    expect(getFavoriteIds(app)).toContain(app.mapId('lamp.lightbulb'));
  });

  it('leave a name that was changed since', async () => {
    source.fakes.homeGateway.updateAccessory('lamp', { name: 'Tall lamp' });
    const report = await importText(source, text);
    expect(report).toContainEqual(expect.objectContaining({ reason: 'renamedSince' }));
    expect(source.stores.home.getIndex().accessoriesById.get('lamp')?.name).toBe('Tall lamp');
  });
});

describe('an automation with a generated name', () => {
  const getMorningAutomations = (app: RunningStores) =>
    getHomes(app)[0]?.automations.filter(({ name }) => name.startsWith('Porchlight 0700')) ?? [];

  async function replaceMorningAutomation(): Promise<void> {
    const { automations } = source.stores;
    await automations.deleteAutomation(getMorningAutomations(source)[0]?.id ?? '');
    await automations.saveAutomation({
      homeId: 'home',
      automationId: null,
      schedule: { time: '07:00', days: [6, 7] },
      action: { kind: 'scene', sceneId: 'read' },
    });
  }

  it('is restored beside a different one that was created at the same time', async () => {
    await replaceMorningAutomation();
    await importText(source, text);
    expect(getMorningAutomations(source).map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  it('is not restored again under its new name', async () => {
    await replaceMorningAutomation();
    await importText(source, text);
    await importText(source, text);
    expect(getMorningAutomations(source)).toHaveLength(2);
  });

  it('is recognized after every id changes', async () => {
    source.fakes.homeGateway.regenerateIds();
    await importText(source, text);
    expect(getMorningAutomations(source)).toHaveLength(1);
  });
});
