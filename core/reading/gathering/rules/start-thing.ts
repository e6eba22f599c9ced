import { completedBy, stated } from '../../mentions/combine-mentions';
import { hasClock, hasDay, isPeriod, type When } from '../../mentions/when';
import { nameFor } from '../../naming/name-in-context';
import { pattern } from '../../patterns';
import { evidenceFor, POSSIBLE } from '../evidence';
import { type Note, THAT_DAY } from '../notes';
import { type Gathering, lastNoteOf, recentThings, type Rule, sharedWords } from '../thing';
import { PARTING } from './add-time';
import { rememberTopic } from './asides';

const FOLLOWS_ON = pattern`^(?:and )?(?:then|after(?:wards| that)|later)\b`;

/** The earlier thing whose day also holds for this note: "Saturday swim at 9, party at 1". */
function governingWhen(when: When, note: Note, { things, outline, lastDay }: Gathering): When | undefined {
  if (THAT_DAY.test(note.clause.text) && lastDay) return { day: lastDay };
  const previous = things.at(-1);
  if (!previous) return undefined;
  const before = lastNoteOf(previous).segment;
  const followsOn =
    FOLLOWS_ON.test(note.clause.text) || note.segment.excerpt.text.endsWith('then ', note.clause.offset);
  const isTimed =
    Boolean(when.start ?? when.loose) || followsOn || /^\w+ (?:her|him|them) up\b/i.test(note.clause.title);
  const leadsWithDay = (): boolean =>
    things.slice(-8).some(({ first }) => first.segment === note.segment && first.clause.opensWithDay);
  const carriesOver =
    (before.message === note.segment.message || before.message.medium === 'chat') &&
    previous.status !== 'dropped' &&
    !outline.over.get(note)?.day &&
    (!note.own || note.segment.role === 'row' || followsOn);
  const governs = before === note.segment ? isTimed || leadsWithDay() : isTimed && carriesOver;
  const governing = previous.whens.at(-1);
  return governs && governing?.day ? { day: governing.day } : undefined;
}

/** Adds what headings and earlier things say of a note's day, week and zone. */
function inContext(when: When, note: Note, gathering: Gathering): When {
  const { section, day: heading } = gathering.outline.over.get(note) ?? {};
  const { former } = note.clause;
  const own = { ...(former && (hasClock(when) ? stated({ day: former.day }) : former)), ...when };
  const { day, repeat, loose } = governingWhen(own, note, gathering) ?? heading?.when ?? section?.when ?? {};
  const placed: When =
    hasDay(own) || own.minutesFromNow !== undefined
      ? own
      : { day, repeat, loose, inheritsDay: Boolean(day ?? repeat), ...own };

  const period = section?.when.day;
  if (isPeriod(period)) placed.day = completedBy(placed.day, period);
  return stated({ ...placed, zone: own.zone ?? heading?.when.zone ?? section?.when.zone ?? gathering.statedZone });
}

/** The lines around a name and its date, as on a poster or a ticket, are its details and not things of their own. */
function isDetailLine({ dated, clause, segment }: Note, { things }: Gathering): boolean {
  const timeLine = things
    .at(-1)
    ?.notes.find(
      (note) => note.dated && !note.clause.title && note.clause.offset === 0 && !things.at(-1)?.whens[0]?.inheritsDay,
    );
  const awaitsName = things.at(-1)?.title === '';
  return !dated && clause.intent === 'label' && segment.role !== 'entry' && (awaitsName || timeLine !== undefined);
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
  things.push({
    title,
    whens,
    now: note.now,
    prep: segment.role === 'row' ? [...clause.prep] : [],
    link: clause.link,
    first: note,
    notes: [heading ?? [], namer ?? [], note].flat(),
    status: segment.message.quoted || (segment.role === 'subject' && /^re:/i.test(clause.text)) ? 'quoted' : 'open',
    evidence,
    likelyDay:
      note.own && things.some(({ whens: others }) => others.some((when) => when.day && when.start))
        ? undefined
        : gathering.lastDay,
  });
  if (note.dated || segment.role === 'entry' || (note.own && clause.intent !== 'label')) gathering.topics = [];
  else rememberTopic(note, gathering);
  return true;
};
