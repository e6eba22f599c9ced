import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { Unreadable } from '../shared/unreadable';
import type { Job, Jobs, Reply } from './worker';

const PASSED_ON = ['PATH', 'TMPDIR', 'LD_LIBRARY_PATH'];
/** Left to itself, glibc keeps hundreds of megabytes that were freed. */
const THRIFTY_MALLOC = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '2000000', MALLOC_TRIM_THRESHOLD_: '16000000' };

/** With the function's own, and what can be taken between two of the watch's looks, this is under a gigabyte. */
const MAX_MEGABYTES = 780;

export type Outcome<Name extends keyof Jobs> = Awaited<ReturnType<Jobs[Name]>>;

/** A process that opens users' files, one at a time. It has no secrets, and dies alone if a file is too much for it. */
export class Isolate {
  private readonly child: ChildProcess;
  private readonly ended = new AbortController();

  constructor() {
    const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => PASSED_ON.includes(name)));
    this.child = fork(require.resolve('#worker'), [String(MAX_MEGABYTES)], {
      env: { ...env, ...THRIFTY_MALLOC, NODE_ENV: 'production', ORT_DISABLE_TELEMETRY: '1' },
      execArgv: ['--expose-gc'],
      serialization: 'advanced',
      // A decoder's warnings can quote the file.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.child.on('error', (error) => this.ended.abort(error));
    this.child.on('exit', (code, signal) =>
      this.ended.abort(signal ? new Unreadable('too-complex') : new Error(`The file worker exited with ${code}.`)),
    );
    this.child.channel?.unref();
  }

  get isAlive(): boolean {
    return !this.child.killed && !this.ended.signal.aborted;
  }

  /** Aborting ends the process, so that no work goes on after its call. */
  async run<Name extends keyof Jobs>(
    name: Name,
    input: Parameters<Jobs[Name]>,
    signal: AbortSignal,
  ): Promise<Outcome<Name>> {
    const over = AbortSignal.any([signal, this.ended.signal]);
    this.child.ref();
    this.child.send({ name, input } satisfies Job);
    const [reply] = (await once(this.child, 'message', { signal: over }).catch((error: unknown) => {
      this.stop();
      throw over.reason ?? error;
    })) as [Reply];
    this.child.unref();
    if ('refusal' in reply) throw new Unreadable(reply.refusal);
    if ('error' in reply) throw reply.error;
    return reply.value as Outcome<Name>;
  }

  stop(): void {
    this.child.kill('SIGKILL');
  }
}
