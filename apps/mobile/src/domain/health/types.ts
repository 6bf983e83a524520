import type { BlockedReason } from '@/domain/automation/automationRules';
import type { Control } from '@/domain/control/types';
import type { Accessory, Automation } from '@/domain/home/types';
import type { AlarmKind } from '@/domain/sensor/sensorKinds';
import type { HomeValueSource } from '@/domain/value/ValueSource';

export type AccessoryIssue = { accessory: Accessory } & (
  | { type: 'alarm'; sensorKind: AlarmKind }
  | { type: 'triggered' | 'jammed' | 'obstructed'; control: Control }
  | { type: 'bridgeDown'; bridgedAccessories: Accessory[] }
  | { type: 'noResponse' | 'lowBattery' | 'filter' }
);

export type AutomationIssue =
  | { type: 'automationsBlocked'; reason: BlockedReason; automations: Automation[] }
  | {
      type: 'automationConflict';
      automations: [Automation, Automation];
      accessory: Accessory;
    };

/** `id` is unique within a home, and stays the same while the issue lasts. */
export type HealthIssue = { id: string } & (AccessoryIssue | AutomationIssue);

/**
 * Built once per structure, and run on each value event. An issue keeps its identity between
 * calls, so that results can be compared shallowly.
 */
export type HealthCheck = (values: HomeValueSource) => HealthIssue[];
