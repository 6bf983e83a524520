// Copies Skia's WebAssembly build into public/, so that the browser loads it from this server.
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const outputDirectory = path.resolve('public');
mkdirSync(outputDirectory, { recursive: true });
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  copyFileSync(sourcePath, path.join(outputDirectory, fileName));
}
