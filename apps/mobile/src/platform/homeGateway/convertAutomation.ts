import type { Automation, AutomationTrigger, Schedule } from '@/domain/home/types';

import type { NativeSchedule } from './NativeHomeModule';
import type { EventTriggerPayload, TriggerEventPayload, TriggerPayload } from './payloads';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const READ_ONLY_TRIGGER_KINDS = {
  calendar: 'other',
  significantTime: 'sun',
  presence: 'presence',
  characteristic: 'accessory',
  other: 'other',
} as const satisfies Record<TriggerEventPayload['type'], AutomationTrigger['kind']>;

const BLOCKED_REASONS = {
  enabled: null,
  disabled: null,
  noHomeHub: 'noHub',
  noCompatibleHomeHub: 'noCompatibleHub',
  noLocationAuthorization: 'noLocationAccess',
} as const satisfies Record<EventTriggerPayload['activationState'], Automation['blockedReason']>;

/** ISO weekdays start at 1 for Monday, and HomeKit's at 1 for Sunday. */
function toHomeKitWeekday(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}

export function toNativeSchedule({ time, days }: Schedule): NativeSchedule {
  return {
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    weekdays: days.map(toHomeKitWeekday),
  };
}

/** Gives `null` when the trigger has a part that a `Schedule` cannot hold, and an edit would lose. */
function convertSchedule(payload: EventTriggerPayload): Schedule | null {
  const { events, weekdays = [], hasPredicate, hasEndEvents, executesOnce } = payload;
  const [event, ...otherEvents] = events;
  if (!event || otherEvents.length > 0 || hasPredicate || hasEndEvents || executesOnce) {
    return null;
  }
  const { month, day, hour, minute } = event;
  if (month !== undefined || day !== undefined || hour === undefined || minute === undefined) {
    return null;
  }
  return {
    time: [hour, minute].map((part) => String(part).padStart(2, '0')).join(':'),
    days: ISO_WEEKDAYS.filter(
      (weekday) => weekdays.length === 0 || weekdays.includes(toHomeKitWeekday(weekday)),
    ),
  };
}

function convertTrigger({ isTimer, eventTrigger }: TriggerPayload): AutomationTrigger {
  if (!eventTrigger) {
    return { kind: isTimer ? 'timer' : 'other' };
  }
  const schedule = convertSchedule(eventTrigger);
  if (schedule) {
    return { kind: 'schedule', schedule };
  }
  return { kind: READ_ONLY_TRIGGER_KINDS[eventTrigger.events[0]?.type ?? 'other'] };
}

export function convertAutomation(payload: TriggerPayload, homeId: string): Automation {
  return {
    id: payload.id,
    homeId,
    name: payload.name,
    enabled: payload.isEnabled,
    trigger: convertTrigger(payload),
    sceneIds: payload.actionSetIds,
    blockedReason: BLOCKED_REASONS[payload.eventTrigger?.activationState ?? 'enabled'],
  };
}
