import fc from 'fast-check';

import type { AutomationTrigger } from '@/domain/home/types';

import { convertAutomation, toNativeSchedule } from './convertAutomation';
import type { EventTriggerPayload, TriggerEventPayload } from './payloads';

const CALENDAR_EVENT: TriggerEventPayload = { type: 'calendar', hour: 7, minute: 5 };

function convertEventTrigger(overrides: Partial<EventTriggerPayload>): AutomationTrigger {
  const eventTrigger: EventTriggerPayload = {
    events: [CALENDAR_EVENT],
    hasPredicate: false,
    hasEndEvents: false,
    executesOnce: false,
    activationState: 'enabled',
    ...overrides,
  };
  return convertAutomation(
    { id: 'id', name: 'Name', isEnabled: true, isTimer: false, actionSetIds: [], eventTrigger },
    'home',
  ).trigger;
}

it('sends Sunday as weekday 1', () => {
  expect(toNativeSchedule({ time: '07:05', days: [7] }).weekdays).toEqual([1]);
});

it('reads absent recurrences as daily', () => {
  expect(convertEventTrigger({})).toEqual({
    kind: 'schedule',
    schedule: { time: '07:05', days: [1, 2, 3, 4, 5, 6, 7] },
  });
});

it('reads back every schedule that it writes', () => {
  const timeArbitrary = fc
    .nat(24 * 60 - 1)
    .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const daysArbitrary = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });

  fc.assert(
    fc.property(timeArbitrary, daysArbitrary, (time, days) => {
      const { hour, minute, weekdays } = toNativeSchedule({ time, days });
      const trigger = convertEventTrigger({
        events: [{ type: 'calendar', hour, minute }],
        weekdays,
      });
      expect(trigger).toEqual({ kind: 'schedule', schedule: { time, days } });
    }),
    { seed: 1 },
  );
});

it.each<[string, Partial<EventTriggerPayload>]>([
  ['a condition', { hasPredicate: true }],
  ['an end event', { hasEndEvents: true }],
  ['a single run', { executesOnce: true }],
  ['a second event', { events: [CALENDAR_EVENT, { type: 'presence' }] }],
  ['a day of the month', { events: [{ ...CALENDAR_EVENT, day: 1 }] }],
  ['no hour', { events: [{ type: 'calendar', minute: 30 }] }],
])('does not offer a calendar trigger with %s as an editable schedule', (_name, overrides) => {
  expect(convertEventTrigger(overrides)).toEqual({ kind: 'other' });
});

it.each([
  ['presence', 'presence'],
  ['characteristic', 'accessory'],
] as const)('gives a %s event the kind %s', (type, kind) => {
  expect(convertEventTrigger({ events: [{ type }] })).toEqual({ kind });
});
