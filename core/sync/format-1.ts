// Format 1 dated only whole records, and dropped the fields that it didn't know. These make its versions fit to join.
import { type Content, contentOf, differingFields } from '../model/content';
import { type Edits, editsOf, REST, stampsFor } from '../model/edits';
import { spanMovedTo } from '../model/item';
import { DEFAULT_SETTINGS, type Item, type LiveRecord } from '../model/records';
import { SINCE_FORMAT_2 } from '../model/upgrade';
import { movedRule } from '../series/rule';
import { toWallTime } from '../time/zone';

/** The span and the rule of `whole`, for an item that was moved in ignorance of them. */
function refitted(whole: Item, { date, start, allDay }: Item): Item {
  if (date === whole.date && start === whole.start && allDay === whole.allDay) return whole;
  const { repeat } = whole;
  return {
    ...whole,
    span: allDay ? spanMovedTo(date, whole) : null,
    repeat: repeat && {
      rule: movedRule(repeat.rule, whole.date, date),
      clock: start === null ? null : toWallTime(start, repeat.zone).clock,
      zone: repeat.zone,
    },
  };
}

/** A record's content, with the newer fields that it has never had taken from another version, as of `until`. */
export function regainedContent(record: LiveRecord, other: LiveRecord, until = Infinity): Content {
  const content = contentOf(record);
  const [stamps, otherStamps] = [editsOf(record).stamps, editsOf(other).stamps];
  const whole = 'span' in other && 'span' in record ? refitted(other, record) : other;
  // An upgraded item's kind is only a guess.
  const isLacking = (field: string): boolean =>
    SINCE_FORMAT_2.includes(field) ? field === 'kind' || !content[field] : field in whole && !(field in record);
  const regained = Object.entries(contentOf(whole)).filter(
    ([field]) => isLacking(field) && !stamps[field] && (otherStamps[field]?.version ?? until) <= until,
  );
  return { ...content, ...Object.fromEntries(regained) };
}

/**
 * The stamps to join a record by. Consent that was only carried along with another setting never beats its withdrawal.
 * Where two sets of settings first meet, a default was never chosen.
 */
export function stampsToJoin(record: LiveRecord, isFirstMeeting: boolean): Edits['stamps'] {
  const { stamps } = editsOf(record);
  if (!('cloudConsent' in record)) return stamps;
  const rest = stamps[REST];
  const cloudConsent = record.cloudConsent && !isFirstMeeting ? { ...rest, madeAt: 0 } : rest;
  if (!isFirstMeeting) return { cloudConsent, ...stamps };
  const chosen = differingFields(contentOf(DEFAULT_SETTINGS), contentOf(record));
  return { ...stampsFor(chosen, rest), cloudConsent, ...stamps, [REST]: { version: 0, madeAt: 0 } };
}
