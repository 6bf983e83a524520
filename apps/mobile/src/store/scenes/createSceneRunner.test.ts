import { LockState } from '@/domain/hap/enumValues';
import type { Scene } from '@/domain/home/types';
import type { SceneReport } from '@/domain/scene/sceneReport';
import type { AppStores } from '@/store/createAppStores';

import { buildBlind, buildLight, buildScene } from '../../../../../dev/builders';
import type { FakeAppLifecycle } from '../../../../../dev/fakes/FakeAppLifecycle';
import type { FakeHomeGateway } from '../../../../../dev/fakes/homeGateway/FakeHomeGateway';
import type { AccessoryFault } from '../../../../../dev/fakes/homeGateway/FaultInjector';
import {
  BLIND,
  LAMP,
  LAMP_BRIGHTNESS,
  LAMP_HUE,
  LOCK,
  PENDANT,
  startSceneStores,
  type SceneHomeOptions,
  type Targets,
} from '../../../../../tests/support/startSceneStores';

let stores: AppStores;
let gateway: FakeHomeGateway;
let appLifecycle: FakeAppLifecycle;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

async function startWithScene(
  targets: Targets,
  { sceneOverrides, ...options }: SceneHomeOptions & { sceneOverrides?: Partial<Scene> } = {},
) {
  const scenes = [
    buildScene('Night', targets, sceneOverrides),
    buildScene('Dark', { [LAMP]: false }),
  ];
  const app = await startSceneStores({ scenes, ...options });
  ({ stores } = app);
  ({ homeGateway: gateway, appLifecycle } = app.fakes);
}

/** The value of `request` if it settles within `durationMs`, and otherwise undefined. */
async function settleWithin<Result>(
  request: Promise<Result>,
  durationMs = 10_000,
): Promise<Result | undefined> {
  let result: Result | undefined;
  void request.then((value) => (result = value));
  await advanceTime(durationMs);
  return result;
}

const runNight = (durationMs?: number) => settleWithin(stores.scenes.runScene('night'), durationMs);

async function getRunReport(durationMs?: number): Promise<SceneReport> {
  const result = await runNight(durationMs);
  if (result?.status !== 'completed') throw new Error(`The run's status is ${result?.status}`);
  return result.report;
}

const getStatuses = ({ outcomes }: SceneReport) =>
  Object.fromEntries(outcomes.map(({ accessoryId, status }) => [accessoryId, status]));

