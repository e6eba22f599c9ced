import { isCalendarFault } from '@/core/ics/calendar-text';
import { describeSetback } from '@/core/shares/describe-share';
import { propose } from '@/core/shares/proposals';
import { draftOfShare, type Share, shareRefusalSchema } from '@/core/shares/share';
import { newId } from '@/services/ids';
import { dropKeptFile, keptFile } from '@/services/shares/kept-files';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { currentSurroundings } from '../capture/previews';
import { readOnDevice } from '../capture/reader-store';
import { noteIfOutputFailed } from '../cloud/failed-capture';
import { readInCloud } from '../cloud/read-in-cloud';
import { signInFor } from '../cloud/sign-in-gate';
import { endFirstOpen } from '../first-open-store';
import { keepPictures } from '../photo/pictures-store';
import { save } from '../plan/save';
import { keepShare } from './inbox-store';
import { attempt, type Progress, setProgress } from './progress-store';

const LIMIT_REFUSALS = { captureChars: 'text-too-long', captureItems: 'too-many-items' } as const;

/** Returns whether the outcome was saved. If not, the share is still unread. */
async function proposeFrom(unread: Share): Promise<boolean> {
  const read = await readOnDevice(draftOfShare(unread));
  const { refusal } = read;
  if (refusal) return keepShare({ ...unread, refusal: isCalendarFault(refusal) ? refusal : LIMIT_REFUSALS[refusal] });
  let share = unread;
  const isSaved = await save((plan, now) => {
    const surroundings = { ...currentSurroundings(), plan, now };
    const outcome = propose(unread, read, surroundings, { targetCalendarId: defaultTargetCalendarId(), newId });
    share = outcome.share;
    return outcome.changes;
  });
  if (!isSaved) return false;
  endFirstOpen();
  await keepShare(share);
  return true;
}

async function readFile(share: Share, kind: 'photo' | 'pdf', signal: AbortSignal): Promise<Progress | void> {
  const base64 = await keptFile(share.id);
  if (base64 === undefined) return void (await keepShare({ ...share, refusal: 'file-missing' }));

  const onSend = (sent: number): void => setProgress(share.id, { isReading: true, sent });
  const isSecondReading = share.unread.length > 0;
  const source = { kind, base64, ...(isSecondReading && { withPictures: true }) };
  const result = await readInCloud(source, { fileName: share.name ?? undefined, signal, onSend });
  if (result.ok) {
    const { text, lines, reading, isByModel, pictures, unread } = result.value;
    const shown = share.picture ? [{ ...share.picture, base64, sheet: 0 }] : pictures;
    keepPictures({ id: share.id, noun: kind === 'pdf' ? 'PDF' : 'photo', pictures: shown, cut: null });
    const isSaved = await proposeFrom({ ...share, text, lines, unread, reading: isByModel ? reading : null });
    // The file is kept while there are pages that may yet be read.
    if (!isSaved || unread.some(({ why }) => why === 'skipped')) return;
  } else {
    noteIfOutputFailed(result, true);
    const refusal = !isSecondReading && shareRefusalSchema.safeParse(result.reason).data;
    if (!refusal) return { setback: describeSetback(result), needsSignIn: result.reason === 'sign-in-needed' };
    await keepShare({ ...share, refusal });
  }
  await dropKeptFile(share.id);
}

/** Text is read on the device, and a file in the cloud, after consent. */
export function readShare(share: Share): Promise<void> {
  const { id, kind } = share;
  return attempt(id, async (signal) =>
    kind === 'photo' || kind === 'pdf' ? readFile(share, kind, signal) : void (await proposeFrom(share)),
  );
}

export async function signInAndRead(share: Share): Promise<void> {
  if (await signInFor('Pictures and scans are read in the cloud, so they need you to sign in.')) await readShare(share);
}
