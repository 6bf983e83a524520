import { findCharacteristicsOfType } from '@/domain/accessory/accessoryStatus';
import { groupBy } from '@/domain/collection/groupBy';
import type { Control } from '@/domain/control/types';
import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import { LockState, SecurityState } from '@/domain/hap/enumValues';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Characteristic, Home } from '@/domain/home/types';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';
import { readNumber, type HomeValueSource } from '@/domain/value/ValueSource';

import { findAutomationIssues } from './findAutomationIssues';
import type { AccessoryIssue, HealthIssue } from './types';

/** Most urgent first. */
const ISSUE_ORDER: HealthIssue['type'][] = [
  'alarm',
  'triggered',
  'jammed',
  'obstructed',
  'bridgeDown',
  'noResponse',
  'lowBattery',
  'filter',
  'automationsBlocked',
  'automationConflict',
];

/** One issue that a home can have. Built once per structure, and evaluated on each value event. */
export interface HealthCheck {
  issue: HealthIssue;
  isFailing: (values: HomeValueSource) => boolean;
}

/** A check that fails while any of `characteristics` has `faultValue`. */
function createValueCheck(
  issue: AccessoryIssue,
  characteristics: (Characteristic | undefined)[],
  faultValue = 1,
): HealthCheck[] {
  const [firstCharacteristic] = characteristics;
  if (!firstCharacteristic) return [];
  return [
    {
      issue: { ...issue, id: `${issue.type}:${firstCharacteristic.id}` },
      isFailing: (values) =>
        characteristics.some((item) => readNumber(values, item) === faultValue),
    },
  ];
}

function createControlChecks(accessory: Accessory, control: Control): HealthCheck[] {
  const { current, obstruction } = control.characteristics;
  if (control.kind === 'lock') {
    return createValueCheck({ type: 'jammed', accessory, control }, [current], LockState.jammed);
  }
  if (control.kind === 'securitySystem') {
    const issue = { type: 'triggered', accessory, control } as const;
    return createValueCheck(issue, [current], SecurityState.triggered);
  }
  return createValueCheck({ type: 'obstructed', accessory, control }, [obstruction]);
}

function createAccessoryChecks(index: HomeIndex, accessory: Accessory): HealthCheck[] {
  const sensors = index.sensorsByAccessoryId.get(accessory.id) ?? [];
  const controls = index.controlsByAccessoryId.get(accessory.id) ?? [];
  const batteryFlags = findCharacteristicsOfType(accessory, CharacteristicType.statusLowBattery);
  const filterFlags = findCharacteristicsOfType(
    accessory,
    CharacteristicType.filterChangeIndication,
  );
  return [
    ...sensors.flatMap(({ kind, characteristic }) =>
      isAlarmKind(kind)
        ? createValueCheck({ type: 'alarm', accessory, sensorKind: kind }, [characteristic])
        : [],
    ),
    ...controls.flatMap((control) => createControlChecks(accessory, control)),
    ...createValueCheck({ type: 'lowBattery', accessory }, batteryFlags),
    ...createValueCheck({ type: 'filter', accessory }, filterFlags),
  ];
}

function createNoResponseCheck(
  accessory: Accessory,
  isCoveredByBridge?: HealthCheck['isFailing'],
): HealthCheck {
  return {
    issue: { id: `noResponse:${accessory.id}`, type: 'noResponse', accessory },
    isFailing: (values) => !values.isResponding(accessory.id) && !isCoveredByBridge?.(values),
  };
}

function createBridgeChecks(
  index: HomeIndex,
  bridge: Accessory,
  bridgedAccessories: Accessory[],
): HealthCheck[] {
  // Only an accessory with a control is read, so only its lack of response is evidence.
  const isObserved = ({ id }: Accessory): boolean => index.controlsByAccessoryId.has(id);
  const observed = bridgedAccessories.filter(isObserved);
  // One unresponsive accessory does not implicate a bridge that responds.
  const required = observed.length > 1 && !isObserved(bridge) ? observed : [...observed, bridge];
  const members = isObserved(bridge) ? [bridge, ...bridgedAccessories] : bridgedAccessories;
  const isBridgeDown = (values: HomeValueSource): boolean =>
    required.every(({ id }) => !values.isResponding(id));
  const id = `bridgeDown:${bridge.id}`;
  return [
    {
      issue: { id, type: 'bridgeDown', accessory: bridge, bridgedAccessories },
      isFailing: isBridgeDown,
    },
    ...members.map((accessory) => createNoResponseCheck(accessory, isBridgeDown)),
  ];
}

function createResponseChecks(index: HomeIndex, home: Home): HealthCheck[] {
  const accessoriesByBridgeId = groupBy(home.accessories, ({ bridgeId }) => bridgeId);
  return home.accessories
    .filter(({ bridgeId }) => !index.accessoriesById.has(bridgeId ?? ''))
    .flatMap((accessory) => {
      const bridgedAccessories = accessoriesByBridgeId.get(accessory.id);
      return bridgedAccessories
        ? createBridgeChecks(index, accessory, bridgedAccessories)
        : [createNoResponseCheck(accessory)];
    });
}

/** Every check of `home`, most urgent first. */
export function createHealthChecks(index: HomeIndex, home: Home): HealthCheck[] {
  const getRank = ({ issue }: HealthCheck): number => ISSUE_ORDER.indexOf(issue.type);
  return [
    ...home.accessories.flatMap((accessory) => createAccessoryChecks(index, accessory)),
    ...createResponseChecks(index, home),
    ...findAutomationIssues(index, home).map((issue) => ({ issue, isFailing: () => true })),
  ].sort((first, second) => getRank(first) - getRank(second));
}

/** Each issue keeps its identity between calls, so that results can be compared shallowly. */
export function findHealthIssues(checks: HealthCheck[], values: HomeValueSource): HealthIssue[] {
  return checks.filter((check) => check.isFailing(values)).map((check) => check.issue);
}

/** Whether the issue concerns safety or security, and cannot wait. */
export function isUrgentIssue({ type }: HealthIssue): boolean {
  return ISSUE_ORDER.indexOf(type) <= ISSUE_ORDER.indexOf('obstructed');
}
