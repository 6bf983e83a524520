import { findCharacteristicsOfType } from '@/domain/accessory/accessoryStatus';
import type { Control } from '@/domain/control/types';
import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import { LockState, SecurityState } from '@/domain/hap/enumValues';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Characteristic, Home } from '@/domain/home/types';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';
import { readNumber, type HomeValueSource } from '@/domain/value/ValueSource';

import { createResponseCheck } from './createResponseCheck';
import { findAutomationIssues } from './findAutomationIssues';
import type { AccessoryIssue, HealthCheck, HealthIssue } from './types';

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

/** A check that fails while any of `characteristics` has `faultValue`. */
function createValueCheck(
  issue: AccessoryIssue,
  characteristics: (Characteristic | undefined)[],
  faultValue = 1,
): HealthCheck[] {
  const [firstCharacteristic] = characteristics;
  if (!firstCharacteristic) return [];
  const issues = [{ ...issue, id: `${issue.type}:${firstCharacteristic.id}` }];
  const check: HealthCheck = (values) =>
    characteristics.some((item) => readNumber(values, item) === faultValue) ? issues : [];
  return [check];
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

export function createHealthChecks(index: HomeIndex, home: Home): HealthCheck[] {
  const automationIssues = findAutomationIssues(index, home);
  return [
    ...home.accessories.flatMap((accessory) => createAccessoryChecks(index, accessory)),
    createResponseCheck(index, home),
    () => automationIssues,
  ];
}

/** Most urgent first. */
export function findHealthIssues(checks: HealthCheck[], values: HomeValueSource): HealthIssue[] {
  const getRank = ({ type }: HealthIssue): number => ISSUE_ORDER.indexOf(type);
  return checks
    .flatMap((check) => check(values))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Whether the issue concerns safety or security, and cannot wait. */
export function isUrgentIssue({ type }: HealthIssue): boolean {
  return ISSUE_ORDER.indexOf(type) <= ISSUE_ORDER.indexOf('obstructed');
}
