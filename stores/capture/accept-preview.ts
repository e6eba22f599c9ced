import { captureChanges, TooMuchToUndo } from '@/core/capture/commit/capture-changes';
import type { RowChange, RowChanges } from '@/core/capture/draft/row-edit';
import { freedBy, type Preview, type PreviewRow, revisedPreview } from '@/core/capture/preview';
import { slotOf } from '@/core/capture/read-item';
import type { ReceiptLine } from '@/core/capture/receipt';
import { describeTarget } from '@/core/capture/review/describe-row';
import { retiming } from '@/core/capture/review/other-times';
import { describeTally } from '@/core/capture/review/tally';
import { type Change, netChanges } from '@/core/model/change';
import { oneLine, shorten } from '@/core/model/text';
import { newId } from '@/services/ids';
import { defaultTargetCalendarId } from '../calendars/default-target';
import { useClockStore } from '../clock-store';
import { showNotice } from '../notice-store';
import { save } from '../plan/save';
import { ask } from '../question-store';
import { settleOverlaps } from '../schedule/overlap-warning';
import type { UndoOffer } from '../undo-store';
import { currentSurroundings } from './previews';

const QUOTED_CHARS = 160;
const AS_NEW = 'Add it as new';

/** Null if the user went back. */
async function askWhich({ words, match: { choices, standing } }: PreviewRow): Promise<RowChange | null> {
  const { wording, zone } = useClockStore.getState();
  const names = choices.map((item) => describeTarget(item, wording, zone));
  const answer = await ask({
    title: 'Which one is meant?',
    message: `“${shorten(oneLine(words), QUOTED_CHARS)}”`,
    offers: { heading: 'In your plan', answers: [...new Set(names)] },
    answers: [...(standing === 'item' ? [AS_NEW] : []), 'Leave it out', 'Back'],
  });
  if (answer === AS_NEW) return { targetId: null };
  const chosen = choices[names.indexOf(answer ?? '')];
  return chosen ? { targetId: chosen.id } : answer === 'Leave it out' ? { included: false } : null;
}

async function settleTies(preview: Preview): Promise<Preview | null> {
  const row = preview.rows.find(({ effect, isIncluded }) => isIncluded && effect.kind === 'ask');
  if (!row) return preview;
  const change = await askWhich(row);
  return change && settleTies(revisedPreview(preview, [[row.anchor, change]], currentSurroundings()));
}

async function settleClashes(preview: Preview): Promise<Preview | null> {
  const placings = preview.rows.flatMap((row) => (row.isIncluded && row.placing ? { ...row.placing, row } : []));
  const settled = await settleOverlaps(placings, freedBy(preview.rows));
  if (!settled) return null;
  const moves: RowChanges = settled
    .filter(({ start, row }) => start !== row.placing?.start)
    .map(({ row, ...placing }) => [row.anchor, { patch: retiming(row.item, slotOf(placing, preview.diary.zone)) }]);
  return moves.length > 0 ? revisedPreview(preview, moves, currentSurroundings()) : preview;
}

interface Accepted extends Pick<UndoOffer, 'message' | 'freshItemIds'> {
  /** With the answers given on the way. */
  preview: Preview;
  changes: Change[];
}

/** Asks about ties and overlaps, then saves the included rows, all or nothing. Null if nothing was saved. */
export async function acceptPreview(shown: Preview, captureId: string): Promise<Accepted | null> {
  const untied = await settleTies(shown);
  const preview = untied && (await settleClashes(untied));
  if (!preview?.rows.some(({ isIncluded }) => isIncluded)) return null;

  const circumstances = { captureId, zone: preview.diary.zone, targetCalendarId: defaultTargetCalendarId(), newId };
  let [lines, changes]: [ReceiptLine[], Change[]] = [[], []];
  const isSaved = await save((plan, now) => {
    try {
      const done = captureChanges(preview, plan, { ...circumstances, now });
      [lines, changes] = [done.lines, netChanges(done.changes, plan)];
      return lines.length > 0 ? changes : [];
    } catch (error) {
      if (!(error instanceof TooMuchToUndo)) throw error;
      const text =
        'This changes more than one Undo can hold, so nothing was changed. Leave some rows out, then add the rest.';
      showNotice({ id: 'capture-too-large', tone: 'warning', isPassing: true, text });
      return [];
    }
  });
  if (!isSaved || lines.length === 0) return null;
  const deeds = lines.map(({ did }) => did);
  const freshItemIds = new Set(lines.map(({ itemId }) => itemId));
  return { preview, changes, freshItemIds, message: describeTally(deeds, 'done') };
}
