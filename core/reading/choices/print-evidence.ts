// The corpus has no print sizes to learn from, so what they say is given here, in log-odds.
import { weekdayOf } from '../../time/day';
import type { Anchor, Panel, Survey } from '../candidates/anchors';
import type { Part } from '../candidates/joins';
import { MAX_DATES } from '../candidates/panels';
import { hasClock, hasDay } from '../dates/when';
import { type Block, openingTokens } from '../page/outline';
import { countIn, isDate, isTelling, type Token } from '../page/tokens';
import { anyOf, pattern } from '../text/patterns';
import { STREET } from '../words/look-alikes';
import type { Phrase } from './candidate';

/** For each doubling of a line's height. */
const SIZE_WEIGHTS = { page: 4.5, panel: 3, letter: 2.5 };
export const HEADLINE_SIZE = 1.25;
/** The share of what was learned from messages that does not hold on a poster. */
const DISCOUNT = 0.22;
const MAX_NAME_TOKENS = 9;
const OF_ANOTHER_ENTRY = -12;
const OUTSIDE_ITS_PANEL = -6;

/** Often set large, and naming nothing. */
const FURNITURE = pattern`^\W*(?:${anyOf`
  instagram, facebook, eventbrite, ticketmaster, meetup, follow, sponsored, learn more, details, e?-?tickets?, admit one, boarding pass, seat \w+,
  gen(eral)?, adm(ission)?, sec(tion)?, row, seat, aisle, (\w+ )?level, orch(estra)?, stalls, lawn, cent(er|re), no refunds, no exchanges, tax included, free, entry,
  (you('re| are) )?(cordially )?invit(ed|ation), save the date, join us, notice, important, attention, reminder, welcome,
  (your )?(next )?appointment( card)?, coming soon, all welcome, live, in (cinemas|theat(er|re)s)`}\W*)+$|www\.|\.(?:com|org|net)\b`;
const HAS_A_WORD = /(?<!\w)(?=[a-z]*[aeiouy])[a-z]{3,}(?!\w)|\dk\b|bbq/i;
const BEFORE_DEPARTURE = /\b(?:board|gate)/i;
const PRESENTS = pattern`\bpresents?\W*$`;
const VENUE = pattern`\b${anyOf`hall, theat(er|re), cent(er|re), church, arena, stadium, auditorium, room, cinema, university`}\W*$|\d (?:\w+ ){1,3}${STREET}\b|^\D+ \d{3}$`;

const isNaming = (token: Token): boolean => isTelling(token) || Boolean(token.phrase?.inTitle);
const textOf = (block?: Block): string => block?.sentences[0]?.wording.text ?? '';
/** A line of a list that says both when and what. */
export function isEntry(block: Block): boolean {
  const { role, shape, diary } = block;
  const tokens = openingTokens(block);
  const isListed = role === 'row' || shape === 'date-first' || (shape === 'dated' && diary !== undefined);
  return isListed && tokens.some(isDate) && tokens.some(isNaming);
}

/** A programme that is more than one event's is a list of sessions. */
export function isSession(
  { when, datesBefore, sentence: { block } }: Anchor,
  { panels, genre, dates }: Survey,
): boolean {
  const isInProgramme = dates
    .slice(Math.max(0, datesBefore - 1), datesBefore + 2)
    .some(({ role }) => role?.endsWith(' time'));
  return (
    isInProgramme && !hasDay(when) && isEntry(block) && !panels.has(block) && genre !== 'prose' && genre !== 'mail'
  );
}

export const isSetOut = (anchor: Anchor, { panels, isPrinted }: Survey): boolean =>
  panels.get(anchor.sentence.block)?.days.includes(anchor) ??
  (isPrinted && isEntry(anchor.sentence.block) && hasDay(anchor.when));

const doublings = ({ size }: Block): number => Math.log2(Math.min(Math.max(size, 0.4), 4));

export function titleEvidence(
  phrase: Phrase,
  learned: number,
  anchor: Anchor,
  { panels, blocks, dates }: Survey,
): number {
  const { block } = phrase.sentence;
  const panel = panels.get(anchor.sentence.block);
  if (!panel) {
    const own = anchor.sentence.block;
    // Over a list of dates, the largest words name the list.
    if (isEntry(own)) return block === own ? asEntrysName(phrase) : isEntry(block) ? OF_ANOTHER_ENTRY : -3;
    if (own.shape === 'date' && own.diary) {
      const [before, last, after] = [own.diary.first - 1, own.diary.last, own.diary.last + 1].map(
        (index) => blocks[index],
      );
      const endsInAName =
        after?.paragraph === last?.paragraph && (before?.paragraph !== own.paragraph || before.shape === 'prose');
      if (endsInAName && block.index === own.index + 1) return 3;
    }
    return dates.length > 3 ? 0 : SIZE_WEIGHTS.letter * doublings(block);
  }
  if (panels.get(block) !== panel) return OUTSIDE_ITS_PANEL;
  if (!panel.days.includes(anchor)) return 0;
  return asHeadline(phrase, panel, blocks) - (panel.isWholePage ? DISCOUNT * learned : 0);
}

/** An entry's name is already as short as its writer could make it. */
function asEntrysName({ sentence: { tokens }, from, to }: Phrase): number {
  const end = tokens.findIndex(({ word }, at) => at > from && word.text === '\t');
  const left = countIn(tokens, 0, from, isNaming) + countIn(tokens, to, end < 0 ? tokens.length : end, isNaming);
  return left === 0 && to - from <= MAX_NAME_TOKENS && (end < 0 || to <= end) ? 2 : 0;
}

function asHeadline({ sentence: { block, tokens }, from, to }: Phrase, panel: Panel, blocks: Block[]): number {
  const text = textOf(block);
  const isPresented =
    from === 0 ? PRESENTS.test(textOf(blocks[block.index - 1])) : tokens[from - 1]?.word.text === 'presents';
  const fillsItsLine =
    (block.shape === 'name' || block.size > HEADLINE_SIZE) &&
    countIn(tokens, 0, tokens.length, isTelling) === countIn(tokens, from, to, isTelling);
  if (FURNITURE.test(text) || PRESENTS.test(text) || !HAS_A_WORD.test(text)) return -4;
  const isProse = tokens.length > 10 && block.size < HEADLINE_SIZE;
  const headsThePage =
    !panel.isWholePage &&
    block.index === 0 &&
    blocks.every((other) => other === block || 1.2 * other.size < block.size);
  if (headsThePage) return -3;
  const letters = (tokens[to - 1]?.end ?? 0) - (tokens[from]?.start ?? 0);
  const size =
    Math.log2(Math.min(letters, 16) / 16) + SIZE_WEIGHTS[panel.isWholePage ? 'page' : 'panel'] * doublings(block);
  return (
    (VENUE.test(text) ? size / 2 - 2 : size) + (isPresented ? 3 : 0) + (fillsItsLine ? 1.5 : 0) + (isProse ? -2 : 0)
  );
}

/** The only hours on a page, stated over a table, are those of all its rows. */
export function hoursOfAllRows({ dates }: Survey): Anchor | undefined {
  if (dates.length > MAX_DATES) return undefined;
  const [hours, other] = dates.filter(({ when }) => hasClock(when));
  const rows = dates.filter(({ sentence, index }) => sentence.block.role === 'row' && index > (hours?.index ?? 0));
  return hours?.when.end && !hasDay(hours.when) && !other && rows.length > 1 ? hours : undefined;
}

/** An entry takes what its own line and its day's heading give, and nothing of another entry's but a day. */
function forEntry(part: Part, taker: Anchor, giver: Anchor, survey: Survey): number {
  const [block, given] = [taker.sentence.block, giver.sentence.block];
  if (part === 'day')
    return taker.when.repeat && isEntry(given) && given !== block
      ? OF_ANOTHER_ENTRY
      : 6 * Number(giver === taker.dayHeading && isSession(taker, survey));
  if (given === block) return part === 'time' && block.role === 'row' && block.diary ? 3 : 0;
  if (part === 'time' && giver === hoursOfAllRows(survey)) return 8;
  const { form, weekday } = giver.when.day ?? {};
  if (form === 'weekday' && taker.when.day?.form === 'date')
    return weekday === weekdayOf(taker.own.date) ? 0 : OF_ANOTHER_ENTRY;
  return isEntry(given) && (hasDay(taker.when) ? (given.diary ?? hasDay(giver.when)) : isSession(taker, survey))
    ? OF_ANOTHER_ENTRY
    : 0;
}

/** `giver` is null for nobody. */
export function joinEvidence(part: Part, taker: Anchor, giver: Anchor | null, survey: Survey): number {
  const { panels, blocks, isPrinted } = survey;
  const { block } = taker.sentence;
  const panel = panels.get(block);
  if (!panel) return isPrinted && giver && isEntry(block) ? forEntry(part, taker, giver, survey) : 0;
  if (!giver) return part === 'time' && panel.days.includes(taker) ? -1.5 : 0;
  const given = giver.sentence.block;
  if ((panels.get(given) ?? panel) !== panel) return OUTSIDE_ITS_PANEL;
  return BEFORE_DEPARTURE.test(textOf(given.shape === 'date' ? blocks[given.index - 1] : given)) ? -3 : 0;
}
