import * as z from 'zod/mini';
import { type Draft, EMPTY_DRAFT } from '../capture/draft/draft';
import { rowEditSchema } from '../capture/draft/row-edit';
import { SOURCE_FAILURES, unreadSheetSchema } from '../cloud/parse';
import { wasEditedSinceCreation } from '../model/change';
import { idSchema, instantSchema } from '../model/fields';
import { pageSchema } from '../model/page';
import { CALENDAR_FAULTS, readingSchema } from '../model/reading';
import { type Item, itemSchema } from '../model/records';

export const shareRefusalSchema = z.enum([...SOURCE_FAILURES, ...CALENDAR_FAULTS, 'file-missing']);

/** Something that another app handed over. It stays on this device. */
export const shareSchema = z.object({
  id: idSchema,
  receivedAt: instantSchema,
  kind: z.enum(['text', 'page', 'photo', 'pdf']),
  /** A file's name, or a page's site. */
  name: z.nullable(z.string()),
  link: itemSchema.shape.link,
  /** Empty for a file that has not been read. */
  text: z.string(),
  /** Where the lines of a file or web page stood, and a language model's reading of it. */
  lines: z._default(z.nullable(pageSchema.shape.lines), null),
  reading: z._default(z.nullable(readingSchema), null),
  unread: z._default(z.array(unreadSheetSchema), []),
  /** How many past or finished events of a large calendar file it does not hold. */
  leftOut: z._default(z.number(), 0),
  /** A photo's size in pixels. */
  picture: z.nullable(z.object({ width: z.number(), height: z.number() })),
  /** Null until it has been read. */
  proposed: z.nullable(z.array(z.object({ itemId: idSchema, doubts: z.array(z.string()) }))),
  /** The keys of its rows that change the plan or ask something. Empty once dealt with, and null if it had none. */
  openKeys: z._default(z.nullable(z.array(z.string())), null),
  edits: z._default(z.array(rowEditSchema), []),
  /** Titles of what it holds that was in the plan before. */
  alreadyPlanned: z.array(z.string()),
  refusal: z.nullable(shareRefusalSchema),
});

export type Share = z.infer<typeof shareSchema>;
export type ShareRefusal = z.infer<typeof shareRefusalSchema>;

export function newShare(seed: Pick<Share, 'id' | 'receivedAt' | 'kind'> & Partial<Share>): Share {
  return {
    name: null,
    link: null,
    text: '',
    lines: null,
    reading: null,
    unread: [],
    leftOut: 0,
    picture: null,
    proposed: null,
    openKeys: null,
    edits: [],
    alreadyPlanned: [],
    refusal: null,
    ...seed,
  };
}

/** A share goes the same road as the capture box. */
export function draftOfShare({ id, text, receivedAt, lines, reading, edits }: Share): Draft {
  const pages = lines ? [{ id, start: 0, end: text.length, lines, reading }] : [];
  return { ...EMPTY_DRAFT, text, source: 'share', writtenAt: receivedAt, pages, edits };
}

/** What was unclear about a proposal. Once the user has moved or edited it, nothing is. */
export function doubtsAbout(item: Item, shares: readonly Share[]): string[] {
  if (wasEditedSinceCreation(item)) return [];
  return shares.flatMap(({ proposed }) => proposed ?? []).find(({ itemId }) => itemId === item.id)?.doubts ?? [];
}

export interface WaitingShare {
  share: Share;
  proposals: Item[];
}

export interface Inbox {
  waiting: WaitingShare[];
  /** Proposals whose share is on another device. */
  others: Item[];
}

/** A share waits until its proposals and changes are dealt with. A proposal that two shares hold goes to the newer. */
export function inboxOf(shares: readonly Share[], openItems: readonly Item[]): Inbox {
  const unclaimed = new Map(openItems.filter(({ source }) => source !== 'commitment').map((item) => [item.id, item]));
  const newestFirst = [...shares].sort((left, right) => right.receivedAt - left.receivedAt);
  const waiting = newestFirst.flatMap((share) => {
    const proposals = (share.proposed ?? []).flatMap(({ itemId }) => {
      const item = unclaimed.get(itemId);
      unclaimed.delete(itemId);
      return item ? [item] : [];
    });
    const gaveNothing = !share.proposed?.length && !share.openKeys;
    return proposals.length > 0 || share.openKeys?.length || gaveNothing ? [{ share, proposals }] : [];
  });
  return { waiting, others: [...unclaimed.values()] };
}
