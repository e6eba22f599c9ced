import { randomUUID } from 'node:crypto';
import { captureChanges } from '@/core/capture/commit/capture-changes';
import { undoingOf } from '@/core/capture/commit/undoing';
import { EMPTY_DRAFT, withText } from '@/core/capture/draft/draft';
import { readDraft } from '@/core/capture/draft/read-draft';
import { withEdits } from '@/core/capture/draft/row-edit';
import { matchReading } from '@/core/capture/matching/match';
import { previewOf } from '@/core/capture/preview';
import { slotOf } from '@/core/capture/read-item';
import { describeRow } from '@/core/capture/review/describe-row';
import { netChanges } from '@/core/model/change';
import { EMPTY_READING, newReadItem } from '@/core/model/reading';
import { readPage } from '@/core/reading/read-text';
import { daysFrom } from '@/core/time/day';
import { timeWording } from '@/core/time/time-wording';
import { toInstant } from '@/core/time/zone';
import { surroundingsOf } from '@/dev/plan-case';
import { readPasted } from '@/dev/read-pasted';
import { editablePlan } from './plan-with';
import { NOW, TODAY, ZONE } from './records';

export const WORDING = timeWording({ today: TODAY, zone: ZONE, uses24Hours: true, monthFirst: false });

export const spanOf = (text, words) => ({ start: text.indexOf(words), end: text.indexOf(words) + words.length });

/** A reading as a test writes it. Each entry's `words` are its source; without any, the whole text is. */
export function readingWith(text, { items = [], maybes = [], changes = [], questions = [], times = [] }) {
  const sourced = ({ words = text, ...entry }) => ({ ...entry, source: [spanOf(text, words)] });
  const unsaid = { title: null, uid: null, was: {}, reach: null, becomes: {} };
  return {
    ...EMPTY_READING,
    items: items.map(sourced).map(newReadItem),
    maybes: maybes.map(sourced).map(newReadItem),
    changes: changes.map(sourced).map((change) => ({ ...unsaid, ...change })),
    questions: questions.map(sourced),
    times: times.map((time) => ({
      date: null,
      start: null,
      durationMin: null,
      ...time,
      words: spanOf(text, time.words),
    })),
  };
}

/** The whole road from the box to the plan and back, with no stores behind it. */
export class Capturing {
  draft = EMPTY_DRAFT;
  now = NOW;
  events = [];

  constructor(records = {}) {
    this.memory = editablePlan(records);
  }

  get plan() {
    return this.memory.plan;
  }

  get moment() {
    return { now: this.now, zone: ZONE };
  }

  get surroundings() {
    const { diary, ...rest } = surroundingsOf(this.plan, this.moment);
    const eventsOn = (day) => this.events.filter((event) => slotOf(event, ZONE).date === day);
    return { ...rest, diary: { ...diary, eventsOn } };
  }

  waitUntil(when) {
    this.now = toInstant(...when.split(' '), ZONE);
  }

  /** With `said`, that is the text's reading. */
  type(text, said) {
    const supplied = said ? { text, reading: readingWith(text, said), parser: 'cloud' } : this.draft.supplied;
    this.draft = { ...withText(this.draft, text, this.moment), supplied };
    return this;
  }

  async read(draft = this.draft) {
    const read = async (input, now) =>
      (typeof input === 'string' ? readPasted : readPage)(input, { now, zone: ZONE, locale: 'en-GB' });
    return { ...(await readDraft(draft, read, this.moment)), match: matchReading };
  }

  async preview() {
    const read = await this.read();
    return previewOf(this.draft, read, matchReading(read, this.surroundings), this.surroundings);
  }

  /** As the screen words them. One that is left out is in brackets. */
  async rows() {
    return (await this.preview()).rows.map((row) => {
      const { verb, title, day, time, details } = describeRow(row, WORDING, ZONE);
      const words = [
        [verb, title].filter(Boolean).join(' '),
        ...(verb ? [] : [`${day} ${time}`.trim()]),
        ...details,
      ].join(', ');
      return row.isIncluded ? words : `(${words})`;
    });
  }

  async correct(title, change) {
    const { anchor } = (await this.preview()).rows.find(({ item }) => item.title === title);
    this.draft = { ...this.draft, edits: withEdits(this.draft.edits, [[anchor, change]]) };
  }

  apply(changes) {
    this.memory.now = this.now += 1000;
    this.memory.apply(netChanges(changes(this.plan), this.plan));
  }

  /** Returns the capture's id. */
  async accept(preview) {
    const shown = preview ?? (await this.preview());
    const given = { captureId: randomUUID(), zone: ZONE, targetCalendarId: null, newId: randomUUID };
    this.apply((plan) => captureChanges(shown, plan, { ...given, now: this.now }).changes);
    this.draft = EMPTY_DRAFT;
    return given.captureId;
  }

  undo(captureId) {
    const { changes, keptTitles } = undoingOf(this.plan.find('captures', captureId), this.plan, randomUUID);
    this.apply(() => changes);
    return keptTitles;
  }

  on(day, title) {
    return this.plan.itemsOn(day, ZONE).find((item) => item.title === title);
  }

  listing(days) {
    return listingOf(this.plan, days);
  }
}

/** Each item of the next weeks as "01-12 15:00 Dentist". */
export function listingOf(plan, days = 35) {
  return daysFrom(TODAY, days).flatMap((day) =>
    plan.itemsOn(day, ZONE).map((item) => {
      const prep = plan.prepsOf(item.id).map(({ text }) => `+${text}`);
      const parts = [day.slice(5), slotOf(item, ZONE).start, item.title, item.status === 'done' && '✓', ...prep];
      return parts.filter(Boolean).join(' ');
    }),
  );
}
