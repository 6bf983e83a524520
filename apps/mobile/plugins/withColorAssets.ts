/// <reference types="node" />

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { palettes, type Palette } from '../src/theme/tokens';

/** Asset names and hex colors, as targets/views/Palette.swift uses them. */
function listColors(palette: Palette): Map<string, string> {
  const { background, surface, divider, textPrimary, textSecondary, warningText } = palette;
  const { accent, lighting, success, cool, danger, neutral } = palette;
  const tones = Object.entries({ accent, lighting, success, cool, danger, neutral });
  return new Map([
    ...Object.entries({ background, surface, divider, textPrimary, textSecondary, warningText }),
    ...tones.flatMap(([tone, colors]): [string, string][] => [
      [`${tone}Solid`, colors.solid],
      [`${tone}Tint`, colors.tint],
      [`${tone}Border`, colors.border],
      [`${tone}OnSolid`, colors.onSolid],
      [`${tone}OnTint`, colors.onTint],
    ]),
  ]);
}

/** `hexColor` is "#RRGGBB". */
function createColorEntry(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((start) => `0x${hexColor.slice(start, start + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function writeColorSets(targetDirectory: string, defaultPalette: Palette): void {
  const darkColors = listColors(palettes.dark);
  for (const [name, hexColor] of listColors(defaultPalette)) {
    const darkEntry = {
      ...createColorEntry(darkColors.get(name) ?? hexColor),
      appearances: [{ appearance: 'luminosity', value: 'dark' }],
    };
    const contents = {
      colors: [createColorEntry(hexColor), darkEntry],
      info: { author: 'expo', version: 1 },
    };
    const directory = path.join(targetDirectory, 'Assets.xcassets', `${name}.colorset`);
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, 'Contents.json'), JSON.stringify(contents, null, 2));
  }
}

/** The `colors` option of @bacons/apple-targets would label these sRGB values as Display P3. */
export const withColorAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const targetsDirectory = path.join(modConfig.modRequest.projectRoot, 'targets');
      writeColorSets(path.join(targetsDirectory, 'widget'), palettes.light);
      // watchOS is always dark, and reads the default appearance.
      writeColorSets(path.join(targetsDirectory, 'watch'), palettes.dark);
      return modConfig;
    },
  ]);
