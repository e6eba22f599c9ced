import { LIMITS } from '../../model/limits';
import { combineMentions, phrasesOf, type Timing } from '../mentions/combine-mentions';
import type { MentionFinder } from '../mentions/find-mentions';
import { LINK } from '../mentions/look-alikes';
import { hasClock, hasDay } from '../mentions/when';
import { prepTasksOf } from '../naming/prep';
import { asTitle, occasionIn, titleOf } from '../naming/title';
import { hasWords, pattern, TIME_MARK, wordsOf } from '../patterns';
import { namesEvent } from '../words/events';
import { DETAIL_LABEL, NAME_LABEL, PREP_LABEL, WHEN_LABEL } from '../words/messages';
import { agrees, changesPlan, type Intent, intentOf } from './intent';
import { isForeign } from './language';
import { canBeSkimmed } from './narrative';
import { refersBack } from './refers-back';
import { splitClauses } from './split-clauses';
import { cutAt, headOf, type Stretch } from './stretch';
import { isNamed, type Lead, mainPartOf, wordingOf } from './wording';

type Field = 'when' | 'name' | 'detail' | 'prep';

/** All that can be told from a clause's own words, without the text around it or the time of reading. */
export interface Clause extends Timing {
  offset: number;
  text: string;
  /** Its words without lead-ins, dates and times. */
  body: string;
  intent: Intent;
  isStatement: boolean;
  /** Empty where the clause names nothing, as in "see you at 3". */
  title: string;
  /** An occasion that it speaks of in passing. */
  occasion: string;
  prep: string[];
  link?: string;
  leads: ReadonlySet<Lead>;
  /** The kind of label that opens it, as in "Date: 3 May". */
  field?: Field;
  sender?: string;
  opensWithDay?: boolean;
  /** Its time stands only in a side remark: "meet Ana, who starts on Monday". */
  timeIsAnAside?: boolean;
  /** It adds to something named before: "it starts at 3 in the hall", "meet outside at 7". */
  refersBack?: boolean;
  /** How it reads in a day's timetable, where "9 standup" and "flute 4" give an hour. */
  inTimetable?: Clause;
  changes: boolean;
  agrees: boolean;
}

const labelled = (label: string): RegExp => pattern`^${label} ?(?::|- )\s*`;
const MAY_HAVE_A_LABEL = /:|- |^@/;
const FIELDS: [Field, RegExp][] = [
  ['detail', pattern`${labelled(DETAIL_LABEL).source}|^@ +(?!\d)`],
  ['when', labelled(WHEN_LABEL)],
  ['name', labelled(NAME_LABEL)],
  ['prep', labelled(PREP_LABEL)],
];
const FIELD_INTENTS: Record<Field, Intent> = { detail: 'detail', prep: 'prep', when: 'label', name: 'label' };
const LABELS_A_DATE = /date|time|ed\b|was|previous|old|original|d\.?o\.?b|from|to\b|@/i;

const LONE_HOUR = /^(?:1[0-2]|[1-9])(?= (?:- )?(?![a-z]+[^s ]s\b)[a-z])|(?<=^|[a-z] (?:- )?)(?:1[0-2]|[1-9])$/i;
const MAX_VERBATIM_WORDS = 12;
const FIRST_LINK = pattern`${LINK}`;

function linkIn(text: string): string | undefined {
  const link = FIRST_LINK.exec(text)?.[0].replace(/^www\./i, 'https://$&');
  return link && link.length <= LIMITS.linkChars ? link : undefined;
}

function readClause(stretch: Stretch, label?: { field: Field; length: number }): Clause {
  const { text, mentions } = headOf(stretch);
  const field = label?.field;
  const wording = wordingOf(
    label && field !== 'when' ? ' '.repeat(label.length) + text.slice(label.length) : text,
    mentions,
  );
  const changes = changesPlan(wording);
  const timing = combineMentions(mentions, text, changes);
  const said = field ? FIELD_INTENTS[field] : intentOf(wording, timing.whens);
  // "Postponed from Monday to Friday" is no cancellation.
  const intent = said === 'cancellation' && timing.former ? 'plan' : said;
  const { body, form } = wording;
  const main = mainPartOf(body);
  const namesSomething =
    field !== 'when' && field !== 'detail' && isNamed(main.includes(TIME_MARK) && hasWords(main) ? main : body);
  // "Send the notes from yesterday" is for today.
  const keepsWhens = intent !== 'task' || !timing.whens.some(({ day }) => day?.form === 'past');
  return {
    former: timing.former,
    whens: keepsWhens ? timing.whens : [],
    offset: stretch.offset,
    text: stretch.text,
    intent,
    title: namesSomething ? titleOf(keepsWhens ? wording : wordingOf(text, [])) : '',
    occasion: intent === 'boilerplate' || intent === 'detail' ? '' : occasionIn(wording.body),
    prep: intent === 'prep' ? prepTasksOf(wording.body) : [],
    link: linkIn(stretch.text),
    leads: wording.leads,
    field,
    sender: wording.sender,
    body,
    isStatement: form === 'statement',
    opensWithDay: body.startsWith(TIME_MARK) && timing.whens.some(hasDay),
    timeIsAnAside: body.includes(TIME_MARK) && !main.includes(TIME_MARK) && isNamed(main),
    refersBack: refersBack(wording, timing.whens),
    changes,
    agrees: agrees(wording),
  };
}

