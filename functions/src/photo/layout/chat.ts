import { anyOf, pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { STAMP_CLOCK } from '@/core/reading/wrapping/stamps';
import { centreX, columnsOf, gapBelow, merge, rowsOf, runsOf, type TextBox, widthOf, without } from './box';
import { hasWhen, isOnlyWhen, isSentence, type Phrase, wordCount } from './phrase';
import { PRESENCE_WORDS } from './screen';
import { UNFINISHED } from './words';

const COMPOSER = pattern`^\W*(?:(?:type|write|send) (?:a |your )?|text |i|rcs |sms )?message(?: [#@].*|\W*(?:sms|rcs)?)$`;
const PRESENCE = pattern`^${PRESENCE_WORDS}$`;
const RECEIPT = pattern`^${anyOf`delivered, read, seen, sent, edited`}(?: (?:at )?${STAMP_CLOCK}| yesterday)?$`;
/** Delivery ticks are read as a stray mark or two. */
const LONE_STAMP = pattern`^(?:\S )?${STAMP_CLOCK}(?: ?[^\s?!]{1,2})?$`;
const CLOSING_STAMP = pattern` \d\d?:\d\d(?: ?[ap]m)?(?: ?[/vy]{1,2})?$`;
const NAME = /^[~#]? ?\p{Lu}[\p{L}.'-]*(?: \(?\p{Lu}[\p{L}.')-]*){0,2}$/u;

const isCentred = (box: TextBox, page: TextBox): boolean => Math.abs(centreX(box) - centreX(page)) < widthOf(page) / 12;
const opensSlackMessage = ({ text }: Phrase): boolean =>
  CLOSING_STAMP.test(text) && NAME.test(text.replace(CLOSING_STAMP, '').replace(/ today at$/i, ''));

/** A time alone on a line is a stamp, unless the message above wrapped just before it. */
function isStamp(line: Phrase, above?: Phrase): boolean {
  if (!LONE_STAMP.test(line.text)) return RECEIPT.test(line.text);
  const isWrapped = above && Math.abs(above.left - line.left) < line.size / 2 && gapBelow(above, line) < 0.5;
  return !(
    isWrapped &&
    (UNFINISHED.test(above.text) || (line.size > 0.9 * above.size && !above.time && !/[.!?]$/.test(above.text)))
  );
}

export function isChat(phrases: Phrase[], onPhone: boolean): boolean {
  const page = merge(phrases);
  const talk = phrases.filter(({ rest }) => wordCount(rest) >= 3);
  const stamps = phrases.filter((phrase) => isStamp(phrase) || opensSlackMessage(phrase));
  const dividers = phrases.filter(
    (phrase) => /^(?:today|yesterday)\b/i.test(phrase.text) && isOnlyWhen(phrase) && isCentred(phrase, page),
  );
  const isChatty = talk.some(({ text }) => /\?|\b(?:i|you|we|thanks|ok)\b/i.test(text));
  const isMail = phrases.some(({ text }) => /^(?:to me\b|to:|subject:|\W*inbox)/i.test(text));
  if (isMail || talk.length === 0) return false;
  if (phrases.some(({ text }) => COMPOSER.test(text)) || phrases.slice(0, 4).some(({ text }) => PRESENCE.test(text)))
    return true;
  const signatures = stamps.filter((stamp) => opensSlackMessage(stamp) && !namesEvent(stamp.text) && !stamp.day);
  const isStaggered = columnsOf(stamps).length > 1;
  if (onPhone)
    return dividers.length > 0 ? isChatty || isStaggered || talk.some(isSentence) : isChatty && stamps.length >= 2;
  return isChatty && (signatures.length >= 3 || (dividers.length > 0 && stamps.length >= 2));
}

/** A bubble's words, without a stamp that is set at the end of its last line. */
function wordsIn(bubble: Phrase[], hasOwnStamp: boolean, chatHasStamps: boolean): string {
  const { text } = merge(bubble);
  const before = text.replace(CLOSING_STAMP, '');
  return hasOwnStamp || !chatHasStamps || (UNFINISHED.test(before) && !/\b(?:this|in|on)$/.test(before))
    ? text
    : before;
}

/** A chat as "Name: message" lines, with a "Sent:" line wherever the day of writing changes. */
export function chatLines(phrases: Phrase[]): string[] {
  const page = merge(phrases);
  const all = rowsOf(phrases.filter(({ text }) => !COMPOSER.test(text))).flat();
  const stamps = all.filter((line, index) => isStamp(line, all[index - 1]));
  const lines = without(all, stamps);
  const isDivider = (line: Phrase): boolean => line.day !== '' && isOnlyWhen(line) && isCentred(line, page);
  const bubbles = runsOf(
    lines,
    (upper, lower) =>
      gapBelow(upper, lower) < 0.55 &&
      Math.abs(upper.left - lower.left) < lower.size &&
      !isDivider(lower) &&
      !isDivider(upper),
  );
  const isStamped = (bubble: Phrase[]): boolean =>
    bubble.some((line) => stamps.includes(all[all.indexOf(line) + 1] ?? line));
  const chatHasStamps =
    2 * bubbles.filter((bubble) => isStamped(bubble) || CLOSING_STAMP.test(merge(bubble).text)).length >=
    Math.max(3, bubbles.filter(([first]) => !isDivider(first)).length);

  const [header] = bubbles;
  const hasHeader = header && !hasWhen(header[0]) && wordCount(header[0].text) <= 5 && !/[?!]/.test(header[0].text);
  const messages = bubbles.slice(hasHeader ? 1 : 0);
  const margin = Math.min(...messages.map(([{ left }]) => left), page.left + widthOf(page) / 6);
  const title = hasHeader ? header[0].text.replace(/^\W+|\W+$/g, '') : '';
  let speaker = NAME.test(title) ? title : 'Them';
  let isToday = true;
  return messages.flatMap((bubble) => {
    const [first, ...others] = bubble;
    if (isDivider(first)) {
      const wasToday = isToday;
      isToday = /^today/i.test(first.day);
      return wasToday && isToday ? [] : `Sent: ${first.text}`;
    }
    const isSigned = others.length > 0 && (opensSlackMessage(first) || (NAME.test(first.text) && !hasWhen(first)));
    if (isSigned) speaker = first.rest.replace(/ at$/, '');
    const isMine = first.left > margin + 2 * first.size && merge(bubble).right > page.right - widthOf(page) / 4;
    return `${isMine && !isSigned ? 'Me' : speaker}: ${wordsIn(isSigned ? others : bubble, isStamped(bubble) || (isSigned && first.time !== ''), chatHasStamps)}`;
  });
}
