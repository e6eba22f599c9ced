import {
  type Backup,
  type BackupFault,
  backupOf,
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
} from '@/core/backup/backup-file';
import { planRestoration, type Restoration } from '@/core/backup/restore';
import { describeEntries, describeRestoration } from '@/core/backup/wording';
import { dayOf, type Instant } from '@/core/time/zone';
import { exportFile, pickFile } from '@/services/backup-files';
import { useClockStore } from './clock-store';
import { dismissNotice, type Notice, showNotice } from './notice-store';
import { allEntries, currentPlan, mergeEntries } from './plan/plan-store';
import { ask } from './question-store';

const NOTICE_ID = 'backup';
const SKIP_DELETED = 'Restore, but not what I deleted';

type RestoreFault = BackupFault | 'too-large' | 'unreadable' | 'unsaved';

const FAULT_TEXTS: Record<RestoreFault, string> = {
  'not-a-backup': 'That file isn’t a Dayleaf backup. Look for one whose name starts with “dayleaf-backup”.',
  damaged: 'That backup is damaged or cut short. Try another copy of it.',
  newer: 'That backup was made by a newer version of Dayleaf. Update the app and try again.',
  'too-large': `That file is over ${MAX_BACKUP_BYTES / 1_000_000} MB, the limit for a backup.`,
  unreadable: 'That file couldn’t be opened. Save it to this device and try again.',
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
  } catch {
    return say(`The backup couldn’t be made. ${FAULT_TEXTS.unsaved}`, 'danger');
  }
  // Neither a share sheet nor a browser tells whether the file was kept.
  say(`The backup holds ${describeEntries(backup.entries)}. Keep it somewhere other than this device.`);
}

async function chooseBackup(): Promise<Backup | RestoreFault | undefined> {
  try {
    const file = await pickFile();
    return file && (file.size > MAX_BACKUP_BYTES ? 'too-large' : readBackup(await file.text()));
  } catch {
    return 'unreadable';
  }
}

/** Returns the part of the restoration that the user agreed to. */
async function confirm(restoration: Restoration, savedAt: Instant): Promise<Restoration | null> {
  const { wording, zone } = useClockStore.getState();
  const { added, updated, revived } = restoration;
  const canSkipDeleted = revived.length > 0 && added.length + updated.length > 0;
  const answer = await ask({
    title: 'Restore this backup?',
    message: `It was made on ${wording.date(dayOf(savedAt, zone))} at ${wording.time(savedAt)}. Restoring removes nothing. It will:`,
    lines: describeRestoration(restoration, 'before'),
    answers: canSkipDeleted ? ['Restore', SKIP_DELETED, 'Cancel'] : ['Restore', 'Cancel'],
  });
  if (answer === SKIP_DELETED) return { ...restoration, revived: [] };
  return answer === 'Restore' ? restoration : null;
}

export async function restoreFromFile(): Promise<void> {
  dismissNotice(NOTICE_ID);
  const backup = await chooseBackup();
  if (!backup) return;
  if (typeof backup === 'string') return refuse(backup);

  const toSave = ({ added, updated, revived }: Restoration): Backup['entries'] => [...added, ...updated, ...revived];
  const here = { entries: allEntries(), settings: currentPlan().settings };
  const possible = planRestoration(backup.entries, here, Date.now());
  if (toSave(possible).length === 0) {
    return say('Nothing to restore: all of that backup is already here, or was changed since.');
  }
  const agreed = await confirm(possible, backup.savedAt);
  if (!agreed) return;
  try {
    await mergeEntries(toSave(agreed));
  } catch {
    return refuse('unsaved');
  }
  say(`Backup restored. ${describeRestoration(agreed, 'after').join('. ')}.`);
}
