// Runs a TypeScript script as one bundle, as the app runs its code. tsx loads a file at a time, and slows every closure.
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';

const script = resolve(process.argv.splice(2, 1)[0]);
const { outputFiles } = await build({
  entryPoints: [script],
  bundle: true,
  platform: 'node',
  packages: 'external',
  write: false,
});
compileFunction(outputFiles[0].text, ['require'], { filename: script })(createRequire(script));
