// An invitation can spread one time over several lines. Here the first takes in the others.
import { zoneAtStartOf } from '../dates/parsers/zones';
import { merged, stated } from '../dates/phrases';
import type { When } from '../dates/when';
import { timingOf } from '../slots/timing';
import { runsOf } from '../text/runs';
import { type Anchor, type Survey, takeIn } from './anchors';

const MAX_ZONES = 20;

/** A time in the zone that its line names: "08:00 San Francisco", "US / Eastern | 11:00". */
function inItsZone({ when, sentence: { tokens } }: Anchor): When {
  const names = tokens.filter(({ isCapital, phrase }) => isCapital && !phrase).map(({ word }) => word.text);
  const named = [-2, -1].map((from) => zoneAtStartOf(` ${names.slice(from).join(' ')} time`)).find(Boolean);
  return { ...when, zone: when.zone ?? named?.zone };
}

/** Times in several zones, of which two or more are the same moment. */
export function joinZones({ dates }: Survey): void {
  const timed = dates.filter(({ when, role, sentence }) => when.start && !role && sentence.tokens.length < 12);
  for (const run of runsOf(timed, (date, previous) => date.sentence.index - previous.sentence.index <= 1)) {
    const zoned = run.length > 1 && run.length < MAX_ZONES ? run.map(inItsZone) : [];
    const starts = run.map(({ setting }, at) => zoned[at]?.zone !== undefined && timingOf(zoned[at], setting).start);
    const isEcho = (at: number, other: number): boolean =>
      starts[other] === starts[at] && zoned[other]?.start?.minutes !== zoned[at]?.start?.minutes;
    const first = starts.findIndex((start, at) => start && starts.some((_, other) => isEcho(at, other)));
    const [head, when] = [run[first], zoned[first]];
    // Where most are that moment, the rest are in zones that the reader doesn't know.
    const echoes = run.filter((_, at) => starts[at] === starts[first]);
    const isWhole = echoes.length > 2 && 2 * echoes.length >= starts.filter(Boolean).length;
    if (!head || !when) continue;
    const day = dates[head.datesBefore - 1];
    const lead = day?.kind === '<day>' && !when.day && day.sentence.index === head.sentence.index - 1 ? day : head;
    takeIn(lead, isWhole ? run.slice(first) : echoes, [merged(when, lead.when)], undefined);
  }
}

const labelOf = ({ sentence }: Anchor): string => sentence.block.label[0]?.word.text ?? '';

/** "Starts: Fri 19:00" over "Ends: Sun 19:00". */
export function joinEnds({ dates }: Survey): void {
  dates.forEach((first, at) => {
    const last = dates[at + 1];
    if (!last || first.role || !/^(?:starts?|begins)$/.test(labelOf(first)) || !/^(?:ends?|finish)/.test(labelOf(last)))
      return;
    const { day, start, lastDay = day, end = start } = last.when;
    if (first.when.start && end)
      takeIn(first, [last], [stated({ ...first.when, lastDay, end, unbroken: true })], undefined);
  });
}