describe('a scene run', () => {
  it('reports lights as soon as they have been read back', async () => {
    await startWithScene({ [LAMP]: true, [PENDANT]: true });
    const report = await getRunReport(0);
    expect(getStatuses(report)).toEqual({ lamp: 'reached', pendant: 'reached' });
  });

  it('updates the live values, which the platform does not echo', async () => {
    await startWithScene({ [LAMP]: true });
    await runNight();
    expect(stores.values.live.getValue(LAMP)).toBe(true);
  });

  it('updates the live values when the platform applies it after the timeout', async () => {
    await startWithScene({ [LAMP]: true });
    gateway.setFault('lamp', { kind: 'delay', delayMs: 12_000 });
    await runNight(100);
    gateway.setFault('lamp', null);
    await advanceTime(12_000);
    expect(stores.values.live.getValue(LAMP)).toBe(true);
  });

  it('reports no failure from a read-back that spanned the background', async () => {
    await startWithScene({ [LAMP]: true });
    gateway.setFault('lamp', { kind: 'hang' });
    setTimeout(() => appLifecycle.moveToBackground(), 100);
    expect(await runNight()).toEqual({ status: 'interrupted' });
  });

  it('counts hue 0 and brightness 49 as having reached 359 and 50', async () => {
    await startWithScene({ [LAMP_HUE]: 359, [LAMP_BRIGHTNESS]: 50 });
    gateway.setFault('lamp', { kind: 'refuse' });
    gateway.setValue(LAMP_HUE, 0);
    gateway.setValue(LAMP_BRIGHTNESS, 49);
    expect(getStatuses(await getRunReport())).toEqual({ lamp: 'reached' });
  });

  it('waits for a bulb that is still fading', async () => {
    await startWithScene({ [LAMP_BRIGHTNESS]: 80 });
    gateway.setFault('lamp', { kind: 'refuse' });
    setTimeout(() => gateway.setValue(LAMP_BRIGHTNESS, 80), 900);
    expect(getStatuses(await getRunReport())).toEqual({ lamp: 'reached' });
  });

  it.each([
    ['refuse', 'notReached'],
    ['unreachable', 'noResponse'],
    ['hang', 'noResponse'],
  ] as const)(
    'reports only the accessory with the fault "%s" as %s',
    async (kind, expectedStatus) => {
      await startWithScene({ [LAMP]: true, [PENDANT]: true });
      gateway.setFault('lamp', { kind });
      const report = await getRunReport();
      expect(getStatuses(report)).toEqual({ lamp: expectedStatus, pendant: 'reached' });
    },
  );

  it('counts a slow accessory that answers within the timeout', async () => {
    await startWithScene({ [LAMP]: true });
    gateway.setFault('lamp', { kind: 'delay', delayMs: 6_000 });
    expect(getStatuses(await getRunReport())).toEqual({ lamp: 'reached' });
  });

  it('reports 50 accessories, one of them dead, within the one timeout', async () => {
    const accessories = Array.from({ length: 50 }, (_, index) => buildLight(`Light ${index}`));
    const targets = Object.fromEntries(accessories.map(({ id }) => [`${id}.lightbulb.on`, true]));
    await startWithScene(targets, { accessories });
    gateway.faults.latencyMs = 400;
    gateway.setFault('light-7', { kind: 'hang' });
    const report = await getRunReport(10_000);
    expect(report.outcomes.filter(({ status }) => status !== 'reached')).toEqual([
      { accessoryId: 'light-7', status: 'noResponse' },
    ]);
  });

  it('lists a lock that jams a moment after accepting its target', async () => {
    await startWithScene({ [LOCK]: LockState.secured });
    gateway.setFault('lock', { kind: 'jam' });
    expect(getStatuses(await getRunReport())).toEqual({ lock: 'jammed' });
  });

  it('waits for the bolt of a slow lock', async () => {
    await startWithScene({ [LOCK]: LockState.secured });
    gateway.setValue('lock.lockMechanism.lockCurrentState', LockState.unsecured);
    gateway.travelTimeScale = 5;
    expect(await runNight(4_000)).toBeUndefined();
  });

  it('fails a lock whose bolt never arrives', async () => {
    await startWithScene({ [LOCK]: LockState.secured });
    gateway.setValue('lock.lockMechanism.lockCurrentState', LockState.unsecured);
    gateway.travelTimeScale = 60;
    expect(getStatuses(await getRunReport())).toEqual({ lock: 'notReached' });
  });

  it('counts a lock that recovers from an earlier jam', async () => {
    await startWithScene({ [LOCK]: LockState.secured });
    gateway.setValue('lock.lockMechanism.lockCurrentState', LockState.jammed);
    expect(getStatuses(await getRunReport())).toEqual({ lock: 'reached' });
  });

  it('counts a blind that is still travelling', async () => {
    await startWithScene({ [BLIND]: 100 });
    gateway.travelTimeScale = 10;
    expect(getStatuses(await getRunReport())).toEqual({ blind: 'reached' });
  });

  it('lists a blind that meets an obstruction', async () => {
    const accessories = [buildBlind('Blind', { obstructionDetected: false })];
    await startWithScene({ [BLIND]: 100 }, { accessories });
    gateway.setFault('blind', { kind: 'jam' });
    expect(getStatuses(await getRunReport())).toEqual({ blind: 'obstructed' });
  });

  it('flags a platform error when some actions cannot be read back', async () => {
    await startWithScene({}, { sceneOverrides: { unsupportedActionCount: 1 } });
    gateway.failCall('runScene', { reason: 'sceneFailed' });
    expect((await getRunReport()).hasUnverifiedFailure).toBe(true);
  });

  it('ignores a second tap while it runs', async () => {
    await startWithScene({ [LOCK]: LockState.secured });
    await runNight(100);
    expect(await runNight(0)).toEqual({ status: 'alreadyRunning' });
  });

  it('reports nothing once a later scene has set the same accessory', async () => {
    await startWithScene({ [LAMP]: true, [LOCK]: LockState.secured });
    setTimeout(() => stores.scenes.runScene('dark'), 100);
    expect(await runNight()).toEqual({ status: 'superseded' });
  });

  it('still lists a jammed lock after a later scene has set one of its lights', async () => {
    await startWithScene({ [LAMP]: true, [LOCK]: LockState.secured });
    gateway.setFault('lock', { kind: 'jam' });
    setTimeout(() => stores.scenes.runScene('dark'), 100);
    expect(getStatuses(await getRunReport())).toEqual({ lock: 'jammed' });
  });

  it('sends nothing when the user declines to unlock', async () => {
    await startWithScene({ [LAMP]: true, [LOCK]: LockState.unsecured });
    await runNight(0);
    stores.control.answerPrompt(false);
    await advanceTime(10_000);
    expect(gateway.recordedWrites).toEqual([]);
  });
});

