import { completedBy, stated } from '../../mentions/combine-mentions';
import { countedFrom, daysAhead } from '../../mentions/day-rules';
import { hasClock, hasDay, isPeriod, type When } from '../../mentions/when';
import { nameFor } from '../../naming/name-in-context';
import { pattern } from '../../patterns';
import { evidenceFor, POSSIBLE } from '../evidence';
import { DAY_AFTER, DAY_BEFORE, isJoinedBy, type Note, THAT_DAY } from '../notes';
import { SETS_A_DEADLINE } from '../signs';
import { type Gathering, isScheduled, lastNoteOf, recentThings, type Rule, sharedWords } from '../thing';
import { PARTING } from './add-time';
import { rememberTopic } from './asides';

const FOLLOWS_ON = pattern`^(?:and )?(?:then|after(?:wards| that)|later)\b|\bpick (?:her|him|them) up\b`;

/** The day of an earlier thing, where it also holds for this note: "Saturday swim at 9, party at 1". */
function governingDay(when: When, note: Note, { things, outline, lastDay }: Gathering): When['day'] {
  const { clause, segment, own } = note;
  if (THAT_DAY.test(clause.text)) return lastDay;
  if (DAY_BEFORE.test(clause.text)) return lastDay && countedFrom(lastDay, daysAhead(-1));
  if (DAY_AFTER.test(clause.text)) return lastDay && countedFrom(lastDay, daysAhead(1));
  const previous = things.at(-1);
  if (!previous) return undefined;
  const before = lastNoteOf(previous).segment;
  const day = previous.whens.at(-1)?.day;
  const followsOn = FOLLOWS_ON.test(clause.text) || ['then', 'so'].some((joint) => isJoinedBy(joint, note));
  const isTimed = Boolean(when.start ?? when.loose) || followsOn;
  if (before === segment) {
    const leadsWithDay = things.slice(-8).some(({ first }) => first.segment === segment && first.clause.opensWithDay);
    return isTimed || leadsWithDay ? day : undefined;
  }
  const isSameTalk = before.message === segment.message || before.message.medium === 'chat';
  const wasOnlyADay = !previous.title && before.line === segment.line;
  const carriesOver =
    isSameTalk && previous.status !== 'dropped' && (!own || segment.role === 'row' || followsOn || wasOnlyADay);
  return isTimed && carriesOver && !outline.over.get(note)?.day ? day : undefined;
}

function dateEarlierInSentence({ segment, clause }: Note, { things }: Gathering): When['day'] {
  const previous = things.at(-1);
  const day =
    previous?.first.segment === segment && clause.isStatement && !/\b(?:due|by)\b/i.test(clause.text)
      ? previous.whens[0]?.day
      : undefined;
  return day?.form === 'date' ? day : undefined;
}

/** Adds what its former time, headings and earlier things say of a note's day, week and zone. */
function inContext(written: When, note: Note, gathering: Gathering): When {
  const { section, day: heading } = gathering.outline.over.get(note) ?? {};
  const { former } = note.clause;
  let when = former
    ? stated({
        ...(hasClock(written) ? { day: former.day, repeat: written.day ? undefined : former.repeat } : former),
        ...written,
      })
    : written;
  if (!hasDay(when) && when.minutesFromNow === undefined) {
    const earlierDay = governingDay(when, note, gathering);
    const { day, repeat, loose }: When = earlierDay ? { day: earlierDay } : (heading?.when ?? section?.when ?? {});
    if (day ?? repeat ?? loose) when = stated({ day, repeat, loose, inheritsDay: Boolean(day ?? repeat), ...when });
  }
  if (!hasClock(when) && gathering.lastStart && /\bsame time\b/i.test(note.clause.text))
    when = { ...when, start: gathering.lastStart };
  const date = note.own || when.day?.form !== 'weekday' ? undefined : dateEarlierInSentence(note, gathering);
  if (date && when.day) when = { ...when, day: countedFrom(date, when.day) };
  const period = section?.when.day ?? section?.month;
  if (isPeriod(period) && when.day) when = { ...when, day: completedBy(when.day, period) };
  const zone = heading?.when.zone ?? section?.when.zone ?? gathering.statedZone;
  return zone === undefined ? when : { zone, ...when };
}

/** The lines around a name and its date, as on a poster or a ticket, are its details and not things of their own. */
function isDetailLine({ dated, clause, segment }: Note, { things }: Gathering): boolean {
  const last = things.at(-1);
  if (!last || dated || clause.intent !== 'label' || segment.role === 'entry') return false;
  const hasTimeLine = last.notes
    .slice(0, 4)
    .some((note) => note.dated && !note.clause.title && note.clause.offset === 0);
  return !last.title || (hasTimeLine && !last.whens[0]?.inheritsDay);
}

/** In "please give consent and pay by Friday", the deadline is for both. */
function shareDeadline(note: Note, { things }: Gathering): void {
  const { clause, segment, own } = note;
  const previous = things.at(-1);
  if (own || previous?.first.segment !== segment || isScheduled(previous) || !isJoinedBy('and', note)) return;
  if (previous.first.clause.intent === 'task' && clause.intent === 'task' && SETS_A_DEADLINE.test(clause.text))
    previous.whens = clause.whens;
}

export const startThing: Rule = (note, gathering) => {
  const { clause, segment } = note;
  const { things, topics, outline } = gathering;
  const evidence = isDetailLine(note, gathering) ? 0 : evidenceFor(note, gathering);
  if (evidence < POSSIBLE) return false;

  const { title, namer } = nameFor(note, gathering);
  const isOnlyADay = !clause.title && !clause.whens.some(hasClock) && !clause.leads.has('noting');
  if (isOnlyADay && (PARTING.test(clause.text) || (clause.intent !== 'label' && !namer && !clause.text.endsWith('?'))))
    return false;
  if (namer && !clause.title) {
    while (topics.some((topic) => topic === things.at(-1)?.first)) things.pop();
    const announcedBefore = recentThings(gathering).find(
      ({ first, title: other }) => first.segment.message !== segment.message && sharedWords(other, title) > 1,
    );
    if (announcedBefore) announcedBefore.status = 'dropped';
  }

  const whens = (clause.whens.length > 0 ? clause.whens : [{}]).map((when) => inContext(when, note, gathering));
  const heading = whens.some(({ inheritsDay }) => inheritsDay) ? outline.over.get(note)?.day?.note : undefined;
  if (note.dated) shareDeadline(note, gathering);
  things.push({
    title,
    whens,
    now: note.now,
    prep: segment.role === 'row' ? [...clause.prep] : [],
    link: clause.link,
    first: note,
    notes: [heading, namer, note].filter((source) => source !== undefined),
    status: segment.message.quoted || (segment.role === 'subject' && /^re:/i.test(clause.text)) ? 'quoted' : 'open',
    evidence,
  });
  if (note.dated || segment.role === 'entry' || (note.own && clause.intent !== 'label')) gathering.topics = [];
  else rememberTopic(note, gathering);
  return true;
};
