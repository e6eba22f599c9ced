import { captureChanges, type Circumstances } from '../capture/commit/capture-changes';
import type { DraftReading } from '../capture/draft/read-draft';
import type { Matcher } from '../capture/matching/match';
import { previewOf, type PreviewRow } from '../capture/preview';
import type { Surroundings } from '../capture/surroundings';
import type { Change } from '../model/change';
import { resolveTiming } from '../model/item';
import { LIMITS } from '../model/limits';
import { seriesIdOf } from '../model/occurrence-ids';
import type { Plan } from '../model/plan';
import { EMPTY_READING, newReadItem, type Reading, type ReadItem } from '../model/reading';
import type { Item } from '../model/records';
import { shorten } from '../model/text';
import { eventUidOf } from '../model/uids';
import { removeItem } from '../series/edit-item';
import type { Day } from '../time/day';
import { siteOf } from './links';
import { draftOfShare, type Share } from './share';

/** A link alone is something to look at. One that came with words belongs to their item, or to all of its page's. */
function withLink(reading: Reading, { kind, text, link }: Share, date: Day): Reading {
  if (text === link) {
    const title = shorten(`Look at ${siteOf(link)}`, LIMITS.titleChars);
    return { ...EMPTY_READING, items: [newReadItem({ title, date, link, source: [{ start: 0, end: link.length }] })] };
  }
  if (kind !== 'page' && reading.items.length > 1) return reading;
  return { ...reading, items: reading.items.map((item) => ({ ...item, link: item.link ?? link })) };
}

/** Proposals from an earlier calendar file, which this one gives anew or cancels. */
function outdatedProposals({ items, changes }: Reading, share: Share, plan: Plan): Item[] {
  const uids = new Set([...items, ...changes.filter(({ reach }) => reach === 'all')].flatMap(({ uid }) => uid ?? []));
  return plan
    .proposals()
    .filter(({ uid, captureId }) => uid && captureId !== share.id && (uids.has(uid) || uids.has(eventUidOf(uid))));
}

function sameProposal(read: ReadItem, share: Share, { plan, diary }: Surroundings): Item | undefined {
  if (read.uid) return plan.proposals().find(({ uid, captureId }) => uid === read.uid && captureId === share.id);
  const { start } = resolveTiming(read, diary.zone);
  return diary
    .itemsOn(read.date)
    .find((item) => item.status === 'proposal' && item.title === read.title && item.start === start);
}

/** Something new is pencilled in. Anything that may be about what is planned waits as a row. */
const isPlainlyNew = ({ effect, match }: PreviewRow): boolean => effect.kind === 'add' && match.choices.length === 0;

/** Pencils in what was read from a share. Nothing that is already planned or proposed is doubled. */
export function propose(
  share: Share,
  asRead: DraftReading & { match: Matcher },
  surroundings: Surroundings,
  given: Pick<Circumstances, 'targetCalendarId' | 'newId'>,
): { share: Share; changes: Change[] } {
  const { plan, diary, now, today } = surroundings;
  const read = { ...asRead, reading: withLink(asRead.reading, share, today) };
  const preview = previewOf(draftOfShare(share), read, asRead.match(read, surroundings), surroundings);

  const wanted = preview.rows.filter((row) => row.isIncluded && isPlainlyNew(row));
  const rows = wanted.filter(({ item }) => !sameProposal(item, share, surroundings));
  const circumstances = { ...given, captureId: share.id, now, zone: diary.zone, isProposed: true };
  const { changes, lines } = captureChanges({ ...preview, rows }, plan, circumstances);
  const newIds = new Map(lines.map(({ key, itemId }) => [key, itemId]));
  const proposed = wanted.map(({ item, match }) => ({
    itemId: newIds.get(match.key) ?? seriesIdOf(sameProposal(item, share, surroundings)?.id ?? ''),
    doubts: item.doubts.map(({ reason }) => reason),
  }));

  const open = preview.rows.filter((row) => row.effect.kind === 'absent' || (row.isIncluded && !isPlainlyNew(row)));
  const openKeys = [...open, ...preview.questions.filter(({ match }) => match.standing !== 'none')].map(
    ({ match }) => match.key,
  );
  const planned = preview.rows.flatMap(({ effect }) =>
    effect.kind === 'known' && (effect.where === 'plan' || effect.where === 'calendar') ? effect.title : [],
  );
  return {
    share: {
      ...share,
      proposed,
      openKeys: openKeys.length > 0 ? openKeys : null,
      alreadyPlanned: [...new Set(planned)],
    },
    changes: [
      ...outdatedProposals(read.reading, share, plan).flatMap(({ id }) => removeItem(plan, id)),
      ...(rows.length > 0 ? changes : []),
    ],
  };
}
