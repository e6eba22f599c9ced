import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// Only this folder is deployed, so core/ and the libraries that it uses are inlined.
const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { index: 'src/index.ts', worker: 'src/files/worker.ts' },
  outdir: 'lib',
  bundle: true,
  external: [...Object.keys(dependencies), '#worker'],
  write: false,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});

// An unchanged file is left alone, since a running reader starts its workers from it.
for (const { path, text } of outputFiles) {
  mkdirSync(dirname(path), { recursive: true });
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}
