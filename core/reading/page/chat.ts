import { type Excerpt, slice } from '../text/excerpt';
import { pattern, piece } from '../text/patterns';
import { MONTH, TODAY, TOMORROW, WEEKDAY } from '../words/calendar';
import { namesEvent } from '../words/events';
import { FIELD_LABEL } from '../words/labels';
import { startsWithTaskVerb } from '../words/verbs';
import { emptyMessage, type Message } from './message';
import { DATED_STAMP, STAMP, STAMP_CLOCK, STAMP_DAY } from './stamps';

const SPEAKER = piece`(?<sender>[^:\t]{1,40}):(?: |$)`;
const NAME = piece`(?<sender>[^\s\d:([•*-][^:\t[]{0,38}?)`;

interface ChatFormat {
  /** Something small that every such line holds. Without it, `opening` is neither compiled nor run. */
  hint: RegExp;
  opening: RegExp;
  /** A list or schedule can look the same, so the lines must also read as a conversation. */
  lookAlike?: 'stampLine' | 'nameAndClock' | 'clockAndNick' | 'speaker';
}

const FORMATS: Record<string, ChatFormat> = {
  whatsApp: {
    hint: /^\[/,
    opening: pattern`^\[(?<stamp>${DATED_STAMP})\] (?:${SPEAKER}|[^:]* (?:left|joined|added|removed|changed)\b[^:]*$)`,
  },
  whatsAppAndroid: {
    hint: /^\d/,
    opening: pattern`^(?<stamp>\d{1,4}[-/.]\d\d?[-/.]\d{2,4},? ${STAMP_CLOCK}) - (?:${SPEAKER}|(?=messages and calls))`,
  },
  chatRoom: {
    hint: /^[[(]/,
    opening: pattern`^[[(](?<stamp>${STAMP_CLOCK})[\])] ?(?<sender>[^:<\t]{1,40}): `,
  },
  irc: {
    hint: /<|\* |-!-|:\d\d:\d\d\t/,
    opening: pattern`
      ^(?:\[?(?<stamp>${STAMP})\]?\s+|(?=<))(?:<[ @+]?(?<sender>[^\s>@:]{1,30})>\s|(?:\*|-!-|-->|<--)\s.*|(?<=:\d\d:\d\d\t)\S+\t)`,
  },
  ircLog: {
    hint: /^\d\d:\d\d /,
    opening: pattern`^(?<stamp>\d\d:\d\d) \[?(?<sender>[a-z][\w.|-]{1,29})\]? (?=\S)`,
    lookAlike: 'clockAndNick',
  },
  forum: {
    hint: /^@| commented /,
    opening: pattern`^(?:@|(?=\S+ commented))(?<sender>\S{1,40}) (?:commented (?:on )?)?(?<stamp>${STAMP}|${STAMP_DAY})\s*$`,
  },
  log: {
    hint: /:\d\d:\d\d - \D/,
    opening: pattern`^(?<stamp>${DATED_STAMP}) - (?:(?<sender>[^:(]{1,40})(?:\(\S+\))?: )?`,
  },
  meetingChat: {
    hint: /\sfrom /i,
    opening: pattern`^(?<stamp>${STAMP})\s+from (?<sender>[^:]{1,40}?)(?: to [^:]{1,40})? ?:`,
  },
  telegram: {
    hint: / \[/,
    opening: pattern`^${NAME},? {1,3}\[(?<stamp>${STAMP})\](?::|$| )`,
  },
  sentLine: {
    hint: /^sent: /i,
    opening: pattern`^sent: (?<stamp>${STAMP}.{0,12}|${STAMP_DAY})\s*$`,
  },
  transcript: {
    hint: /\): /,
    opening: pattern`^${NAME} \((?<stamp>${STAMP})\): `,
    lookAlike: 'speaker',
  },
  teams: {
    hint: /^\[/,
    opening: pattern`^\[(?<stamp>${STAMP})\](?: ${NAME})?\s*$`,
    lookAlike: 'stampLine',
  },
  slack: {
    hint: /\s\s|\t| - |yesterday/i,
    opening: pattern`^${NAME}(?:\s{2,8}|\t| {1,2}- {1,2}(?=(?:today|yesterday) at|\d+[/.]\d+[/.]\d+,? \d)|,? (?=yesterday))(?<stamp>${STAMP})\s*$`,
    lookAlike: 'stampLine',
  },
  messages: {
    hint: /today|yesterday/i,
    opening: pattern`^ {0,8}(?:(?:imessage|text message|sms)\W{1,3})?(?<stamp>(?:today|yesterday)(?: at| •|,)? \d\d?:\d\d(?: [ap]m)?)\s*$`,
    lookAlike: 'stampLine',
  },
  googleChat: {
    hint: pattern`${STAMP_CLOCK}(?:,? [\d/.-]+| \(read .*)?\s*$`,
    opening: pattern`^ {0,8}(?:(?<sender>[a-z][a-z.'-]+(?:,? [a-z][a-z.'-]*){0,2}),? |- +|:\w+: +)?(?<stamp>${STAMP})(?: \(read .*\))?\s*$`,
    lookAlike: 'nameAndClock',
  },
  speakers: {
    hint: /: /,
    opening: pattern`^(?<sender>[a-z][a-z.'-]{0,15}(?: [a-z][a-z.'-]{0,15})?): (?=\S)`,
    lookAlike: 'speaker',
  },
};

const TIME_WORD = piece`(?:${WEEKDAY}|${TODAY}|${TOMORROW}|tonight|week|weekend|morning|afternoon|evening)`;
const LABEL = piece`(?:${FIELD_LABEL}|sent|cc|ps|nb|reminder|am|pm)`;
const NOT_A_NAME = pattern`\b${TIME_WORD}\b|^(?:${MONTH} \d|${LABEL}$)`;

const COULD_OPEN = /^<|^\d\d:\d\d |:(?: |$)| commented |[:.]\d\d(?: ?[ap]\.? ?m\.?)?(?:[\]\t]| [-<*(]|\s*$)/i;
/** The "ana, tom: " that opens a line in a chat room. */
const ADDRESSED = /^([\w.-]+)(?:(?:,| and)? [\w.-]+){0,6}: +(?=\S)/;
const NAME_ALONE = /^\s*[\w@][^\s:]*(?:,? [A-Z(|][^\s:]*){0,3}(?<![?!,])\s*$/;

const DELIVERY_STATE = piece`(?:delivered|read|seen|sent|edited)(?: ${STAMP}| yesterday)?`;
const REPLY_COUNT = piece`\d+ repl(?:y|ies).*|last reply .*`;
const RECEIPT = pattern`^(?:${DELIVERY_STATE}|imessage|text message|${REPLY_COUNT}|(?:liked|loved) ".*")\s*$`;

/** Across a chat's screen, where the day changes. */
const DIVIDER = /^(?:Today|Yesterday|TODAY|YESTERDAY)$/;
const CLOCK_ALONE = pattern`^${STAMP_CLOCK}$`;

const CONVERSATIONAL = pattern`\?|\b(?:i|i'm|i'll|you|u|we|yes|yeah|yep|ok|okay|sure|thanks|sorry|lol|sounds|perfect|pls|hey)\b`;
const TRAVEL = pattern`\b(?:depart\w*|arriv(?:es|al)|platform|gate|seat|tee|outbound|outward|journey|purchased|confirm(?:ed|ation))\b`;

interface Opening extends ChatFormat {
  length: number;
  stamp?: string;
  sender?: string;
}

function openingOf({ text }: Excerpt): Opening | undefined {
  if (!COULD_OPEN.test(text.slice(0, 100))) return undefined;
  for (const format of Object.values(FORMATS)) {
    const match = format.hint.test(text) && format.opening.exec(text);
    if (!match) continue;
    const { stamp, sender = '' } = match.groups ?? {};
    const isName = !NOT_A_NAME.test(sender) && !namesEvent(sender) && !startsWithTaskVerb(sender);
    if (format.lookAlike === 'nameAndClock' && /^[a-z]/.test(sender)) continue;
    if (!format.lookAlike || isName)
      return { ...format, length: match[0].length, stamp, sender: sender.replace(/^~ ?/, '') || undefined };
  }
  return undefined;
}

/** Keeps the openings that truly start a message. */
function confirmed(openings: (Opening | undefined)[], lines: Excerpt[]): (Opening | undefined)[] {
  const share = (kind: ChatFormat['lookAlike'], holds: (index: number) => unknown): number => {
    const indexes = openings.flatMap((opening, index) => (opening?.lookAlike === kind ? index : []));
    return indexes.filter(holds).length / indexes.length;
  };
  const textAt = (index: number): string => lines[index]?.text.trim() ?? '';
  const hasBody = (index: number): boolean => {
    const body = textAt(index + 1) ? index + 1 : index + 2;
    return textAt(body) !== '' && (!openings[body] || openings[body].lookAlike === 'speaker');
  };
  const senders = openings.flatMap((opening) => opening?.sender ?? []);
  const isTalk = new Set(senders).size < senders.length || lines.some(({ text }) => CONVERSATIONAL.test(text));
  // Plans are made for round times; messages are sent at any minute.
  const hasOddMinutes = (kind: ChatFormat['lookAlike']): boolean =>
    share(kind, (index) => /:\d[1-46-9]/.test(openings[index]?.stamp ?? '')) >= 0.5;

  const areIndented = share('nameAndClock', (index) => /^ {2}\S/.test(lines[index]?.text ?? '')) === 1;
  const ticketLines = lines.filter(({ text }) => text.length < 40 && TRAVEL.test(text)).length;

  const stampLine = share('stampLine', hasBody) > 0.5 && ticketLines < 3;
  const nameAndClock =
    (hasOddMinutes('nameAndClock') ? isTalk || areIndented : isTalk && areIndented) &&
    share('nameAndClock', hasBody) >= 0.5 &&
    ticketLines === 0;
  const areNamedAbove = openings.some(
    (opening) => opening?.sender && (!opening.lookAlike || (opening.lookAlike === 'stampLine' && stampLine)),
  );
  const isDialogue =
    senders.some((sender) => /^(?:me|you)$/i.test(sender)) ||
    (share('speaker', (index) => CONVERSATIONAL.test(textAt(index).slice(openings[index]?.length))) >= 0.5 &&
      2 * senders.length >= lines.filter(({ text }) => text.trim()).length);
  const clockAndNick =
    senders.length > 1 &&
    hasOddMinutes('clockAndNick') &&
    share('clockAndNick', (index) => CONVERSATIONAL.test(textAt(index))) > 0.25;
  const isReal = {
    stampLine,
    nameAndClock,
    clockAndNick,
    speaker: senders.length >= 2 && isDialogue && !areNamedAbove,
  };
  return openings.map((opening) => (!opening?.lookAlike || isReal[opening.lookAlike] ? opening : undefined));
}

/** The messages of a copied or exported chat, or nothing where the lines are no chat. */
export function chatMessages(lines: Excerpt[]): Message[] | undefined {
  const candidates = lines.map(openingOf);
  const openings = candidates.some(Boolean) ? confirmed(candidates, lines) : [];
  if (!openings.some(Boolean)) return undefined;
  let message = emptyMessage('chat');
  const messages = [message];
  let day: string | undefined;
  const senders = new Set(openings.map((opening) => opening?.sender));
  lines.forEach((line, index) => {
    const divider = DIVIDER.exec(line.text)?.[0];
    day = divider ?? day;
    const opening: Omit<Opening, keyof ChatFormat> | undefined = divider
      ? { length: divider.length, stamp: divider }
      : openings[index];
    if (opening) {
      const hasNameAbove = !opening.sender && NAME_ALONE.test(message.lines.at(-1)?.text ?? '');
      const wrapping = hasNameAbove ? message.lines.splice(-1) : [];
      message = emptyMessage('chat', {
        stamp:
          day && CLOCK_ALONE.test(opening.stamp ?? '') ? `${day} ${opening.stamp}` : (opening.stamp ?? message.stamp),
        sender: opening.sender ?? wrapping[0]?.text.trim() ?? message.sender,
        wrapping,
      });
      messages.push(message);
    }
    const addressed = ADDRESSED.exec(line.text.slice(opening?.length));
    const isNick = addressed && (senders.has(addressed[1]) || addressed[0].includes(','));
    const body = opening ? slice(line, opening.length + (isNick ? addressed[0].length : 0)) : line;
    if ((opening && !body.text.trim()) || RECEIPT.test(body.text)) message.wrapping.push(line);
    else message.lines.push(body);
  });
  return messages;
}
