import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../support/browser/launchChromium';
import { serveExport, type ExportServer } from '../support/browser/serveExport';
import { WINDOW_SIZES, type WindowName } from '../support/windowSizes';
import { captureScenario, type Capture } from './captureScenario';
import { createContactSheet } from './createContactSheet';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ERROR_MAX_LENGTH = 600;

const { values: options } = parseArgs({
  options: {
    url: { type: 'string' },
    filter: { type: 'string', default: '' },
    devices: { type: 'string', default: 'small,phone,tablet' },
    scale: { type: 'string', default: '1' },
  },
});

function parseDevices(text: string): WindowName[] {
  return text.split(',').map((name) => {
    if (name in WINDOW_SIZES) return name as WindowName;
    throw new Error(`Unknown device "${name}". Expected: ${Object.keys(WINDOW_SIZES).join(', ')}.`);
  });
}

/** Loads the scenarios whose "<file name>/<scenario name>" matches `pattern`. */
async function loadScenarios(pattern: RegExp): Promise<Scenario[]> {
  const matches: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href;
    const { scenarios = [] } = (await import(fileUrl)) as { scenarios?: Scenario[] };
    matches.push(
      ...scenarios.filter(({ name }) => pattern.test(`${path.parse(fileName).name}/${name}`)),
    );
  }
  if (matches.length === 0) throw new Error(`No scenario matches ${pattern}.`);
  return matches;
}

async function startServer(): Promise<ExportServer> {
  if (options.url !== undefined) return { baseUrl: options.url, close: () => undefined };
  execSync('npm run build:dev', { stdio: 'inherit' });
  return serveExport();
}

async function saveScenarioImages(
  browser: Browser,
  baseUrl: string,
  scenario: Scenario,
  devices: WindowName[],
): Promise<void> {
  const captures: Capture[] = [];
  const errors = new Set<string>();
  for (const device of devices.filter((name) => scenario.devices?.includes(name) ?? true)) {
    const result = await captureScenario(browser, baseUrl, scenario, device, Number(options.scale));
    captures.push(...result.captures);
    for (const error of result.errors) errors.add(error.slice(0, ERROR_MAX_LENGTH));
  }
  if (captures.length === 0) return;

  const variantDirectory = path.join(OUTPUT_DIRECTORY, scenario.name);
  mkdirSync(variantDirectory, { recursive: true });
  for (const { device, colorScheme, png } of captures) {
    writeFileSync(path.join(variantDirectory, `${device}-${colorScheme}.png`), png);
  }
  writeFileSync(`${variantDirectory}.png`, await createContactSheet(browser, captures));

  console.log(`${variantDirectory}.png`);
  for (const error of errors) console.error(`  error: ${error}`);
  if (errors.size > 0) process.exitCode = 1;
}

async function runScreenshots(): Promise<void> {
  const devices = parseDevices(options.devices);
  const scenarios = await loadScenarios(new RegExp(options.filter));
  const server = await startServer();
  const browser = await launchChromium();
  try {
    for (const scenario of scenarios)
      await saveScenarioImages(browser, server.baseUrl, scenario, devices);
  } finally {
    await browser.close();
    server.close();
  }
}

runScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
