// Installs the app's and the functions' packages when they are missing or out of date. It needs none itself.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

for (const folder of ['.', 'functions']) {
  const lock = readFileSync(join(folder, 'package-lock.json'), 'utf8');
  const installedLock = join(folder, 'node_modules', '.installed-lock');
  if (existsSync(installedLock) && readFileSync(installedLock, 'utf8') === lock) continue;
  // onnxruntime ships its CPU build; its install script only downloads the GPU one.
  const env = { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' };
  execSync('npm ci --no-audit --no-fund', { cwd: folder, stdio: 'inherit', env });
  writeFileSync(installedLock, lock);
}
