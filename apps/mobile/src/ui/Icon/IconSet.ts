import createIconSet from '@expo/vector-icons/createIconSet';

import { fontAssets, fontFamilies } from '@/theme';

import glyphMap from './glyphMap.json';

/** To use another Material Design icon, write its name in the source and run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

export const IconSet = createIconSet<IconName, string>(
  glyphMap,
  fontFamilies.icons,
  fontAssets.icons,
);
