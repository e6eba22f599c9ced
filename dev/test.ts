// npm test: every check, in an order that keeps two cores busy.
import { interruption, runCommand } from './local-cloud/processes';

/** By default Node spends much of a build collecting garbage, and Java much of a short life compiling. */
const THRIFTY = {
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
  JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1',
};

const interrupted = interruption();

/** Runs a script once all that it waits for has passed. Resolves to whether it ran and passed too. */
async function run(script: string, ...awaited: Promise<boolean>[]): Promise<boolean> {
  if ((await Promise.all(awaited)).includes(false)) return false;
  const hasPassed = (await runCommand(['npm', 'run', script], interrupted, THRIFTY)) === 0;
  if (!hasPassed) process.on('exit', () => console.error(`npm run ${script} FAILED.`));
  console.log(`${script} ended ${Math.round(process.uptime())} s after the start.`);
  return hasPassed;
}

const checked = [run('lint'), run('typecheck')];
const built = run('build:e2e', ...checked);
// The release's web bundle comes mostly from that build's cache.
const released = run('test:release', built);
// The server's tests and the browser's need the same ports.
const served = run('test:server', run('test:unit', ...checked));
const browsed = run('test:browser', built, served);
void Promise.all([released, browsed]).then((passed) => process.exit(passed.includes(false) ? 1 : 0));
