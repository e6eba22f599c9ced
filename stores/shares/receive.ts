import { isCalendarText } from '@/core/ics/calendar-text';
import { LIMITS } from '@/core/model/limits';
import { firstLinkIn } from '@/core/shares/links';
import { newShare, type Share } from '@/core/shares/share';
import { newId } from '@/services/ids';
import { logError } from '@/services/log';
import { preparePhoto } from '@/services/photo/prepare';
import { createQueue } from '@/services/queue';
import type { Arrival, ArrivingFile } from '@/services/shares/arrival';
import { keepFile } from '@/services/shares/kept-files';
import { openFile } from '@/services/shares/open-file';
import { pickArrival } from '@/services/shares/pick';
import { storeShare } from '@/services/shares/stored-shares';
import { currentAccount } from '../cloud/account-store';
import { dismissNotice, showNotice } from '../notice-store';
import { ignoringRepeats } from '../second-tap';
import { announceArrival, keepShare, useInboxStore } from './inbox-store';
import { readShare } from './read-share';
import { calendarShares, isCalendarFile } from './receive-calendar';

const NOTICE_ID = 'share-not-taken';
const MAX_FILES = 10;

const inTurn = createQueue();

type Contents = Partial<Pick<Share, 'picture' | 'refusal'>> & { base64?: string };

function kindOf({ mimeType, name }: ArrivingFile): 'photo' | 'pdf' | null {
  if (mimeType?.startsWith('image/')) return 'photo';
  return mimeType === 'application/pdf' || name?.toLowerCase().endsWith('.pdf') ? 'pdf' : null;
}

/** What would be sent. The original is only lent, so this is taken at once. */
async function contentsOf(uri: string, kind: 'photo' | 'pdf'): Promise<Contents> {
  try {
    if (kind === 'photo') {
      const { base64, ...picture } = await preparePhoto(uri);
      return { base64, picture };
    }
    const file = await openFile(uri);
    return file.size > LIMITS.uploadBytes ? { refusal: 'file-too-large' } : { base64: await file.base64() };
  } catch (error) {
    logError('opening a shared file', error);
    return { refusal: kind === 'photo' ? 'not-an-image' : 'file-missing' };
  }
}

async function fileShare({ uri, name }: ArrivingFile, kind: 'photo' | 'pdf'): Promise<Share> {
  const { base64, ...facts } = await contentsOf(uri, kind);
  const share = newShare({ id: newId(), receivedAt: Date.now(), kind, name, ...facts });
  try {
    // The share goes first, so that no file is ever kept without one.
    await storeShare(share);
    if (base64 !== undefined) await keepFile(share.id, base64);
    return share;
  } catch (error) {
    logError('keeping a shared file', error);
    return { ...share, refusal: 'file-missing' };
  }
}

/** The same words shared again take the place of the earlier share. */
function textShare(text: string): Share {
  const earlier = useInboxStore.getState().shares.find((share) => share.kind === 'text' && share.text === text);
  const link = isCalendarText(text) ? null : firstLinkIn(text);
  return newShare({ id: earlier?.id ?? newId(), receivedAt: Date.now(), kind: 'text', text, link });
}

function turnDown(
  cause: string,
  advice = 'Share a message’s words, a link, a picture, a PDF or a calendar file.',
): void {
  showNotice({ id: NOTICE_ID, tone: 'warning', isPassing: true, text: `${cause} ${advice}` });
}

async function takeIn({ text, files, release }: Arrival): Promise<void> {
  dismissNotice(NOTICE_ID);
  if (files.length > MAX_FILES) {
    turnDown(`One share takes up to ${MAX_FILES} files.`, 'Share them a few at a time.');
    return release();
  }
  if (!text && files.length === 0) turnDown('That share held nothing that Dayleaf can read.');
  const shares = text ? [textShare(text)] : [];
  for (const file of files) {
    const kind = kindOf(file);
    if (kind) shares.push(await fileShare(file, kind));
    else if (isCalendarFile(file)) shares.push(...(await calendarShares(file, textShare)));
    else turnDown(`Dayleaf can’t read ${file.name ? `“${file.name}”` : 'that kind of file'}.`);
  }
  if ((await Promise.all(shares.map(keepShare))).every(Boolean)) release();

  for (const share of shares) {
    if (share.kind === 'text' && !share.refusal) await readShare(share);
    // Each of several files may use a run, so each waits for its own tap.
    else if (files.length === 1 && !share.refusal && (share.kind === 'pdf' || currentAccount())) void readShare(share);
  }
}

/** Safe to call again while it runs. */
export function takeInArrivals(): Promise<void> {
  return inTurn(async () => {
    for (const arrival of useInboxStore.getState().arrivals) {
      await takeIn(arrival).finally(() =>
        useInboxStore.setState(({ arrivals }) => ({ arrivals: arrivals.filter((other) => other !== arrival) })),
      );
    }
  });
}

export const chooseFile = ignoringRepeats(async (): Promise<void> => {
  const arrival = await pickArrival().catch((error: unknown) => {
    logError('choosing a file', error);
    turnDown('That file couldn’t be opened.');
  });
  if (arrival) announceArrival(arrival);
});
