import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { CloudReading } from '../core/cloud/parse';
import type { ReadingContext } from '../core/model/reading';
import { FileReader } from '../functions/src/files/file-reader';
import { openSource } from '../functions/src/parse/readers';

/** Every limit on time is a share of this, so a busy machine changes no answer. */
const PATIENCE_MS = 600_000;

interface Options {
  kind?: 'photo' | 'pdf';
  withPictures?: boolean;
  signal?: AbortSignal;
  withinMs?: number;
}

type ReadFile = (
  bytes: Buffer,
  context: ReadingContext,
  options?: Options,
) => Promise<CloudReading & { isFree: boolean }>;

/** Reads photos and PDFs as `parseText` does, with no account or language model. */
export function localFileReader(): ReadFile {
  execFileSync(process.execPath, [join(__dirname, '../functions/build.mjs')]);
  const files = new FileReader();
  return async (
    bytes,
    context,
    { withinMs = PATIENCE_MS, signal = AbortSignal.timeout(PATIENCE_MS), ...options } = {},
  ) => {
    const kind = bytes.subarray(0, 1024).includes('%PDF') ? 'pdf' : 'photo';
    const tools = { files, model: () => null, context, signal, until: Date.now() + withinMs };
    const { isFree, read } = await openSource({ kind, ...options, base64: bytes.toString('base64') }, tools);
    return { ...(await read()), isFree };
  };
}