function takenWhole(text: string, intent: 'task' | 'remark'): Clause {
  return {
    whens: [],
    offset: 0,
    text,
    body: text,
    intent,
    isStatement: intent === 'remark',
    title: asTitle(text),
    occasion: '',
    prep: [],
    leads: new Set(intent === 'task' ? ['noting'] : []),
    changes: false,
    agrees: false,
  };
}

const MORE_THAN_A_FIGURE = /[^\d\s.,$£€]{2}/;
const ROW_NUMBER = /^(?:day|week|round|section|item|slot) \d+$/i;

/** A row is one thing, named by its first cell that names anything, unless every cell holds a dated thing. */
function readRow(row: Stretch): Clause[] {
  const tabs = [...row.text.matchAll(/\t/g)].map(({ index }) => ({ start: index, end: index + 1 }));
  const cells = cutAt(row, tabs).map((cell) => readClause(cell));
  if (cells.every(({ title, whens }) => title && whens.length > 0)) return cells;

  // Beside a cell that is only a day, the "Sunday" of "Sunday Roast Club" is part of the name.
  const hasDayCell = cells.some(({ title, whens }) => !title && whens.some(hasDay));
  const isVerbatim = ({ title, whens, changes, text }: Clause): boolean =>
    title !== '' &&
    !changes &&
    wordsOf(text).length <= MAX_VERBATIM_WORDS &&
    (whens.length === 0 || (hasDayCell && whens.every((when) => hasDay(when) && !hasClock(when))));
  const verbatim = cells.filter(isVerbatim);
  const mentions = row.mentions.filter(
    ({ start }) => !verbatim.some(({ offset, text }) => start >= offset && start < offset + text.length),
  );
  const whole = readClause({ ...row, mentions });

  const named = cells.filter(
    ({ title, text, intent }, index) =>
      title && MORE_THAN_A_FIGURE.test(text) && !ROW_NUMBER.test(title) && (intent !== 'prep' || index === 0),
  );
  const [first, second] = named.map((cell) => (isVerbatim(cell) ? cell.text : cell.title));
  const needsSecond =
    first && second && !namesEvent(first) && (namesEvent(second) || /^vs?\b/i.test(second) || !first.includes(' '));
  const isCalledOff = cells.some(({ intent }) => intent === 'cancellation') && !whole.former;
  return [
    {
      ...whole,
      intent: isCalledOff ? 'cancellation' : 'label',
      title: asTitle(needsSecond ? `${first} - ${second}` : (first ?? '')),
      prep: cells.flatMap((cell) => (cell === named[0] ? [] : cell.prep)),
      changes: false,
      refersBack: false,
    },
  ];
}

const HOLDS_MORE_THAN_A_NAME = /;|\b(?:bring|wear|pack)\b/i;

/** A diary line, "Sat 16 Jan 10:00: Juniors v Colts, pitch 2", is one thing whatever its name holds. */
function isDiaryLine({ text, mentions }: Stretch): boolean {
  const [phrase, another] = phrasesOf(
    mentions.filter(({ inTitle }) => !inTitle),
    text,
  );
  const isExact = mentions.some(({ when }) => hasClock(when) || when.day?.form === 'date');
  return (
    phrase?.start === 0 &&
    !another &&
    isExact &&
    text.startsWith(': ', phrase.end) &&
    !HOLDS_MORE_THAN_A_NAME.test(text)
  );
}

/** Stage 4. Splits a sentence or row into clauses, and says what each does, names and states about time. */
export function readClauses(text: string, findMentions: MentionFinder): Clause[] {
  if (canBeSkimmed(text)) return [takenWhole(text, 'remark')];
  if (isForeign(text)) return [takenWhole(text, 'task')];
  const sentence = { offset: 0, text, mentions: findMentions(text) };
  if (text.includes('\t')) return readRow(sentence);
  for (const [field, label] of MAY_HAVE_A_LABEL.test(text) ? FIELDS : []) {
    const length = label.exec(text)?.[0].length;
    // "Stylist: Thursday 10am" is an appointment, where "Stylist: Jo" and "Issued: 3 May" are details.
    const isThing =
      field !== 'when' && sentence.mentions[0]?.start === length && !LABELS_A_DATE.test(text.slice(0, length));
    if (length && !isThing) return [readClause(sentence, { field, length })];
  }
  const clauses = (isDiaryLine(sentence) ? [sentence] : splitClauses(sentence)).map((clause) => readClause(clause));
  const [only] = clauses;
  if (!only || clauses.length > 1 || only.whens.length > 0 || !LONE_HOUR.test(text)) return clauses;
  const timed = text.replace(LONE_HOUR, 'at $&');
  return [{ ...only, inTimetable: readClause({ offset: 0, text: timed, mentions: findMentions(timed) }) }];
}
