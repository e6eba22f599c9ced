import { anyOf, pattern } from '@/core/reading/patterns';
import { STAMP_CLOCK } from '@/core/reading/wrapping/stamps';
import { best } from '../numbers';
import { merge, rowsOf, textOf, usualSize, widthOf } from './box';
import { isOnlyWhen, type Phrase, wordCount } from './phrase';
import { SALUTATION } from './words';

const SIGNAL = anyOf`[345]g\+?, lte, wi-?fi, \d{1,3} ?%`;
const STATUS_BAR = pattern`^(?=.*\b${STAMP_CLOCK})(?=.*\b${SIGNAL}).{0,45}$`;
const LONE_CLOCK = /^\d\d?:\d\d(?: (?![a-z]{2})\S{1,4}){0,3}$/i;
export const PRESENCE_WORDS = anyOf`online, typing, active now, last seen .*`;
export const COMPOSER = pattern`^\W*(?:(?:type|write|send) (?:a |your )?(?:new )?|text |i|rcs |sms )?message(?: [#@]?[\w-]+|\W*(?:sms|rcs)?)$`;
const BUTTON = anyOf`
  (all )?inbox(es)?, (all )?mail, compose, starred, snoozed, sent( items)?, drafts, junk( email)?, spam, trash, archive, delete, reply( all)?, forward, search( mail)?,
  back, done, edit, share, more, send, view (details|booking|order), add to (calendar|wallet), track (order|package|parcel), ${PRESENCE_WORDS}`;
const BUTTONS = pattern`^\W*(?:${BUTTON}(?: \(?\d+\)?)?\W*)+$`;

/** A phone's clock, signal and battery along the top of a screenshot. */
export function statusBarOf(phrases: Phrase[]): Phrase[] {
  const [row, second = []] = rowsOf(phrases);
  if (!row) return [];
  const lockScreen = [...row, ...second];
  const hasGiantClock = lockScreen.some(({ text, size }) => LONE_CLOCK.test(text) && size > 2.5 * usualSize(phrases));
  if (hasGiantClock && lockScreen.every(isOnlyWhen)) return lockScreen;

  const page = merge(phrases);
  const isInCorner =
    row[0].left < page.left + widthOf(page) / 6 &&
    !phrases.some(
      (other) => other !== row[0] && LONE_CLOCK.test(other.text) && Math.abs(other.left - row[0].left) < other.size / 3,
    );
  return STATUS_BAR.test(textOf(row)) || (isInCorner && LONE_CLOCK.test(textOf(row))) ? row : [];
}

/** The folders, channels and other conversations to the left of the open mail or chat. */
export function sidePanesOf(phrases: Phrase[]): Phrase[] {
  const openings = phrases.filter(
    ({ text }) => SALUTATION.test(text) || COMPOSER.test(text) || /^(?:to me\b|to:)/i.test(text),
  );
  const opening = best(openings, ({ left }) => left);
  const beside = phrases.filter(({ right }) => opening && right < opening.left);
  return beside.some(({ text }) => /^\W*(?:inbox|drafts|channels|chats)\b/i.test(text)) ? beside : [];
}

/** An app's buttons and folders. One such word on its own, off a phone's screen, may be on someone's list. */
export function buttonsIn(phrases: Phrase[], onPhone: boolean): Phrase[] {
  const buttons = phrases.filter(({ text }) => text.length < 60 && BUTTONS.test(text));
  return onPhone || wordCount(textOf(buttons)) > 1 ? buttons : [];
}
