import { foldText } from '@/domain/name/names';

/** MaterialCommunityIcons glyph names. They are stored, so an entry must not be renamed. */
export const SCENE_ICONS = [
  'play-outline',
  'weather-sunset-up',
  'white-balance-sunny',
  'weather-sunset-down',
  'weather-night',
  'bed-outline',
  'home-outline',
  'exit-run',
  'shield-lock-outline',
  'movie-open-outline',
  'silverware-fork-knife',
  'coffee-outline',
  'book-open-variant',
  'laptop',
  'music',
  'party-popper',
  'sofa-outline',
  'lightbulb-outline',
] as const;

export type SceneIcon = (typeof SCENE_ICONS)[number];

const ICON_PATTERNS: [RegExp, SceneIcon][] = [
  [/\b(morning|wake|sunrise)/, 'weather-sunset-up'],
  [/\b(film|movie|cinema|tv\b)/, 'movie-open-outline'],
  [/\b(evening|sunset|dusk)/, 'weather-sunset-down'],
  [/night\b/, 'weather-night'],
  [/\b(bed|sleep|nap\b)/, 'bed-outline'],
  [/\b(leav|away|goodbye)/, 'exit-run'],
  [/\b(arriv|home\b|welcome)/, 'home-outline'],
  [/\b(lock|secur)/, 'shield-lock-outline'],
  [/\b(dinner|lunch|supper|cook|dining|kitchen)/, 'silverware-fork-knife'],
  [/\b(coffee|breakfast|tea\b)/, 'coffee-outline'],
  [/\b(read\b|reading|book)/, 'book-open-variant'],
  [/\b(work|focus|study|office)/, 'laptop'],
  [/\bmusic/, 'music'],
  [/\b(party|guest)/, 'party-popper'],
  [/\b(relax|cosy|cozy|living)/, 'sofa-outline'],
  [/\b(bright|day\b|daylight)/, 'white-balance-sunny'],
  [/\b(light|lamp)/, 'lightbulb-outline'],
];

/** The icon of a scene for which the user has chosen none. */
export function suggestSceneIcon(name: string): SceneIcon {
  const foldedName = foldText(name);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(foldedName))?.[1] ?? 'play-outline';
}
