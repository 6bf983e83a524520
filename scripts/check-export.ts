// Exports the iOS bundle, and fails if its source map lists any development code.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../apps/mobile');

// Source paths start with a slash, and are relative to the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(dev|tests|benchmarks|scripts)\//,
  /^\/apps\/.*\.test\.tsx?$/,
  /\/node_modules\/(@porchlight\/dev|react-native-web)\//,
];

function exportBundle(outputDirectory: string): void {
  // Hermes has no compiler binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'ios', '--source-maps', '--output-dir', outputDirectory];
  execFileSync(
    'npx',
    ['expo', 'export', ...options, ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    },
  );
}

function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { encoding: 'utf8', recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkSources(sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked.`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (developmentSources.length > 0) {
    throw new Error(`The iOS bundle has development code:\n${developmentSources.join('\n')}`);
  }
  console.log(`None of the ${sources.length} sources in the iOS bundle is development code.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-export-'));
try {
  exportBundle(outputDirectory);
  checkSources(listBundledSources(outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
