import { type Excerpt, slice } from '../excerpt';
import { pattern, piece } from '../patterns';
import { MONTH, TODAY, TOMORROW, WEEKDAY } from '../words/calendar';
import { namesEvent } from '../words/events';
import { DETAIL_LABEL, LIST_TITLE, NAME_LABEL, WHEN_LABEL } from '../words/messages';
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
  lookAlike?: 'stampLine' | 'nameAndClock' | 'speaker';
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
    hint: /^\[/,
    opening: pattern`^\[(?<stamp>${STAMP_CLOCK})\] <?(?<sender>[^:>\t]{1,40})[:>] `,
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
    opening: pattern`^${NAME}(?:\s{2,8}|\t| {1,2}- {1,2}(?=(?:today|yesterday) at|\d+/\d+/\d)|,? (?=yesterday))(?<stamp>${STAMP})\s*$`,
    lookAlike: 'stampLine',
  },
  messages: {
    hint: /today|yesterday/i,
    opening: pattern`^ {0,8}(?:(?:imessage|text message|sms)\W{1,3})?(?<stamp>(?:today|yesterday)(?: at| •|,)? \d\d?:\d\d(?: [ap]m)?)\s*$`,
    lookAlike: 'stampLine',
  },
  googleChat: {
    hint: pattern`${STAMP_CLOCK}(?:,? [\d/.-]+)?\s*$`,
    opening: pattern`^ {0,8}(?:(?<sender>[a-z][a-z.'-]+(?: [a-z][a-z.'-]*){0,2}),? )?(?<stamp>${STAMP})\s*$`,
    lookAlike: 'nameAndClock',
  },
  speakers: {
    hint: /: /,
    opening: pattern`^(?<sender>[a-z][a-z.'-]{0,15}(?: [a-z][a-z.'-]{0,15})?): (?=\S)`,
    lookAlike: 'speaker',
  },
};

const TIME_WORD = piece`(?:${WEEKDAY}|${TODAY}|${TOMORROW}|tonight|week|weekend|morning|afternoon|evening)`;
const LABEL = piece`(?:${WHEN_LABEL}|${NAME_LABEL}|${DETAIL_LABEL}|${LIST_TITLE}|sent|cc|note|ps|nb|reminder|am|pm)`;
const NOT_A_NAME = pattern`\b${TIME_WORD}\b|^(?:${MONTH} \d|${LABEL}$)`;

const COULD_OPEN = /:(?: |$)|[:.]\d\d(?: ?[ap]\.? ?m\.?)?(?:\]| - |\s*$)/i;

const DELIVERY_STATE = piece`(?:delivered|read|seen|sent|edited)(?: ${STAMP}| yesterday)?`;
const REPLY_COUNT = piece`\d+ repl(?:y|ies).*|last reply .*`;
const RECEIPT = pattern`^(?:${DELIVERY_STATE}|imessage|text message|${REPLY_COUNT}|(?:liked|loved) ".*")\s*$`;

const CONVERSATIONAL = pattern`\?|\b(?:i|i'm|i'll|you|u|we|yes|yeah|yep|ok|okay|sure|thanks|sorry|lol|sounds|perfect|pls|hey)\b`;
const TRAVEL = pattern`\b(?:depart\w*|arriv(?:es|al)|platform|gate|seat|tee|confirm(?:ed|ation))\b`;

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
  const hasOddMinutes = share('nameAndClock', (index) => /:\d[1-46-9]/.test(textAt(index))) >= 0.5;

  const stampLine = share('stampLine', hasBody) > 0.5;
  const nameAndClock =
    isTalk && hasOddMinutes && share('nameAndClock', hasBody) >= 0.5 && !lines.some(({ text }) => TRAVEL.test(text));
  const areNamedAbove = openings.some(
    (opening) => opening?.sender && (!opening.lookAlike || (opening.lookAlike === 'stampLine' && stampLine)),
  );
  const isDialogue =
    senders.some((sender) => /^(?:me|you)$/i.test(sender)) ||
    share('speaker', (index) => CONVERSATIONAL.test(textAt(index))) >= 0.5;
  const isReal = { stampLine, nameAndClock, speaker: senders.length >= 2 && isDialogue && !areNamedAbove };
  return openings.map((opening) => (!opening?.lookAlike || isReal[opening.lookAlike] ? opening : undefined));
}

/** The messages of a copied or exported chat, or nothing where the lines are no chat. */
export function chatMessages(lines: Excerpt[]): Message[] | undefined {
  const candidates = lines.map(openingOf);
  const openings = candidates.some(Boolean) ? confirmed(candidates, lines) : [];
  if (!openings.some(Boolean)) return undefined;
  let message = emptyMessage('chat');
  const messages = [message];
  lines.forEach((line, index) => {
    const opening = openings[index];
    if (opening) {
      message = emptyMessage('chat', {
        stamp: opening.stamp ?? message.stamp,
        sender: opening.sender ?? message.sender,
      });
      messages.push(message);
    }
    const body = opening ? slice(line, opening.length) : line;
    if ((opening && !body.text.trim()) || RECEIPT.test(body.text)) message.wrapping.push(line);
    else message.lines.push(body);
  });
  return messages;
}
