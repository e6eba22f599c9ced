// The corpus has no print sizes to learn from, so what they say is given here, in log-odds.
import type { Anchor, Panel, Survey } from '../candidates/anchors';
import type { Part } from '../candidates/joins';
import { hasDay } from '../dates/when';
import type { Block } from '../page/outline';
import { countIn, isTelling } from '../page/tokens';
import { anyOf, pattern } from '../text/patterns';
import { STREET } from '../words/look-alikes';
import type { Phrase } from './candidate';
import { asEntrysPart, asEntrysTitle, isEntry } from './print-entries';
import { labelOf } from './title-standing';

/** For each doubling of a line's height. */
const SIZE_WEIGHTS = { page: 4.5, panel: 3, letter: 2.5 };
export const HEADLINE_SIZE = 1.25;
/** The share of what was learned from messages that does not hold on a poster. */
const DISCOUNT = 0.22;
const OUTSIDE_ITS_PANEL = -6;

/** Often set large, and naming nothing. */
const FURNITURE = pattern`^\W*(?:${anyOf`
  instagram, facebook, eventbrite, ticketmaster, meetup, follow, sponsored, learn more, details, e?-?tickets?, admit one, boarding pass, seat \w+,
  gen(eral)?, adm(ission)?, sec(tion)?, row, seat, aisle, (\w+ )?level, orch(estra)?, stalls, lawn, cent(er|re), no refunds, no exchanges, tax included, free, entry,
  (you('re| are) )?(cordially )?invit(ed|ation), save the date, join us, notice, important, attention, reminder, welcome,
  (your )?(next )?appointment( card)?, coming soon, all welcome, live, in (cinemas|theat(er|re)s)`}\W*)+$|www\.|\.(?:com|org|net)\b`;
const HAS_A_WORD = /(?<!\w)(?=[a-z]*[aeiouy])[a-z]{3,}(?!\w)|\dk\b|bbq/i;
const PRESENTS = pattern`\bpresents?\W*$`;
const VENUE = pattern`\b${anyOf`hall, theat(er|re), cent(er|re), church, arena, stadium, auditorium, room, cinema, university`}\W*$|\d (?:\w+ ){1,3}${STREET}\b|^\D+ \d{3}$`;

const textOf = (block?: Block): string => block?.sentences[0]?.wording.text ?? '';
export const isSetOut = (anchor: Anchor, { panels, isPrinted }: Survey): boolean =>
  panels.get(anchor.sentence.block)?.days.includes(anchor) ??
  (isPrinted && isEntry(anchor.sentence.block) && hasDay(anchor.when));

const doublings = ({ size }: Block): number => Math.log2(Math.min(Math.max(size, 0.4), 4));

export function titleEvidence(phrase: Phrase, learned: number, anchor: Anchor, survey: Survey): number {
  const { panels, blocks, dates } = survey;
  const [block, own] = [phrase.sentence.block, anchor.sentence.block];
  const panel = panels.get(own);
  if (!panel && isEntry(own)) return asEntrysTitle(phrase, anchor, survey);
  const headsIt = block.index === own.index - 1 && own.shape === 'date' && block.size > 1.1 * own.size;
  if (!panel) return dates.length > 3 ? 4 * Number(headsIt) : SIZE_WEIGHTS.letter * doublings(block);
  if (panels.get(block) !== panel) return OUTSIDE_ITS_PANEL;
  if (!panel.days.includes(anchor)) return 0;
  return asHeadline(phrase, panel, blocks) - (panel.isWholePage ? DISCOUNT * learned : 0);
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
  const headsThePage = block.index === 0 && blocks.every((other) => other === block || 1.2 * other.size < block.size);
  if (headsThePage && !panel.isWholePage) return -3;
  const letters = (tokens[to - 1]?.end ?? 0) - (tokens[from]?.start ?? 0);
  const size =
    Math.log2(Math.min(letters, 16) / 16) + SIZE_WEIGHTS[panel.isWholePage ? 'page' : 'panel'] * doublings(block);
  const standing = (isPresented || labelOf(block) === 'name' ? 3 : 0) + (fillsItsLine ? 1.5 : 0) + (isProse ? -2 : 0);
  return (VENUE.test(text) ? size / 2 - 2 : size) + standing;
}

/** `giver` is null for nobody. */
export function joinEvidence(part: Part, taker: Anchor, giver: Anchor | null, survey: Survey): number {
  const { panels, isPrinted } = survey;
  const { block } = taker.sentence;
  const panel = panels.get(block);
  if (!panel) return isPrinted && giver && isEntry(block) ? asEntrysPart(part, taker, giver, survey) : 0;
  if (!giver) return part === 'time' && panel.days.includes(taker) ? -1.5 : 0;
  if ((panels.get(giver.sentence.block) ?? panel) !== panel) return OUTSIDE_ITS_PANEL;
  const isItsOwnTime = part === 'time' && !panel.isWholePage && panels.has(giver.sentence.block);
  return isItsOwnTime || giver.role === 'journey' ? 4 : 0;
}
