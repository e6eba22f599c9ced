import * as z from 'zod/mini';
import { SOURCE_FAILURES } from '../cloud/parse';
import { wasEditedSinceCreation } from '../model/change';
import { idSchema, instantSchema } from '../model/fields';
import { CALENDAR_FAULTS } from '../model/reading';
import { type Item, itemSchema } from '../model/records';

export const refusalSchema = z.enum([...SOURCE_FAILURES, ...CALENDAR_FAULTS, 'file-missing']);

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
  /** A photo's size in pixels. */
  picture: z.nullable(z.object({ width: z.number(), height: z.number() })),
  /** Null until it has been read. */
  proposed: z.nullable(z.array(z.object({ itemId: idSchema, doubts: z.array(z.string()) }))),
  /** Titles of what it holds that was in the plan before. */
  alreadyPlanned: z.array(z.string()),
  refusal: z.nullable(refusalSchema),
});

export type Share = z.infer<typeof shareSchema>;
export type ShareRefusal = z.infer<typeof refusalSchema>;

export function newShare(seed: Pick<Share, 'id' | 'receivedAt' | 'kind'> & Partial<Share>): Share {
  return {
    name: null,
    link: null,
    text: '',
    picture: null,
    proposed: null,
    alreadyPlanned: [],
    refusal: null,
    ...seed,
  };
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

/** A share waits until its last proposal is added or dismissed. One that two shares hold goes to the newer. */
export function inboxOf(shares: readonly Share[], openItems: readonly Item[]): Inbox {
  const unclaimed = new Map(openItems.filter(({ source }) => source !== 'commitment').map((item) => [item.id, item]));
  const newestFirst = [...shares].sort((left, right) => right.receivedAt - left.receivedAt);
  const waiting = newestFirst.flatMap((share) => {
    const proposals = (share.proposed ?? []).flatMap(({ itemId }) => {
      const item = unclaimed.get(itemId);
      unclaimed.delete(itemId);
      return item ? [item] : [];
    });
    return proposals.length > 0 || !share.proposed?.length ? [{ share, proposals }] : [];
  });
  return { waiting, others: [...unclaimed.values()] };
}
