import { foldText } from '@/domain/name/names';
import type { IconName } from '@/ui/Icon';

export interface IconPair {
  active: IconName;
  inactive: IconName;
}

/** The first match wins, so a specific word precedes a general one. */
const ROOM_ICONS: [RegExp, IconName][] = [
  [/\b(bath(room)?|shower|en.?suite)\b/, 'bathtub-outline'],
  [/\b(toilet|loo|wc|cloakroom)\b/, 'toilet'],
  [/\b(nursery|kids?|children|playroom|baby)\b/, 'teddy-bear'],
  [/\b(bed(room)?|guest|master)\b/, 'bed-outline'],
  [/\b(kitchen|pantry)\b/, 'countertop-outline'],
  [/\bdining\b/, 'silverware-fork-knife'],
  [/\b(living|lounge|sitting|family|den|snug)\b/, 'sofa-outline'],
  [/\b(office|study|studio|library)\b/, 'desk'],
  [/\b(garage|drive(way)?|carport)\b/, 'garage-variant'],
  [/\b(garden|(back)?yard|outside|outdoors?|greenhouse)\b/, 'flower-outline'],
  [/\b(patio|terrace|balcony|deck)\b/, 'balcony'],
  [/\b(laundry|utility)\b/, 'washing-machine'],
  [/\b(stairs|landing|basement|cellar)\b/, 'stairs'],
  [/\b(attic|loft)\b/, 'home-roof'],
  [/\b(hall(way)?|entrance|entry|porch|corridor)\b/, 'door'],
  [/\b(cinema|media|tv)\b/, 'television'],
  [/\bgym\b/, 'dumbbell'],
  [/\b(workshop|shed)\b/, 'hammer-wrench'],
];

const LIGHT_ICONS: [RegExp, IconPair][] = [
  [/\b((light)?strip|led)\b/, { active: 'led-strip-variant', inactive: 'led-strip-variant' }],
  [/\b(string|fairy|festoon)\b/, { active: 'string-lights', inactive: 'string-lights' }],
  [/\bdesk\b/, { active: 'desk-lamp-on', inactive: 'desk-lamp' }],
  [/\b(floor|reading|standing)\b/, { active: 'floor-lamp', inactive: 'floor-lamp-outline' }],
  [/\bchandelier\b/, { active: 'chandelier', inactive: 'chandelier' }],
  [/\b(ceiling|pendants?)\b/, { active: 'ceiling-light', inactive: 'ceiling-light-outline' }],
  [/\b(spot(light)?|downlight)s?\b/, { active: 'light-recessed', inactive: 'light-recessed' }],
  [/\b(porch|outdoor|outside|garden|lantern)\b/, { active: 'coach-lamp', inactive: 'coach-lamp' }],
  [/\b(wall|sconce)\b/, { active: 'wall-sconce', inactive: 'wall-sconce-outline' }],
  [/\b(lamp|bedside)\b/, { active: 'lamp', inactive: 'lamp-outline' }],
];

function findByName<Value>(rules: [RegExp, Value][], name: string): Value | undefined {
  const foldedName = foldText(name);
  return rules.find(([pattern]) => pattern.test(foldedName))?.[1];
}

export function getRoomIcon(roomName: string): IconName {
  return findByName(ROOM_ICONS, roomName) ?? 'floor-plan';
}

export function findLightIcons(lightName: string): IconPair | undefined {
  return findByName(LIGHT_ICONS, lightName);
}
