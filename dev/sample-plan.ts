import { createHash } from 'node:crypto';
import { groupBy } from '@/core/model/collections';
import type { Entry } from '@/core/model/entry';
import { newItem, resolveTiming } from '@/core/model/item';
import { asSeries } from '@/core/series/edit-item';
import { minutesToClock } from '@/core/time/clock';
import { type Day, shiftDay } from '@/core/time/day';
import { toInstant, type Zone } from '@/core/time/zone';
import { FORMAT_VERSION, KEY_PREFIX } from '@/services/storage/keys';
import { packPieces, SHELF_PIECE_CHARS } from '@/services/storage/piece';
import { shelfOf } from '@/services/storage/shelves';

const TITLES = [
  'School run',
  'Team stand-up',
  'Swimming lesson',
  'Pay the water bill',
  'Budget review',
  'Dentist',
  'Food shop',
];
const ITEMS_A_DAY = 5;
const MAX_DAYS_AHEAD = 60;

function idFor(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Five items a day, from up to two months ahead back into the past. One in five is untimed, and one in four has prep. */
export function sampleEntries(count: number, today: Day, zone: Zone): Entry[] {
  const daysAhead = Math.min(MAX_DAYS_AHEAD, Math.floor(count / ITEMS_A_DAY / 2));
  const savedAt = toInstant(shiftDay(today, -1), '12:00', zone);
  return Array.from({ length: count }, (_, index): Entry[] => {
    const date = shiftDay(today, daysAhead - Math.floor(index / ITEMS_A_DAY));
    const slot = index % ITEMS_A_DAY;
    const id = idFor(`item ${index}`);
    const title = TITLES[index % TITLES.length] ?? '';
    const timed = slot > 0 && {
      start: toInstant(date, minutesToClock(360 + slot * 165), zone),
      durationMin: 60,
      reminderOffsetMin: 15,
    };
    const status = date < today && index % 97 !== 0 ? 'done' : 'planned';
    const record = newItem({
      id,
      title,
      date,
      ...timed,
      status,
      sourceText: `${title} on ${date}`,
      createdAt: savedAt,
      updatedAt: savedAt,
    });
    const prep = {
      id: idFor(`prep ${index}`),
      updatedAt: savedAt,
      deletedAt: null,
      itemId: id,
      text: 'Bring the folder',
      done: false,
      order: 0,
    };
    return [
      { collection: 'items', record },
      ...(index % 4 === 0 ? [{ collection: 'preps' as const, record: prep }] : []),
    ];
  }).flat();
}

/** Of every twenty series: a weekday habit, four weekly clubs, a fortnightly one, four monthly and ten yearly. */
const SERIES = [
  { title: 'Walk the dog', rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', isTimed: true, share: 1 },
  { title: 'Piano', rule: 'FREQ=WEEKLY', isTimed: true, share: 4 },
  { title: 'Put the bins out', rule: 'FREQ=WEEKLY;INTERVAL=2', isTimed: false, share: 1 },
  { title: 'Book club', rule: 'FREQ=MONTHLY;BYDAY=1WE,3WE', isTimed: true, share: 1 },
  { title: 'Pay the card', rule: 'FREQ=MONTHLY', isTimed: false, share: 3 },
  { title: 'Birthday', rule: 'FREQ=YEARLY', isTimed: false, share: 10 },
].flatMap((kind) => Array.from({ length: kind.share }, () => kind));

/** Endless series that began over the last two years. Add them to `sampleEntries`. */
export function sampleSeries(count: number, today: Day, zone: Zone): Entry[] {
  const savedAt = toInstant(shiftDay(today, -1), '12:00', zone);
  const kinds = Array.from({ length: count }, (_, index) => SERIES[index % SERIES.length] ?? []).flat();
  return kinds.map(({ title, rule, isTimed }, index) => {
    const date = shiftDay(today, -30 - ((index * 37) % 700));
    const start = isTimed ? minutesToClock(420 + ((index * 11) % 28) * 30) : null;
    const item = newItem({
      id: idFor(`series ${index}`),
      title,
      ...resolveTiming({ date, start, durationMin: isTimed ? 30 : null, allDay: rule === 'FREQ=YEARLY' }, zone),
      reminderOffsetMin: isTimed ? 15 : 0,
      createdAt: savedAt,
      updatedAt: savedAt,
    });
    return { collection: 'items', record: asSeries(item, rule, zone) };
  });
}

/** The storage rows of a device that holds these entries and is past its first open. */
export function storedRows(entries: Entry[]): [string, string][] {
  const pieces = [...groupBy(entries, shelfOf)].flatMap(([shelf, shelved]) =>
    packPieces(shelved, SHELF_PIECE_CHARS).map((piece, index): [string, string] => [
      `${KEY_PREFIX.shelf}${shelf}/${idFor(shelf + index)}`,
      piece,
    ]),
  );
  return [...pieces, [`${KEY_PREFIX.value}welcomed`, JSON.stringify({ version: FORMAT_VERSION, value: true })]];
}
