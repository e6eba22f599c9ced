import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// Only this folder is deployed, so core/ and the libraries that it uses are inlined.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outdir: 'lib',
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
