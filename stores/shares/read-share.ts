import { isCalendarFault } from '@/core/ics/calendar-text';
import type { Reading } from '@/core/model/reading';
import { propose } from '@/core/shares/proposals';
import { refusalSchema, type Share } from '@/core/shares/share';
import { describeSetback } from '@/core/shares/wording';
import { newId } from '@/services/ids';
import { dropKeptFile, keptFile } from '@/services/shares/kept-files';
import { loadReader } from '../capture/reader-store';
import { readingContext } from '../clock-store';
import { noteIfOutputFailed } from '../cloud/failed-capture';
import { readInCloud } from '../cloud/read-in-cloud';
import { signInFor } from '../cloud/sign-in-gate';
import { endFirstOpen } from '../first-open-store';
import { currentDiary } from '../plan/diary';
import { save } from '../plan/save';
import { keepShare } from './inbox-store';
import { attempt, type Progress, setProgress } from './progress-store';

const LIMIT_REFUSALS = { captureChars: 'text-too-long', captureItems: 'too-many-items' } as const;

/** Returns whether the proposals were saved. If not, the share is still unread. */
async function saveProposals(unread: Share, reading: Reading): Promise<boolean> {
  let read = unread;
  const isSaved = await save((_, now) => {
    const { share, changes } = propose(unread, reading, { diary: currentDiary(), now, newId });
    read = share;
    return changes;
  });
  if (!isSaved) return false;
  endFirstOpen();
  await keepShare(read);
  return true;
}

async function readOnDevice(share: Share): Promise<void> {
  const result = (await loadReader())(share.text, readingContext());
  if (result.ok) await saveProposals(share, result.reading);
  else
    await keepShare({ ...share, refusal: isCalendarFault(result.limit) ? result.limit : LIMIT_REFUSALS[result.limit] });
}

async function readFile(share: Share, kind: 'photo' | 'pdf', signal: AbortSignal): Promise<Progress | void> {
  const base64 = await keptFile(share.id);
  if (base64 === undefined) return void (await keepShare({ ...share, refusal: 'file-missing' }));

  const onSend = (): void => setProgress(share.id, { isReading: true });
  const result = await readInCloud({ kind, base64 }, { fileName: share.name ?? undefined, signal, onSend });
  if (result.ok) {
    if (!(await saveProposals({ ...share, text: result.value.text }, result.value.reading))) return;
  } else {
    noteIfOutputFailed(result, true);
    const refusal = refusalSchema.safeParse(result.reason).data;
    if (!refusal) return { setback: describeSetback(result), needsSignIn: result.reason === 'sign-in-needed' };
    await keepShare({ ...share, refusal });
  }
  await dropKeptFile(share.id);
}

/** Text is read on the device, and a file in the cloud, after consent. */
export function readShare(share: Share): Promise<void> {
  const { id, kind } = share;
  return attempt(id, (signal) =>
    kind === 'photo' || kind === 'pdf' ? readFile(share, kind, signal) : readOnDevice(share),
  );
}

export async function signInAndRead(share: Share): Promise<void> {
  if (await signInFor('Pictures and scans are read in the cloud, so they need you to sign in.')) await readShare(share);
}
