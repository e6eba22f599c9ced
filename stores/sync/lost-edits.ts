import type { Change } from '@/core/model/change';
import type { Plan } from '@/core/model/plan';
import { atMost, countOf } from '@/core/model/text';
import { describeLoss } from '@/core/sync/describe-loss';
import type { LostEdit } from '@/core/sync/lost-edit';
import { followingItsSeries, needsTelling, puttingBack } from '@/core/sync/put-back';
import { newId } from '@/services/ids';
import { logged } from '@/services/log';
import { forgetLostEdits, readLostEdits } from '@/services/sync/stored-lost-edits';
import { useClockStore } from '../clock-store';
import { dismissNotices, showNotice } from '../notice-store';
import { allEntries, currentPlan } from '../plan/plan-store';
import { save, saveWithUndo } from '../plan/save';
import { ask } from '../question-store';

const NOTICE = { newest: 'lost-edit', others: 'lost-edits' };
const MAX_LINES = 20;

const changesFor = (lost: LostEdit, plan: Plan): Change[] => puttingBack(lost, { plan, allEntries, newId });
const describe = (lost: LostEdit): { text: string; label: string } =>
  describeLoss(lost, currentPlan(), useClockStore.getState());

function forget(edits: readonly LostEdit[]): Promise<void> {
  return forgetLostEdits(edits).then(offerLostEdits).catch(logged('forgetting a lost edit'));
}

async function putBack(lost: LostEdit): Promise<void> {
  if (await saveWithUndo('Made your change again', (plan) => changesFor(lost, plan))) await forget([lost]);
}

async function review(edits: readonly LostEdit[]): Promise<void> {
  const lines = edits.map((lost) => describe(lost).text);
  const answer = await ask({
    title: `Another device replaced ${edits.length} of your changes`,
    lines: atMost(MAX_LINES, lines),
    answers: ['Use all of mine', 'Dismiss all', 'One at a time'],
  });
  if (answer === 'Dismiss all') await forget(edits);
  if (answer !== 'Use all of mine') return;
  const made: LostEdit[] = [];
  for (const lost of [...edits].reverse()) if (await save((plan) => changesFor(lost, plan))) made.push(lost);
  await forget(made);
}

/** True if the edit needs no answer: it could follow its series, or putting it back would change nothing. */
async function settlesItself(lost: LostEdit): Promise<boolean> {
  if (followingItsSeries(lost, currentPlan())) return save((plan) => followingItsSeries(lost, plan) ?? []);
  return !needsTelling(lost, { plan: currentPlan(), allEntries, newId });
}

/** Tells of this device's edits that gave way to another's, until the user takes each back or closes it. */
export async function offerLostEdits(): Promise<void> {
  const [open, settled]: [LostEdit[], LostEdit[]] = [[], []];
  for (const lost of await readLostEdits()) ((await settlesItself(lost)) ? settled : open).push(lost);
  if (settled.length > 0) await forgetLostEdits(settled);

  const [newest] = open;
  dismissNotices(({ id }) => (id === NOTICE.newest && !newest) || (id === NOTICE.others && open.length < 2));
  if (!newest) return;
  const { text, label } = describe(newest);
  const action = changesFor(newest, currentPlan()).length > 0 ? { label, run: () => putBack(newest) } : undefined;
  showNotice({ id: NOTICE.newest, tone: 'warning', text, action, onClose: () => forget([newest]) });
  if (open.length < 2) return;
  showNotice({
    id: NOTICE.others,
    tone: 'info',
    text: `Another device replaced ${countOf(open.length - 1, 'more change')} of yours.`,
    action: { label: 'Review all', run: () => review(open) },
    onClose: () => forget(open.slice(1)),
  });
}
