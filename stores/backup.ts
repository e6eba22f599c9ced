import {
  type Backup,
  type BackupFault,
  backupOf,
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
} from '@/core/backup/backup-file';
import { planRestoration, type Restoration } from '@/core/backup/restore';
import { describeEntries, describeRestoration } from '@/core/backup/describe-restoration';
import { dayOf, type Instant } from '@/core/time/zone';
import { exportFile, pickFile } from '@/services/backup-files';
import { logError } from '@/services/log';
import { untilSwitch } from '@/services/storage/profile';
import { StorageFullError } from '@/services/storage/room';
import { useClockStore } from './clock-store';
import { dismissNotice, type Notice, showNotice } from './notice-store';
import { allEntries, mergeEntries } from './plan/plan-store';
import { ask } from './question-store';

const NOTICE_ID = 'backup';
const SKIP_DELETED = 'Restore, but not what I deleted';

type RestoreFault = BackupFault | 'too-large' | 'unreadable' | 'no-room' | 'unsaved';

const FAULT_TEXTS: Record<RestoreFault, string> = {
  'not-a-backup': 'That file isn’t a Dayleaf backup. Look for one whose name starts with “dayleaf-backup”.',
  damaged: 'That backup is damaged or cut short. Try another copy of it.',
  newer: 'That backup was made by a newer version of Dayleaf. Update the app and try again.',
  'too-large': `That file is over ${MAX_BACKUP_BYTES / 1_000_000} MB, the limit for a backup.`,
  unreadable: 'That file couldn’t be opened. Save it to this device and try again.',
  'no-room': 'There isn’t room for all of it on this device.',
  unsaved: 'This device’s storage may be full. Free some space and try again.',
};

function say(text: string, tone: Notice['tone'] = 'info'): void {
  showNotice({ id: NOTICE_ID, tone, text, isPassing: true });
}

function refuse(fault: RestoreFault): void {
  say(`Nothing was changed. ${FAULT_TEXTS[fault]}`, 'danger');
}

export async function backUpToFile(): Promise<void> {
  dismissNotice(NOTICE_ID);
  const backup = backupOf(allEntries(), Date.now());
  if (backup.entries.length === 0) return say('There is nothing to back up yet. Add something to your plan first.');
  try {
    await exportFile(`dayleaf-backup-${useClockStore.getState().today}.json`, writeBackup(backup));
  } catch (error) {
    logError('making a backup', error);
    return say(`The backup couldn’t be made. ${FAULT_TEXTS.unsaved}`, 'danger');
  }
  // Neither a share sheet nor a browser tells whether the file was kept.
  say(`The backup holds ${describeEntries(backup.entries)}. Keep it somewhere other than this device.`);
}

async function chooseBackup(): Promise<Backup | RestoreFault | undefined> {
  try {
    const file = await pickFile();
    return file && (file.size > MAX_BACKUP_BYTES ? 'too-large' : readBackup(await file.text()));
  } catch (error) {
    logError('opening a backup', error);
    return 'unreadable';
  }
}

async function confirm(
  restoration: Restoration,
  savedAt: Instant,
): Promise<'Restore' | typeof SKIP_DELETED | 'Cancel' | null> {
  const { wording, zone } = useClockStore.getState();
  const { added, updated, revived } = restoration;
  const canSkipDeleted = revived.length > 0 && added.length + updated.length > 0;
  return ask({
    title: 'Restore this backup?',
    message: `It was made on ${wording.date(dayOf(savedAt, zone))} at ${wording.time(savedAt)}. Restoring removes nothing. It will:`,
    lines: describeRestoration(restoration, 'before'),
    answers: canSkipDeleted ? ['Restore', SKIP_DELETED, 'Cancel'] : ['Restore', 'Cancel'],
  });
}

export async function restoreFromFile(): Promise<void> {
  dismissNotice(NOTICE_ID);
  const left = untilSwitch();
  const backup = await chooseBackup();
  if (!backup || left.aborted) return;
  if (typeof backup === 'string') return refuse(backup);

  const toSave = ({ added, updated, revived }: Restoration): Backup['entries'] => [...added, ...updated, ...revived];
  let restoration = planRestoration(backup.entries, allEntries(), Date.now());
  if (toSave(restoration).length === 0) {
    return say('Nothing to restore: all of that backup is already here, or was changed since.');
  }
  const answer = await confirm(restoration, backup.savedAt);
  if (!answer || answer === 'Cancel' || left.aborted) return;
  try {
    await mergeEntries(async () => {
      // Sync may have brought changes while the user was deciding.
      restoration = planRestoration(backup.entries, allEntries(), Date.now());
      if (answer === SKIP_DELETED) restoration.revived = [];
      return toSave(restoration);
    });
  } catch (error) {
    logError('restoring a backup', error);
    return refuse(error instanceof StorageFullError ? 'no-room' : 'unsaved');
  }
  say(['Backup restored.', ...describeRestoration(restoration, 'after').map((line) => `${line}.`)].join(' '));
}
