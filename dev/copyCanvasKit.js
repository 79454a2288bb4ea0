// Copies Skia's WebAssembly build to where public/index.html loads it from.
const { copyFileSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  copyFileSync(sourcePath, path.join(__dirname, 'public', fileName));
}
