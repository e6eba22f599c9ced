import type { ReadingContext } from '@/core/model/reading';
import { anyOf, pattern } from '@/core/reading/patterns';
import { namesEvent } from '@/core/reading/words/events';
import { DATED_STAMP, STAMP_CLOCK } from '@/core/reading/wrapping/stamps';
import {
  columnsOf,
  gapBelow,
  inOneRow,
  merge,
  nextAbove,
  ofOneSize,
  rowsOf,
  type Run,
  runsOf,
  type TextBox,
  textOf,
  usualSize,
  widthOf,
  without,
} from '../layout/box';
import { fieldOf } from '../layout/fields';
import { hasWhen, isOnlyWhen, isSentence, isStillToCome, type Phrase, wordCount } from '../layout/phrase';
import { COMPOSER, PRESENCE_WORDS } from '../layout/screen';
import { UNFINISHED } from '../layout/words';

const PRESENCE = pattern`^${PRESENCE_WORDS}$`;
const RECEIPT = pattern`^${anyOf`delivered, read, seen, sent, edited`}(?: (?:at )?${STAMP_CLOCK}| yesterday)?$`;
const DIVIDER = pattern`^(?:today|yesterday)\b|^${DATED_STAMP}$`;
const MAIL = pattern`^(?:to me\b|to:|subject:|\W*inbox)`;
const TALK = pattern`[?!]|\b(?:i|you|we|thanks|ok)\b`;
const NAME = /^[~#]? ?\p{Lu}[\p{L}.'-]*(?: \(?\p{Lu}[\p{L}.')-]*){0,2}(?: \(.*\))?$/u;

const SENDER = new RegExp(`${NAME.source}|^[\\w.]+$`, 'u');

// Delivery ticks are read as a stray mark or two.
const LONE_STAMP = pattern`^(?:\S )?${STAMP_CLOCK}(?: ?[^\s?!]{1,2})?$`;
const CLOSING_STAMP = pattern` \d\d?:\d\d(?: ?[ap]m)?(?: ?[/vy]{1,2})?$`;
const DATED_SIGNATURE = pattern`,? (${DATED_STAMP})$`;
const AWAITS_A_TIME = pattern`(?:[@-]|\b${anyOf`at, to, by, from, until, till, for, around, about, say, or, is`})$`;

const senderIn = (text: string): string => unstamped(text.replace(DATED_SIGNATURE, ''));
const unstamped = (text: string): string => text.replace(CLOSING_STAMP, '');

export const endsInStamp = (text: string): boolean => CLOSING_STAMP.test(text) && !AWAITS_A_TIME.test(unstamped(text));

/** "Yesterday", across the middle of the page. */
function isDivider(line: Phrase, page: TextBox): boolean {
  const margin = Math.min(line.left - page.left, page.right - line.right);
  return line.day !== '' && isOnlyWhen(line) && margin > widthOf(page) / 8;
}

/** A time alone on a line is a stamp, unless the message above wrapped just before it. */
function isStamp(line: Phrase, above?: Phrase): boolean {
  if (!LONE_STAMP.test(line.text)) return RECEIPT.test(line.text);
  if (!above || Math.abs(above.left - line.left) > line.size / 2 || gapBelow(above, line) > 0.5) return true;
  return (
    !UNFINISHED.test(above.text) && (line.size < 0.9 * above.size || above.time !== '' || /[.!?]$/.test(above.text))
  );
}

function endsAMessage(line: Phrase, above?: Phrase): boolean {
  return (
    above !== undefined && wordCount(above.text) >= 4 && gapBelow(above, line) < 0.5 && ofOneSize(above, line, 1.2)
  );
}

/** No one sign tells a chat from another screen, so several must agree. */
export function isChat(phrases: Phrase[], page: TextBox, onPhone: boolean, context: ReadingContext): boolean {
  const talk = phrases.filter(({ rest }) => wordCount(rest) >= 3);
  if (talk.length === 0 || phrases.some(({ text }) => MAIL.test(text))) return false;
  if (phrases.some(({ text }, index) => COMPOSER.test(text) || (index < 4 && PRESENCE.test(text)))) return true;

  // A booking or a ticket has lone times too, but also a date on a line of its own.
  const loneDates = phrases.filter(
    (line) => isOnlyWhen(line) && /\d/.test(line.day) && (!isDivider(line, page) || isStillToCome(line, context)),
  );
  if (loneDates.some((date) => !endsAMessage(date, nextAbove(date, phrases)))) return false;
  const stamps = phrases.filter(
    (line) => isStamp(line) || (endsInStamp(line.text) && !line.day && !isOnlyWhen(line) && !fieldOf(line).label),
  );
  const signatures = phrases.filter(({ text, time }) => time && SENDER.test(senderIn(text)) && !namesEvent(text));
  const isConversation = talk.filter(({ text }) => TALK.test(text)).length >= Math.max(2, talk.length / 2);
  const isReply = ({ text, left, right, size }: Phrase): boolean =>
    TALK.test(text) && left > page.left + widthOf(page) / 4 && right > page.right - size;
  const signs = [
    onPhone,
    stamps.length >= 2,
    signatures.length >= 2,
    isConversation && stamps.length > 0,
    talk.some(isReply),
    stamps.some(({ text }) => RECEIPT.test(text)),
    phrases.some((line) => isDivider(line, page) && DIVIDER.test(line.text)),
    columnsOf(stamps).length > 1 && usualSize(stamps) < 0.9 * usualSize(talk),
  ];
  const hasProse = talk.some(({ text }) => TALK.test(text)) || isSentence(merge(rowsOf(phrases).flat()));
  return (
    signs.filter(Boolean).length >= (onPhone && hasProse ? 2 : 3) ||
    signatures.filter(({ day }) => DIVIDER.test(day)).length >= 2
  );
}

interface Bubble {
  lines: Run<Phrase>;
  sender?: string;
  /** The day and time that stand beside the sender's name. */
  sent?: string;
  /** Its stamp was found apart from its words. */
  isStamped: boolean;
}

function bubblesOf(phrases: Phrase[], page: TextBox): Bubble[] {
  const all = rowsOf(phrases.filter(({ text }) => !COMPOSER.test(text))).flat();
  const times = all.map((line, index) => isStamp(line, all[index - 1]));
  // A time between two stamps is a message.
  const stamps = all.filter((_, index) => times[index] && !(times[index - 1] && times[index + 1]));
  const lines = without(all, stamps);
  const stampAfter = (line: Phrase): Phrase | undefined => stamps.find((stamp) => stamp === all[all.indexOf(line) + 1]);
  const isName = (line: Phrase): boolean => {
    const below = lines[lines.indexOf(line) + 1];
    return (
      (line.day ? SENDER : NAME).test(senderIn(line.text)) &&
      !namesEvent(line.text) &&
      !isOnlyWhen(line) &&
      below !== undefined &&
      gapBelow(line, below) < (line.time && wordCount(line.rest) > 1 ? 1.1 : 0.7) &&
      Math.abs(below.left - line.left) < 2 * line.size
    );
  };
  const isSignature = (line: Phrase): boolean =>
    isName(line) && (line.time !== '' || stamps.some((stamp) => inOneRow(stamp, line)));
  const carriesOn = (upper: Phrase, lower: Phrase, { length }: Phrase[]): boolean => {
    if (isDivider(upper, page) || isSignature(lower)) return false;
    return (
      (length === 1 && isName(upper)) ||
      (gapBelow(upper, lower) < 0.55 && Math.abs(upper.left - lower.left) < lower.size)
    );
  };
  return runsOf(lines, carriesOn).map((run) => {
    const [first, second, ...others] = run;
    const isStamped = isSignature(first) || run.some(stampAfter);
    return second && isName(first)
      ? {
          lines: [second, ...others],
          sender: senderIn(first.text),
          sent: DATED_SIGNATURE.exec(first.text)?.[1],
          isStamped,
        }
      : { lines: run, isStamped };
  });
}

/** A chat as "Name: message" lines, with a "Sent:" line wherever the day of writing changes. */
export function chatLines(phrases: Phrase[], page: TextBox): string[] {
  const [header] = rowsOf(phrases).flat();
  const isHeader = header && !hasWhen(header) && wordCount(header.text) <= 5 && !/[?!]/.test(header.text);
  const heading = isHeader ? phrases.filter((line) => !hasWhen(line) && gapBelow(header, line) < 0.5) : [];
  const bubbles = bubblesOf(without(phrases, heading), page);
  const messages = bubbles.filter(({ lines: [first] }) => !isDivider(first, page));
  const stamped = messages.filter(({ lines, isStamped }) => isStamped || CLOSING_STAMP.test(textOf(lines)));
  const stampsEveryMessage = stamped.length >= Math.max(2, 0.7 * messages.length);
  const margin = Math.min(...messages.map(({ lines: [{ left }] }) => left), page.left + widthOf(page) / 6);

  const datesItsSenders = messages.some(({ sent }) => sent);
  const title = isHeader ? header.text.replace(/^\W+|\W+$/g, '') : '';
  let speaker = NAME.test(title) && !namesEvent(title) ? title : 'Them';
  let isToday = true;
  return bubbles.flatMap(({ lines, sender, sent, isStamped }) => {
    const { text, left, right, size } = merge(lines);
    if (isDivider(lines[0], page) && lines.length === 1) {
      const wasToday = isToday;
      isToday = /^today/i.test(text);
      return wasToday && isToday ? [] : `Sent: ${text}`;
    }
    speaker = sender ?? speaker;
    const isMine = !sender && left > margin + 2 * size && right > page.right - widthOf(page) / 4;
    const words = stampsEveryMessage && !isStamped && endsInStamp(text) ? unstamped(text) : text;
    const message = `${isMine ? 'Me' : speaker}: ${words}`;
    return sender && datesItsSenders ? [`Sent: ${sent ?? 'Today'}`, message] : message;
  });
}
