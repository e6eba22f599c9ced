import { hasClock, hasDay } from '../../mentions/when';
import { prepTask } from '../../naming/prep';
import { pattern } from '../../patterns';
import { PREP_VERB, REMEMBER } from '../../words/verbs';
import { CONVINCING } from '../evidence';
import { isListed, type Note } from '../notes';
import {
  bestNamed,
  compare,
  type Gathering,
  isOnSameLine,
  isScheduled,
  lastNoteOf,
  recentThings,
  type Rule,
  type Thing,
} from '../thing';

const HEADING_VERB = pattern`\b${PREP_VERB}\b`;
const ONLY_SAYS_PLEASE = pattern`^(?!.*\b(?:${PREP_VERB}|${REMEMBER})\b).*\b(?:please|pls)\W*$`;
const TAKES_ALONG = pattern`^(?:take|need) (?!.*\b(?:out|off|to|back|down)\b)`;

function ownerOf(note: Note, gathering: Gathering): Thing | undefined {
  const { whens, body } = note.clause;
  if (note.own && !note.dated) return gathering.things.at(-1);
  const candidates = recentThings(gathering).filter(
    (thing) => thing.status !== 'dropped' && compare(thing, whens[0] ?? {}, note.now).day !== 'different',
  );
  const [latest] = candidates;
  if (!latest || note.own || lastNoteOf(latest).segment === note.segment) return latest;
  const occasions = candidates.filter(
    ({ first, evidence }) =>
      first.clause.intent !== 'task' && evidence >= CONVINCING && !/\bdue\b/i.test(first.clause.body),
  );
  return bestNamed(body, occasions) ?? occasions[0] ?? latest;
}

/** In the user's own list, "pack for the trip" is a line like any other; and a dated "bring…" is a thing in itself. */
function standsAlone(note: Note, owner: Thing): boolean {
  const { whens, title, intent } = note.clause;
  // "Shin pads please" is prep only from whoever announced the thing.
  if (ONLY_SAYS_PLEASE.test(note.clause.text) && !isOnSameLine(owner, note))
    return note.own || note.segment.message.sender !== owner.first.segment.message.sender;
  if (note.dated)
    return (
      note.own ||
      !isScheduled(owner) ||
      (intent === 'prep' ? whens.some(hasClock) : whens.some(hasDay) || !owner.whens.some(hasClock))
    );
  if (/^pack (?:for|up)\b/i.test(title)) return true;
  if (!note.own || isOnSameLine(owner, note)) return intent !== 'prep' && !isScheduled(owner);
  return (
    intent !== 'prep' ||
    (isListed(note) && isListed(owner.first)) ||
    !isScheduled(owner) ||
    (/^pack\b/i.test(title) && !owner.whens.some(hasClock))
  );
}

function mayBePrep(note: Note, { outline }: Gathering): boolean {
  const { intent, title } = note.clause;
  return (
    intent === 'prep' ||
    intent === 'instruction' ||
    note.segment.role === 'entry' ||
    outline.over.get(note)?.section?.kind === 'prep' ||
    TAKES_ALONG.test(title)
  );
}

function tasksIn(note: Note, owner: Thing, { outline }: Gathering): string[] {
  const { intent, prep, title, text } = note.clause;
  const section = outline.over.get(note)?.section;
  const isNested =
    note.segment.role === 'entry' && note.segment.line.indent > owner.first.segment.line.indent && isScheduled(owner);
  if (!note.dated && (section?.kind === 'prep' || isNested)) {
    if (intent === 'prep') return prep;
    const verb = HEADING_VERB.exec(section?.note.clause.text ?? '')?.[0] ?? 'Bring';
    return [prepTask(section?.kind === 'prep' ? `${verb} ${text}` : text)];
  }
  if (standsAlone(note, owner)) return [];
  if (intent === 'prep') return prep;
  return intent === 'instruction' || (TAKES_ALONG.test(title) && isOnSameLine(owner, note))
    ? [prepTask(text.replace(/^(?:please|pls|kindly) |[.!)]+$/gi, ''))]
    : [];
}

/** "Bring goggles" and "arrive ten minutes early" belong to the thing before them. */
export const addPrep: Rule = (note, gathering) => {
  const { intent } = note.clause;
  if (note.dated && intent !== 'prep' && intent !== 'instruction') return false;
  // What the sender will bring is nothing for the reader to do.
  if (/^i(?:'?ll| will| can)\b/i.test(note.clause.text) && !note.fromUser) return intent === 'prep';
  const owner = mayBePrep(note, gathering) ? ownerOf(note, gathering) : undefined;
  const tasks = owner ? tasksIn(note, owner, gathering) : [];
  if (!owner || tasks.length === 0) return false;
  owner.prep.push(...tasks);
  owner.notes.push(note);
  return true;
};
