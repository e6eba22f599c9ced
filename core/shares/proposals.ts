import { EMPTY_DRAFT } from '../capture/draft';
import { itemChanges } from '../capture/item-records';
import { previewOf } from '../capture/preview';
import type { Change } from '../model/change';
import { resolveTiming } from '../model/item';
import { LIMITS } from '../model/limits';
import { EMPTY_READING, newReadItem, type Reading, type ReadItem } from '../model/reading';
import type { Item } from '../model/records';
import { shorten } from '../model/text';
import type { Diary } from '../schedule/diary';
import type { Day } from '../time/day';
import { dayOf, type Instant } from '../time/zone';
import { siteOf } from './links';
import type { Share } from './share';

interface Circumstances {
  diary: Diary;
  now: Instant;
  newId: () => string;
}

function lookAt(link: string, date: Day): ReadItem {
  const title = shorten(`Look at ${siteOf(link)}`, LIMITS.titleChars);
  return newReadItem({ title, date, link, source: [{ start: 0, end: link.length }] });
}

function sameProposal(read: ReadItem, diary: Diary): Item | undefined {
  const { start } = resolveTiming(read, diary.zone);
  return diary
    .itemsOn(read.date)
    .find((item) => item.status === 'proposal' && item.title === read.title && item.start === start);
}

/** Pencils in what was read from a share. Nothing that is already planned or proposed is doubled. */
export function propose(
  share: Share,
  reading: Reading,
  { diary, now, newId }: Circumstances,
): { share: Share; changes: Change[] } {
  const { kind, text, link } = share;
  const today = dayOf(now, diary.zone);
  const items = text === link ? [lookAt(link, today)] : reading.items;
  const { rows } = previewOf(
    { ...EMPTY_DRAFT, text },
    () => ({ ok: true, reading: { ...EMPTY_READING, items } }),
    diary,
    today,
  );
  const commonLink = kind === 'page' || items.length === 1 ? link : null;

  const changes: Change[] = [];
  const proposed = rows
    .filter((row) => row.isIncluded)
    .map(({ item, words }, index) => {
      const doubts = item.doubts.map(({ reason }) => reason);
      const earlier = sameProposal(item, diary);
      if (earlier) return { itemId: earlier.id, doubts };
      const fields = {
        id: newId(),
        status: 'proposal',
        source: 'share',
        // Items sync, and the text of a file or page must not.
        sourceText: kind === 'text' ? words : null,
        link: item.link ?? commonLink,
        createdAt: now + index,
      } as const;
      changes.push(...itemChanges(item, fields, diary.zone, newId));
      return { itemId: fields.id, doubts };
    });
  const alreadyPlanned = [...new Set(rows.filter((row) => row.alreadyIn === 'plan').map((row) => row.item.title))];
  return { share: { ...share, proposed, alreadyPlanned }, changes };
}
