import { DoorState } from '@/domain/hap/enumValues';
import type { SceneReport } from '@/domain/scene/sceneReport';
import type { SceneStore } from '@/store/scenes/createSceneStore';

import { buildGarageDoor, buildLight, buildScene } from '../../../../../dev/builders';
import type { FakeHomeGateway } from '../../../../../dev/fakes/homeGateway/FakeHomeGateway';
import { LAMP, startSceneStores } from '../../../../../tests/support/startSceneStores';

const GARAGE = 'garage.garageDoorOpener.targetDoorState';

let scenes: SceneStore;
let gateway: FakeHomeGateway;

async function getRunReport(durationMs: number): Promise<SceneReport> {
  const request = scenes.runScene('leaving');
  await jest.advanceTimersByTimeAsync(durationMs);
  const result = await request;
  if (result.status !== 'completed') throw new Error(`The run's status is ${result.status}`);
  return result.report;
}

const getGarageStatus = ({ outcomes }: SceneReport) =>
  outcomes.find(({ accessoryId }) => accessoryId === 'garage')?.status;

describe('a garage door that takes 20 s to close', () => {
  beforeEach(async () => {
    const openState = { currentDoorState: DoorState.open, targetDoorState: DoorState.open };
    const app = await startSceneStores({
      accessories: [buildGarageDoor('Garage', openState), buildLight('Lamp')],
      scenes: [buildScene('Leaving', { [GARAGE]: DoorState.closed, [LAMP]: true })],
    });
    ({ scenes } = app.stores);
    gateway = app.fakes.homeGateway;
    gateway.travelTimeScale = 5;
  });

  it('is done once it has closed', async () => {
    expect(getGarageStatus(await getRunReport(21_000))).toBe('reached');
  });

  it('is listed when it is obstructed after the timeout', async () => {
    gateway.setFault('garage', { kind: 'jam' });
    expect(getGarageStatus(await getRunReport(21_000))).toBe('obstructed');
  });

  it('fails if it never arrives', async () => {
    setTimeout(() => gateway.stopTravel(), 1_000);
    expect(getGarageStatus(await getRunReport(45_000))).toBe('notReached');
  });

  it('does not delay the report of a dead accessory', async () => {
    gateway.setFault('lamp', { kind: 'hang' });
    expect(getGarageStatus(await getRunReport(10_000))).toBe('moving');
  });

  describe('during a retry', () => {
    let retriedReport: SceneReport;

    beforeEach(async () => {
      gateway.setFault('lamp', { kind: 'hang' });
      const report = await getRunReport(10_000);
      gateway.setFault('lamp', null);
      gateway.recordedWrites.length = 0;
      const request = scenes.retryFailures(report);
      await jest.advanceTimersByTimeAsync(11_000);
      retriedReport = await request;
    });

    it('receives no second write', () => {
      expect(gateway.recordedWrites).toEqual([{ characteristicId: LAMP, value: true }]);
    });

    it('is followed until it has closed', () => {
      expect(getGarageStatus(retriedReport)).toBe('reached');
    });
  });
});
