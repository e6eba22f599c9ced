import type { Survey } from '../candidates/anchors';
import { titleOf } from '../candidates/title-phrases';
import { type Judged, type Phrase, titleTokens } from '../choices/candidate';
import { isEvent } from '../page/tokens';
import { wordSet } from '../text/patterns';

const OTHER_TITLES = 3;
const UNNAMED = 'Reminder';
const SPEAKS_TO_THE_APP =
  /^(?:cal[ae]nd[ae]r|diary|schedule|agenda|list|reminders?|event|is|are|has|will|no|back|postponed|actually|sorry)$/;

const isWithin = (inner: Phrase, outer: Phrase): boolean =>
  inner.sentence === outer.sentence && inner.from >= outer.from && inner.to <= outer.to;

const ENDS_A_TITLE = wordSet`, ; ( - : ? ! because so if but please remind`;

/** People who type a line want all of it: its title runs on to its date, its place or its end. */
export function runOn(phrase: Phrase, { anchor }: Judged, place?: Phrase): Phrase {
  const { sentence, from } = phrase;
  if (sentence !== anchor.sentence) return phrase;
  const limit =
    place?.sentence === sentence && place.from >= phrase.to ? Math.min(place.from, anchor.clause.to) : anchor.clause.to;
  let to = phrase.to;
  for (let at = to; at < limit; at++) {
    const token = sentence.tokens[at];
    if (
      !token ||
      token.phrase ||
      token.word.tag === 'link' ||
      token.word.text === '\t' ||
      ENDS_A_TITLE.has(token.word.text)
    )
      break;
    if (SPEAKS_TO_THE_APP.test(token.word.text)) return phrase;
    if (token.word.isTelling || token.word.tag === 'number') to = at + 1;
  }
  return { sentence, from, to };
}

/** The title, then the runners-up. One that only shortens another comes after those that say something new. */
export function titlesOf({ titles }: Judged, first?: Phrase): [string, ...string[]] {
  const phrases = [...(first ? [first] : []), ...titles.map(({ value }) => value)];
  const fresh = phrases.filter(
    (phrase, index) => !phrases.slice(0, index).some((likelier) => isWithin(phrase, likelier)),
  );
  const byWords = new Map<string, string>();
  for (const phrase of new Set([...fresh, ...phrases])) {
    const title = titleOf(phrase.sentence.wording, phrase);
    if (!byWords.has(title.toLowerCase())) byWords.set(title.toLowerCase(), title);
    if (byWords.size > OTHER_TITLES) break;
  }
  const [best = UNNAMED, ...others] = byWords.values();
  return [best, ...others];
}

/** People often agree on a time without naming what for. Then it is a meeting with them. */
export function chatTitlesOf(judged: Judged, { blocks }: Survey): [string, ...string[]] {
  const [best, ...others] = titlesOf(judged);
  const senders = [judged.anchor.sentence.block, ...blocks.slice(0, 40)].flatMap(({ message }) => message.sender ?? []);
  const people = [...new Set(senders)].filter((sender) => !/^(?:me|you|\+[\d ]+)$/i.test(sender)).slice(0, 2);
  if (people.length === 0 || !judged.timing.start) return [best, ...others];
  const meeting = `Meeting with ${people.join(' and ')}`;
  const isNamed = (judged.titles[0]?.chance ?? 0) >= (titleTokens(judged).some(isEvent) ? 0.2 : 0.45);
  return isNamed
    ? [best, ...others.slice(0, OTHER_TITLES - 1), meeting]
    : [meeting, best, ...others.slice(0, OTHER_TITLES - 1)];
}
