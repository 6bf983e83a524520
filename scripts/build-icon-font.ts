// Writes a Material Design Icons font that holds only the icons that the source names.
// The whole font and its glyph map would add 1.5 MB to the app.

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const FONT_PATH = path.join(ROOT_DIRECTORY, 'apps/mobile/assets/fonts/PorchlightIcons.ttf');
const GLYPH_MAP_PATH = path.join(ROOT_DIRECTORY, 'apps/mobile/src/ui/Icon/glyphMap.json');
const SOURCE_PATHSPECS = ['apps/mobile/src', 'dev/components', ':!*.test.ts', ':!*.json'];

/** The code point of every icon in the family, by name. */
function readCodePoints(): [string, number][] {
  const css = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const rules = css.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g);
  return [...rules].map(([, name = '', hexadecimal = '']) => [name, parseInt(hexadecimal, 16)]);
}

/** Every string literal in the source that has the form of an icon name. */
function findQuotedNames(): Set<string> {
  const options = ['--untracked', '--only-matching', '-h', '-E', `['"][a-z0-9-]+['"]`];
  const output = execFileSync('git', ['grep', ...options, '--', ...SOURCE_PATHSPECS], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  return new Set(output.split('\n').map((literal) => literal.slice(1, -1)));
}

async function buildIconFont(): Promise<void> {
  const quotedNames = findQuotedNames();
  const icons = readCodePoints().filter(([name]) => quotedNames.has(name));
  const characters = String.fromCodePoint(...icons.map(([, codePoint]) => codePoint));
  const font = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  writeFileSync(FONT_PATH, await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  writeFileSync(GLYPH_MAP_PATH, `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`);
  console.log(`Wrote ${icons.length} icons.`);
}

void buildIconFont();
