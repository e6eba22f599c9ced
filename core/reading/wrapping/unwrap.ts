import { pattern, wordsOf } from '../patterns';
import { SIGN_OFF } from '../words/messages';
import { chatMessages } from './chat';
import { cleanLines } from './clean-lines';
import { mailMessages } from './mail';
import { emptyMessage, hasBody, type Message } from './message';

const SIGN_OFF_LINE = pattern`^\s*(?:--\s*$|(?:[^/]{3,30} / )?${SIGN_OFF}(?:[,.!]*|, [a-z.]+(?: [a-z]+)?)\s*$)`;
const POSTSCRIPT = pattern`^\s*(?:p\.? ?s|n\.?b)\b`;
const MAX_NAME_WORDS = 6;

/** Moves everything from the sign-off down, a postscript aside, into the wrapping. */
function withoutSignature(message: Message): Message {
  const { lines } = message;
  const firstWords = lines.findIndex(({ text }) => text.trim() !== '');
  const start = lines.findIndex(({ text }, index) => {
    if (index <= firstWords || text.length > 60 || !SIGN_OFF_LINE.test(text)) return false;
    const name = lines[index + 1]?.text.trim() || (lines[index + 2]?.text ?? '');
    return wordsOf(name).length <= MAX_NAME_WORDS && !/\d[ap]m|\d:\d\d|^\s*[-•*] /i.test(name);
  });
  if (start < 0) return message;
  const postscript = lines.findIndex(({ text }, index) => index > start && POSTSCRIPT.test(text));
  const end = postscript < 0 ? lines.length : postscript;
  return {
    ...message,
    medium: 'mail',
    lines: [...lines.slice(0, start), ...lines.slice(end)],
    wrapping: [...message.wrapping, ...lines.slice(start, end)],
  };
}

/** Stage 1. Splits a paste into its messages, oldest first, without stamps, headers, quote marks and signatures. */
export function unwrap(text: string): Message[] {
  const lines = cleanLines(text);
  const mails = mailMessages(lines);
  const hasHeaders = mails?.some(({ subject, stamp }) => subject ?? stamp);
  const chat = hasHeaders ? undefined : chatMessages(lines);
  if (chat) return chat;

  const [newest, older] = mails ?? [];
  const isPassedOn = newest && (!hasBody(newest) || /^fwd?:/i.test(newest.subject?.text ?? ''));
  if (older && isPassedOn) older.quoted = false;
  return (mails ?? [emptyMessage('note', { lines })]).map(withoutSignature).reverse();
}
