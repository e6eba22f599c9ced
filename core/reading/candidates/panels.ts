// In print, a poster, a ticket or a card is about one thing, and so is each dated panel of a programme.
import { groupBy } from '../../model/collections';
import { daysBetween } from '../../time/day';
import { isOwnList } from '../page/lay-out';
import { type Block, isListed, openingText } from '../page/outline';
import { countIn, isTelling } from '../page/tokens';
import { pattern } from '../text/patterns';
import { type Anchor, type Panel, type Survey, textOf } from './anchors';

const DEADLINE = pattern`\b(?:r\.?s\.?v\.?p|reply|regist\w+|sign[ -]?up|due|deadline|clos(?:es|ing)|expires?|on sale|by|before|valid|rain)\b`;
const PASS_LABELS = [/\bboarding\b/i, /\bgate\b/i, /\b(?:flight|terminal|airlines?)\b/i];
/** A page with more is a list. */
const MAX_DATES = 100;
const MAX_DATE_LINE_TOKENS = 14;
/** A date with no year that seems further off than this has more likely gone by. */
const FAR_DAYS = 240;

/** A pass is known by its labels, wherever they stand. Only its one main thing is the flight. */
export function isBoardingPass(anchor: Anchor, { panels, blocks }: Survey): boolean {
  const panel = panels.get(anchor.sentence.block);
  const lines = panel?.isWholePage && panel.days.includes(anchor) ? blocks.map(openingText) : [];
  return PASS_LABELS.every((label) => lines.some((text) => label.test(text) && !text.endsWith('.')));
}

export function isComingDate({ when, own, phrase, role, sentence, setting: { read } }: Anchor): boolean {
  if (when.day?.form !== 'date' || phrase?.inTitle || phrase?.isFormer || role === 'called off' || role === 'taken in')
    return false;
  const ahead = daysBetween(read.day, own.span?.lastDay ?? own.date);
  return ahead >= 0 && (ahead < FAR_DAYS || Boolean(when.day.hasYear || sentence.block.diary));
}

function isSetApart(date: Anchor): boolean {
  const { sentence, at } = date;
  const isDeadline = DEADLINE.test(textOf(sentence, { from: Math.max(0, at - 6), to: at }));
  const isInFigures = /\d/.test(textOf(sentence, { from: at, to: at + 1 }));
  const isLine =
    sentence.tokens.length <= MAX_DATE_LINE_TOKENS && sentence.block.sentences.length <= 2 && !isListed(sentence.block);
  return (
    (isComingDate(date) || Boolean(date.when.repeat?.monthly)) && (isLine || at === 0) && isInFigures && !isDeadline
  );
}

const standsAlone = ({ sentence: { tokens, block }, at }: Anchor): boolean =>
  countIn(tokens, block.shape === 'field' ? block.label.length : 0, at, isTelling) === 0 &&
  countIn(tokens, at, tokens.length, isTelling) <= Number(!block.diary);

/** Each date opens its panel, or else lies within it, under a name. */
function dividedAt(dates: Anchor[], blocks: Block[]): Panel[] {
  const isOfOnePanel = (date: Anchor, before?: Anchor): boolean =>
    before?.own.date === date.own.date &&
    before.sentence.block.paragraph === date.sentence.block.paragraph &&
    !(before.own.start && date.own.start);
  const heads = dates
    .filter((date, index) => !isOfOnePanel(date, dates[index - 1]))
    .map(({ sentence }) => sentence.block);
  const firstOf = (block?: Block): Block | undefined => blocks.find(({ paragraph }) => paragraph === block?.paragraph);
  const nameOver = (head?: Block): Block | undefined => {
    const above = head && firstOf(blocks[head.index - 1]);
    const own = blocks.filter(({ paragraph }) => paragraph === head?.paragraph);
    return own.every(({ size }) => 1.15 * size < (above?.size ?? 0)) ? above : undefined;
  };
  const [last, lastName] = [heads.at(-1), nameOver(heads.at(-1))];
  const after = blocks.find(({ paragraph }) => paragraph > (last?.paragraph ?? 0));
  const namesLead = lastName !== undefined && (after?.size ?? 0) < 0.9 * lastName.size;
  const openerOf = (head: Block): Block => {
    const [before, name] = [blocks[head.index - 2], blocks[head.index - 1]];
    if (before?.shape === 'prose' && name?.shape === 'name' && name.paragraph === head.paragraph) return name;
    return (namesLead && nameOver(head)) || (firstOf(head) ?? head);
  };
  const isLone = (head: Block): boolean =>
    openerOf(head) === head && blocks[head.index + 1]?.paragraph !== head.paragraph;
  // Lone dates and lone names, turn about, could go either way.
  if (heads.every(isLone) || new Set(heads.map(openerOf)).size < heads.length) return [];
  return heads.map((head, index) => {
    const next = heads[index + 1];
    const within = blocks
      .slice(openerOf(head).index, next ? openerOf(next).index : undefined)
      .filter(({ paragraph }) => paragraph <= head.paragraph + 2);
    return { blocks: within, days: dates.filter((date) => within.includes(date.sentence.block)), isWholePage: false };
  });
}

export function panelsOf({ isPrinted, genre, blocks, dates, read }: Survey): Panel[] {
  if (!isPrinted || genre === 'chat' || dates.length > MAX_DATES) return [];
  const named = dates.filter(({ when, phrase }) => when.day?.form === 'weekday' && !phrase?.inTitle);
  const apart = dates.some(isSetApart)
    ? dates.filter(isSetApart)
    : named.filter((date) => standsAlone(date) && !date.when.lastDay && genre !== 'typed');
  // Beside a later one, today's date only says when the page was made.
  const days = apart.some(({ own }) => own.date > read.day)
    ? apart.filter(({ own }) => own.date > read.day || own.start || own.span)
    : apart;
  const alone = days.filter((date) => standsAlone(date) && date.sentence.block.role !== 'row');
  if (genre === 'mail' && alone.length < 3) return [];
  const sessions = dates.filter(({ role }) => role?.endsWith(' time')).length;
  const starts = new Set(days.flatMap(({ own }) => own.start ?? []));
  const areApart = alone.length > 1 && !alone.some(({ role }) => role) && sessions < 3 * alone.length;
  if (groupBy(days, ({ own }) => own.date).size > 1 || starts.size > 1) return areApart ? dividedAt(alone, blocks) : [];
  const hasHeadline = days.some(({ sentence }) =>
    blocks.some(({ size, shape }) => shape !== 'date' && size > 1.25 * sentence.block.size),
  );
  const isList = isOwnList(blocks) || sessions > 2 * Number(hasHeadline) + 2;
  return (hasHeadline || alone.length > 0) && !isList ? [{ blocks, days, isWholePage: true }] : [];
}
