import type { Draft } from '../capture/draft/draft';
import type { DraftReading } from '../capture/draft/read-draft';
import { type RowAnchor, type RowChange, withEdits } from '../capture/draft/row-edit';
import { type Statement, statementsOf } from '../capture/matching/statements';
import { asReadItem, storedItemOf } from '../capture/read-item';
import { receiptOf } from '../capture/receipt';
import type { Surroundings } from '../capture/surroundings';
import { wasEditedSinceCreation } from '../model/change';
import { changedFields } from '../model/changed-fields';
import type { Item } from '../model/records';
import { skippedDaysOf } from '../series/edit-item';
import { draftOfShare, type WaitingShare } from './share';

/** What the user did to a proposal, as a correction of the row that it came from. */
function correctionOf(proposal: Item, { item: read }: Statement, { plan, diary: { zone } }: Surroundings): RowChange {
  const { source } = read;
  const asProposed = {
    ...asReadItem(storedItemOf(read, { id: '', createdAt: 0 }, zone), source, zone),
    prep: read.prep,
  };
  const now = { ...asReadItem(proposal, source, zone), prep: plan.prepsOf(proposal.id).map(({ text }) => text) };
  if (asProposed.repeat) asProposed.repeat.skipped = [...(read.repeat?.skipped ?? [])].sort();
  if (now.repeat) now.repeat.skipped = skippedDaysOf(plan, proposal.id);
  const patch = changedFields(asProposed, now);
  if (!wasEditedSinceCreation(proposal)) return { patch };
  const { reminderOffsetMin, targetCalendarId } = proposal;
  return { patch: { ...patch, doubts: [] }, own: { reminderOffsetMin, targetCalendarId } };
}

/**
 * A share as the capture box takes it: its proposals' edits are corrections, and a dismissed one is left out.
 * `replaced` are the proposals that the draft stands for.
 */
export function shareAsDraft(
  { share, proposals }: WaitingShare,
  read: DraftReading,
  surroundings: Surroundings,
): { draft: Draft; replaced: Item[] } {
  const { plan, today } = surroundings;
  const capture = plan.find('captures', share.id);
  const idsByKey = new Map(capture && receiptOf(capture).lines.map(({ key, itemId }) => [key, itemId]));
  const untied = new Set(proposals);
  const changes = statementsOf(read, today).flatMap((statement): [RowAnchor, RowChange][] => {
    const id = idsByKey.get(statement.key);
    const proposal = [...untied].find((item) =>
      id ? item.id === id : item.sourceText === statement.words || item.title === statement.item.title,
    );
    if (!proposal) return id && !plan.find('items', id) ? [[statement.anchor, { included: false }]] : [];
    untied.delete(proposal);
    return [[statement.anchor, correctionOf(proposal, statement, surroundings)]];
  });
  return {
    draft: { ...draftOfShare(share), edits: withEdits(share.edits, changes) },
    replaced: proposals.filter((item) => !untied.has(item) || !wasEditedSinceCreation(item)),
  };
}
