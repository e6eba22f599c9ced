import { LIMITS } from '../../model/limits';
import { capitalised, shorten } from '../../model/text';
import type { Survey } from '../candidates/anchors';
import { inMidSentence, titleOf } from '../candidates/title-phrases';
import { type Judged, type Phrase, titleTokens } from '../choices/candidate';
import { isEvent } from '../page/tokens';
import { pattern } from '../text/patterns';
import { namesEvent } from '../words/events';
import { lookUpWord, senseOf } from '../words/lexicon';

const OTHER_TITLES = 3;
const MAX_CONTEXT_WORDS = 4;
const ANSWERS = pattern`^(?:rsvp|reply|register|sign up|pay|book)$`;
const LACKS_A_SUBJECT = pattern`^(?:(?:day|session|round|part|court|group) \w|order|apply|submit|due|deadline|\w+ (?:it|them|those|these)\b(?: \S+){0,2})$`;
const TELLS_OF_A_MOVE = pattern`^(?:moving|postponing|date of) (?:the |our )?| (?:(?:is|was|will) (?:mov|chang|updat)\w+|moves)$`;
const UNNAMED = 'Reminder';
const TITLES_BY_ROLE: Partial<Record<string, string>> = {
  'pick-up': 'Pick up rental car',
  'drop-off': 'Return rental car',
};
const SPEAKS_TO_THE_APP =
  /^(?:cal[ae]nd[ae]r|diary|schedule|agenda|list|reminders?|event|is|are|has|will|no|back|now|postponed|moved|pushed|changed|rescheduled|actually|sorry)$/;

type Titles = [string, ...string[]];

const isWithin = (inner: Phrase, outer: Phrase): boolean =>
  inner.sentence === outer.sentence && inner.from >= outer.from && inner.to <= outer.to;

