import type { Anchor, Survey } from '../candidates/anchors';
import { hasClock, hasDay } from '../dates/when';
import type { Clues } from '../learned/clues';
import { anyOf, pattern } from '../text/patterns';

const DECLINES = pattern`\b${anyOf`
  can'?t(?! wait), cannot, can no longer, won'?t (work|make|be able), (un|not )able, (doesn'?t|does not) (work|suit),
  no good, not (possible|free|available|around|this \w+), tricky, busy, swamped, conflicts?, pass, rain ?check, afraid not,
  no can do, nah, cancel, scrap, never ?mind, it'?s off`}\b`;
const AGREES = pattern`\b${anyOf`
  yes+, yeah, yep, yup, sure, ok(ay)?, fine, perfect, great, deal, agreed, confirmed, works, suits, sounds good, i'?m in,
  see (you|u|ya), it is, let'?s (do|say|make|go), going with, is good, booked, locked, sgtm, will do, on it`}\b`;
const SENTENCES_READ = 10;

function stanceOf(text: string): string {
  if (DECLINES.test(text)) return 'declines';
  return text.endsWith('?') ? 'asks' : AGREES.test(text) ? 'agrees' : 'tells';
}

/** In a conversation the last word stands: what a date's own message does with it, and how the others answer. */
export function addReplies(clues: Clues, anchor: Anchor, { sentences, dates }: Survey): void {
  const { sentence, when, own, kind } = anchor;
  const { message } = sentence.block;
  if (message.medium !== 'chat' && !message.quoted) return;
  // A mail's answer stands above it.
  const from = message.quoted ? 0 : sentence.index + 1;
  const replies = sentences
    .slice(from, from + SENTENCES_READ)
    .filter(({ block }) => block.message !== message && !block.message.quoted && !block.isSignature);
  const firstDate = message.quoted ? 0 : anchor.datesBefore + 1;
  const offers = dates.slice(firstDate, firstDate + SENTENCES_READ).filter((date) => replies.includes(date.sentence));
  const [lastDay, lastTime] = [
    offers.findLast((date) => hasDay(date.when)),
    offers.findLast((date) => hasClock(date.when)),
  ];
  const day = hasDay(when) && lastDay ? lastDay.own.date === own.date : undefined;
  const time = hasClock(when) && lastTime ? lastTime.own.start === own.start : undefined;
  const answers = replies
    .map(({ wording }) => stanceOf(wording.text))
    .filter((stance) => stance === 'agrees' || stance === 'declines');
  clues.add('answered', stanceOf(sentence.wording.text), answers[0], replies.length > 0).add('stands', day, time, kind);
  clues.add('stands and answered', day !== false && time !== false, answers.at(-1), Boolean(anchor.phrase));
}