describe('a retry', () => {
  async function runAndRetry(
    accessoryId: string,
    fault: AccessoryFault,
    faultDuringRetry: AccessoryFault | null,
  ) {
    await startWithScene({ [LAMP]: true, [PENDANT]: true, [LOCK]: LockState.secured });
    gateway.setFault(accessoryId, fault);
    const report = await getRunReport();
    gateway.setFault(accessoryId, faultDuringRetry);
    gateway.recordedWrites.length = 0;
    const request = stores.scenes.retryFailures(report);
    await advanceTime(10_000);
    return request;
  }

  it('writes only to the accessories that failed', async () => {
    await runAndRetry('lamp', { kind: 'refuse' }, null);
    expect(gateway.recordedWrites).toEqual([{ characteristicId: LAMP, value: true }]);
  });

  it('completes the report when the lock is freed', async () => {
    const report = await runAndRetry('lock', { kind: 'jam' }, null);
    expect(getStatuses(report)).toEqual({ lamp: 'reached', pendant: 'reached', lock: 'reached' });
  });

  it('shows its failure after the report was dismissed', async () => {
    await startWithScene({ [LAMP]: true });
    gateway.setFault('lamp', { kind: 'hang' });
    void stores.scenes.presentReport(await getRunReport());
    void stores.scenes.retryPresentedReport();
    stores.scenes.dismissReport();
    await advanceTime(10_000);
    expect(stores.scenes.reportState.getState().report).toMatchObject({ sceneId: 'night' });
  });

  it('still lists a lock that jams again', async () => {
    const report = await runAndRetry('lock', { kind: 'jam' }, { kind: 'jam' });
    expect(getStatuses(report).lock).toBe('jammed');
  });
});

describe('on the free tier', () => {
  it('runs a scene that touches only the free accessory', async () => {
    await startWithScene({ [LAMP]: true }, { freeAccessoryId: 'lamp' });
    expect((await runNight())?.status).toBe('completed');
  });

  it('blocks a scene that touches another accessory', async () => {
    await startWithScene({ [LAMP]: true, [PENDANT]: true }, { freeAccessoryId: 'lamp' });
    expect(await runNight()).toEqual({ status: 'blocked' });
    expect(gateway.recordedWrites).toEqual([]);
  });

  it('blocks a scene with an action that could touch any accessory', async () => {
    const sceneOverrides = { unsupportedActionCount: 1 };
    await startWithScene({ [LAMP]: true }, { freeAccessoryId: 'lamp', sceneOverrides });
    await runNight();
    expect(stores.control.state.getState().prompt).toEqual({ type: 'paywall' });
    expect(gateway.recordedWrites).toEqual([]);
  });

  it('makes the only accessory of a scene the free one', async () => {
    await startWithScene({ [LAMP]: true }, { freeAccessoryId: null });
    await runNight();
    expect(stores.entitlement.record.getValue().freeAccessory?.id).toBe('lamp');
  });

  it.each(['refuse', 'unreachable'] as const)(
    'gives the choice back after the fault "%s"',
    async (kind) => {
      await startWithScene({ [LAMP]: true }, { freeAccessoryId: null });
      gateway.setFault('lamp', { kind });
      await runNight();
      expect(stores.entitlement.record.getValue().freeAccessory).toBeNull();
    },
  );

  it('keeps the choice when the scene only times out', async () => {
    await startWithScene({ [LAMP]: true }, { freeAccessoryId: null });
    gateway.setFault('lamp', { kind: 'hang' });
    await runNight();
    expect(stores.entitlement.record.getValue().freeAccessory?.id).toBe('lamp');
  });

  it('keeps the choice when the accessory accepts the scene and misses its target', async () => {
    await startWithScene({ [LOCK]: LockState.secured }, { freeAccessoryId: null });
    gateway.setValue('lock.lockMechanism.lockCurrentState', LockState.unsecured);
    gateway.travelTimeScale = 60;
    await runNight();
    expect(stores.entitlement.record.getValue().freeAccessory?.id).toBe('lock');
  });
});