const ENDS_A_TITLE = /^(?:[,;(:?!\t-]|<.+>|because|so|if|but|please|remind)$/;

/** People who type a line want all of it: its title runs on to its date, its place or its end. */
function runOn(phrase: Phrase, { anchor }: Judged, place?: Phrase): Phrase {
  const { sentence, from } = phrase;
  if (sentence !== anchor.sentence) return phrase;
  const limit =
    place?.sentence === sentence && place.from >= phrase.to ? Math.min(place.from, anchor.clause.to) : anchor.clause.to;
  let to = phrase.to;
  for (let at = to; at < limit; at++) {
    const token = sentence.tokens[at];
    if (!token || ENDS_A_TITLE.test(token.word.text)) break;
    if (SPEAKS_TO_THE_APP.test(token.word.text)) return phrase;
    if (token.word.isTelling || token.word.tag === 'number') to = at + 1;
  }
  return { sentence, from, to };
}

/** The title, then the runners-up. One that only shortens another comes after those that say something new. */
export function titlesOf({ titles }: Judged, first?: Phrase): Titles {
  const phrases = [...(first ? [first] : []), ...titles.map(({ value }) => value)];
  const fresh = phrases.filter(
    (phrase, index) => !phrases.slice(0, index).some((likelier) => isWithin(phrase, likelier)),
  );
  const byWords = new Map<string, string>();
  for (const phrase of new Set([...fresh, ...phrases])) {
    const title = titleOf(phrase.sentence.wording, phrase);
    const words = title.toLowerCase().replace(/^re: | (?:on|in)$/g, '');
    if (!byWords.has(words)) byWords.set(words, title);
    if (byWords.size > OTHER_TITLES) break;
  }
  const [best = UNNAMED, ...others] = byWords.values();
  return [best, ...others];
}

/** People often agree on a time without naming what for. Then it is a meeting with them. */
function withMeeting([best, ...others]: Titles, judged: Judged, people: string[]): Titles {
  if (people.length === 0 || !judged.timing.start) return [best, ...others];
  const meeting = `Meeting with ${people.slice(0, 2).join(' and ')}`;
  const [title] = judged.titles;
  const isNamed = (title?.chance ?? 0) >= (titleTokens(judged).some(isEvent) ? 0.1 : 0.35);
  const rest = others.slice(0, OTHER_TITLES - 1);
  return isNamed ? [best, ...rest, meeting] : [meeting, best, ...rest];
}

/** The "Leo" of "Leo: judo", or of "Leo has a place in:" over a list. */
function personOver({ anchor: { sentence } }: Judged): string | undefined {
  const intro = sentence.block.label.length === 1 ? sentence : sentence.block.parent?.sentences.at(-1);
  const word = intro?.tokens[0]?.word;
  const isName =
    word?.isOpen && !word.cue && !word.isEvent && (intro !== sentence || /unknown|person/.test(senseOf(word.text)));
  return isName ? /^([A-Z][a-z]+)(?:: |(?: (?:has|is)\b.*|'s \w+):$)/.exec(intro?.wording.text ?? '')?.[1] : undefined;
}

/** In the reader's voice rather than the sender's, and without words that only say when. */
function inPlainWords(title: string, { titles, timing }: Judged, isTask: boolean): string {
  const text = titles[0]?.value.sentence.wording.text ?? '';
  const name = /\b(?!(?:It|This|That|There|S?[Hh]e|We|You)\b)[A-Z][a-z]+(?= (?:is|would|will|turns|invites)\b)/.exec(
    text,
  )?.[0];
  const thing = title.replace(/^(?:(?:come to|attend) )?h(?:er|is) /i, '').toLowerCase();
  const isTheirs = name && !isTask && ['her', 'his'].some((whose) => text.includes(` ${whose} ${thing}`));
  const isMoved = titles[0]?.value.sentence.tokens.some(({ phrase }) => phrase?.isFormer);
  const words = (isTheirs ? `${name}'s ${thing}` : title)
    .replace(isMoved ? TELLS_OF_A_MOVE : '', '')
    .replace(/^([A-Z][a-z]+) has an? (?=appointment)/, "$1's ")
    .replace(/^(?:let (?:me|us) )?know(?: if you can (?:make it|come|attend))?$/i, 'Reply')
    .replace(/^(?:(?:i|we) )?(?:still )?need your /i, 'Send ');
  if (/^\w+'s$/.test(words)) return `${words} ${/\w's ((?!is )[\w ]+?) (?:is|will)\b/.exec(text)?.[1] ?? ''}`.trim();
  if (isTask && /^[$£€₹]\d/.test(words)) return `Pay ${words.replace(/ due$/, '')}`;
  return capitalised(
    (timing.repeat ?? timing.span) ? words.replace(/(?<!\bterm.*) (?:will )?(?:re)?(?:start|begin)s?$/i, '') : words,
  );
}

/** "RSVP", "Day 2" and "Hand it in" need to say what they are about. */
function withSubject(title: string, occasion: Judged | undefined, context: Phrase | undefined): string {
  if (occasion && ANSWERS.test(title)) {
    const name = titlesOf(occasion).find((words) => words.split(' ').length <= MAX_CONTEXT_WORDS && namesEvent(words));
    const joint = title === 'Reply' ? 'about' : 'for';
    if (name) return `${title} ${joint} ${inMidSentence(inPlainWords(name, occasion, false))}`;
  }
  return context && LACKS_A_SUBJECT.test(title) ? `${titleOf(context.sentence.wording, context)}: ${title}` : title;
}

/** A headline's capitals are for show, but for those of short words that are no words, such as PTA. */
function withoutShouting(title: string): string {
  const isWord = (word: string): boolean => word.length > 4 || lookUpWord(word.toLowerCase()).tag !== 'unknown';
  const quietened = (word: string): string =>
    isWord(word) && !/^(?:PT[AO]|AGM|[^AEIOUY]+)$/.test(word) ? capitalised(word.toLowerCase()) : word;
  return /[a-z]/.test(title) ? title : title.replace(/\b[A-Z']{2,}\b/g, quietened);
}

interface Name {
  phrase: Phrase | undefined;
  title: string;
  otherTitles: string[];
}

/** Returns a function that gives a thing its final title, and runners-up that are no other item's. */
export function namer(
  kept: Judged[],
  { genre, blocks, isPrinted }: Survey,
): (one: Judged, isTask: boolean, place?: Phrase) => Name {
  const senders = new Set(genre === 'chat' ? blocks.flatMap(({ message }) => message.sender ?? []) : []);
  const people = senders.size > 1 ? [...senders].filter((sender) => !/^(?:me|you|\+[\d ]+)$/i.test(sender)) : [];
  const namedInPlace = new Set(
    kept.flatMap(({ titles: [best], anchor }) => (best?.value.sentence === anchor.sentence ? best.value : [])),
  );
  const occasions = kept.filter((one) => one.timing.start ?? titleTokens(one).some(isEvent));
  const isPerPerson = genre !== 'minutes' && new Set(kept.flatMap((one) => personOver(one) ?? [])).size > 1;

  return (one, isTask, place) => {
    const titles = one.titles.filter(({ value }, index) => index === 0 || !namedInPlace.has(value));
    const likeliest = titles[0]?.value;
    const phrase = likeliest && genre === 'typed' ? runOn(likeliest, one, place) : likeliest;
    const named = withMeeting(titlesOf({ ...one, titles }, phrase), one, people);
    const byRole = TITLES_BY_ROLE[one.anchor.role ?? ''];
    const [best, ...otherTitles]: Titles = byRole ? [byRole, ...named.slice(0, OTHER_TITLES)] : named;
    const person = isPerPerson ? personOver(one) : undefined;
    const occasion = occasions.length === 1 && occasions[0] !== one ? occasions[0] : undefined;
    const headings = [one.anchor.sentence.block.heading, blocks[0]].filter((block) => block?.shape !== 'prose');
    const context = titles.find(
      ({ value: { sentence, from, to } }) =>
        sentence !== phrase?.sentence && headings.includes(sentence.block) && to - from <= MAX_CONTEXT_WORDS,
    );
    const plain = inPlainWords(isPrinted ? withoutShouting(best) : best, one, isTask);
    const title =
      person && !plain.includes(person) ? `${person}: ${plain}` : withSubject(plain, occasion, context?.value);
    return { phrase, title: shorten(title, LIMITS.titleChars), otherTitles };
  };
}
