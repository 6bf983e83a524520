import { LockState } from '@/domain/hap/enumValues';
import { createHomeIndex } from '@/domain/home/HomeIndex';

import {
  buildAutomation,
  buildBlind,
  buildBridge,
  buildHome,
  buildLight,
  buildLock,
  buildScene,
  buildSensor,
} from '../../../../../dev/builders';
import { createValueSource } from '../../../../../tests/support/indexAccessories';
import { findAccessoriesWithoutCode } from './findAccessoriesWithoutCode';
import { createHealthChecks, findHealthIssues } from './healthChecks';

function findIssueTypes(accessories, homeOptions = {}) {
  const home = buildHome({ rooms: { Room: accessories }, ...homeOptions });
  const index = createHomeIndex([home]);
  const isResponding = (id) => index.accessoriesById.get(id).reachable;
  const values = { ...createValueSource(index), isResponding };
  return findHealthIssues(createHealthChecks(index, home), values).map(({ type }) => type);
}

const buildBridgedLight = (name, reachable) => buildLight(name, {}, { bridgeId: 'hub', reachable });

describe('accessories', () => {
  it('finds nothing in a healthy home', () => {
    expect(findIssueTypes([buildLock('Lock'), buildSensor('Smoke', 'smokeSensor')])).toEqual([]);
  });

  it('lists the most urgent issue first', () => {
    const accessories = [
      buildSensor('Motion', 'motionSensor', { statusLowBattery: 1 }),
      buildLight('Lamp', {}, { reachable: false }),
      buildBlind('Blind', { obstructionDetected: true }),
      buildLock('Lock', { lockCurrentState: LockState.jammed }),
      buildSensor('Leak', 'leakSensor', { leakDetected: 1 }),
    ];
    expect(findIssueTypes(accessories)).toEqual([
      'alarm',
      'jammed',
      'obstructed',
      'noResponse',
      'lowBattery',
    ]);
  });

  it('groups the accessories of a bridge when none of them responds', () => {
    const lights = [buildBridgedLight('A', false), buildBridgedLight('B', false)];
    expect(findIssueTypes([buildBridge('Hub'), ...lights])).toEqual(['bridgeDown']);
  });

  it('does not blame a bridge while one of its accessories responds', () => {
    const lights = [buildBridgedLight('A', false), buildBridgedLight('B', true)];
    expect(findIssueTypes([buildBridge('Hub'), ...lights])).toEqual(['noResponse']);
  });

  it('reports a bridge that has a control when only the bridge does not respond', () => {
    const hub = buildLight('Hub', {}, { isBridge: true, reachable: false });
    expect(findIssueTypes([hub, buildBridgedLight('A', true)])).toEqual(['noResponse']);
  });

  it('does not blame a bridge whose own control responds', () => {
    const hub = buildLight('Hub', {}, { isBridge: true });
    const lights = [buildBridgedLight('A', false), buildBridgedLight('B', false)];
    expect(findIssueTypes([hub, ...lights])).toEqual(['noResponse', 'noResponse']);
  });

  it('does not blame a responding bridge for its only accessory', () => {
    expect(findIssueTypes([buildBridge('Hub'), buildBridgedLight('A', false)])).toEqual([
      'noResponse',
    ]);
  });
});

describe('automations', () => {
  const scenes = [
    buildScene('On', { 'lamp.lightbulb.on': true }),
    buildScene('Off', { 'lamp.lightbulb.on': false }),
    buildScene('Empty', {}),
  ];
  const scheduleScene = (sceneId, time, days, overrides = {}) =>
    buildAutomation(`${sceneId} ${time} ${days.join()}`, { time, days }, [sceneId], overrides);
  const findTypes = (automations, hubState = 'connected') =>
    findIssueTypes([buildLight('Lamp')], { scenes, automations, hubState });
  const turnOn = scheduleScene('on', '19:00', [1, 5]);

  it('reports a missing hub once for all automations', () => {
    const automations = [turnOn, scheduleScene('off', '23:00', [1])];
    expect(findTypes(automations, 'notAvailable')).toEqual(['automationsBlocked']);
  });

  it('does not report a missing hub in a home with no automation', () => {
    expect(findTypes([], 'notAvailable')).toEqual([]);
  });

  it('reports an automation whose scene is empty', () => {
    expect(findTypes([scheduleScene('empty', '08:00', [1])])).toEqual(['automationsBlocked']);
  });

  it('reports two automations that set one accessory differently at the same time', () => {
    expect(findTypes([turnOn, scheduleScene('off', '19:00', [5])])).toEqual(['automationConflict']);
  });

  it.each([
    ['on different days', scheduleScene('off', '19:00', [2])],
    ['at different times', scheduleScene('off', '19:01', [5])],
    ['that agree', scheduleScene('on', '19:00', [5])],
    ['of which one is off', scheduleScene('off', '19:00', [5], { enabled: false })],
  ])('accepts two automations %s', (_name, other) => {
    expect(findTypes([turnOn, other])).toEqual([]);
  });
});

describe('setup codes', () => {
  const accessories = [buildBridge('Hub'), buildBridgedLight('A', true), buildLight('Lamp')];
  const findIds = (...idsWithCode) =>
    findAccessoriesWithoutCode(
      buildHome({ rooms: { Room: accessories } }),
      new Set(idsWithCode),
    ).map(({ id }) => id);

  it('suggests one code for a bridge and its accessories', () => {
    expect(findIds()).toEqual(['hub', 'lamp']);
  });

  it('counts a code that is linked to a bridged accessory for its bridge', () => {
    expect(findIds('a')).toEqual(['lamp']);
  });
});
