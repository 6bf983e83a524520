import type { BlockedReason } from '@/domain/automation/automationRules';
import type { Control } from '@/domain/control/types';
import type { Accessory, Automation } from '@/domain/home/types';
import type { AlarmKind } from '@/domain/sensor/sensorKinds';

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
