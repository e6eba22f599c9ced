import { LIMITS } from '../../model/limits';
import { capitalised, shorten } from '../../model/text';
import type { Survey } from '../candidates/anchors';
import type { Judged } from '../choices/candidate';
import type { Sentence } from '../page/outline';
import { anyOf, everyMatch, groupsOfEach, piece } from '../text/patterns';

const NUMBERED = anyOf`booking, confirmation, reservation, order, tracking, ticket, meeting, conference, webinar, invoice, claim, case, account, policy, token`;
const CODE_LABEL = anyOf`
  ${NUMBERED}( (ref(erence)?|number|no\.?|id|code))?, ref(erence)?\.?( (number|no\.?))?, conf\.?, pnr, record locator,
  passcode, password, pin, (access|door|gate|entry|collection) code, seats?, gate, terminal, platform`;
const CODE = piece`\d{2,4}(?: \d{2,4}){1,3}\b|(?=[\w-]*\d)[a-z\d][\w-]{0,30}\b(?![:/.]\d| ?[ap]m\b)|(?<=(?:code|word|pnr): )\w+`;
const PHONE = piece`(?<![\w/.-])(?:\+\d[\d ()-]{7,16}\d|\(?\d{3}\)?[-. ]\d{3}[-. ]\d{4}|\(?0\d{1,4}\)? \d{3,4} ?\d{3,4})\b`;
const DETAIL = everyMatch`\b(?<label>${CODE_LABEL})(?: is)?[:# \t]+(?<code>${CODE})|(?<!fax:? )(?<phone>${PHONE})`;
const DATE_OR_TIME = /^20\d\d(?:$|-)|^\d+(?:st|nd|rd|th|[ap]m)$/;
const MAX_DETAILS = 6;
const SENTENCES_SEARCHED = 40;

/** The only item of a text owns all its details; one of several owns those in its own stretch. */
function sentencesOwned(items: Judged[], index: number, { sentences }: Survey): Sentence[] {
  const [own, next] = [items[index]?.anchor.sentence, items[index + 1]?.anchor.sentence];
  if (!own) return [];
  const end = own.index + SENTENCES_SEARCHED;
  if (items.length === 1) return sentences.slice(Math.max(0, own.index - SENTENCES_SEARCHED), end);
  const stretch = sentences.slice(own.index, Math.min(Math.max(next?.index ?? end, own.index + 1), end));
  return stretch.filter(({ block }) => block.paragraph === own.block.paragraph);
}

/** References, passcodes and the first phone number, a line each. `items` are in text order. */
export function notesFor(items: Judged[], index: number, survey: Survey, title: string): string | null {
  const text = sentencesOwned(items, index, survey)
    .filter(({ block }) => !block.isSignature && !block.message.quoted)
    .map(({ wording, block }) => wording.text + (block.shape === 'label' || !/\d/.test(wording.text) ? ' ' : '\n'))
    .join('');
  const details = new Map<string, string>();
  for (const { label = 'phone', code, phone } of groupsOfEach(text, DETAIL)) {
    const [name, value = ''] = [label.toLowerCase(), code ?? phone];
    const isCode = value.length > 3 || /^(?:seat|gate|terminal|platform)/.test(name);
    if (isCode && !DATE_OR_TIME.test(value) && !details.has(name) && !title.includes(value))
      details.set(name, `${capitalised(label)}: ${value}`);
  }
  return shorten([...details.values()].slice(0, MAX_DETAILS).join('\n'), LIMITS.notesChars) || null;
}
