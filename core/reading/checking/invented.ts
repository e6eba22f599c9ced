import { firstAnswer } from '../first-answer';
import { isAGuess } from '../gathering/evidence';
import { isListed } from '../gathering/notes';
import { hasDay } from '../mentions/when';
import { pattern } from '../patterns';
import { doubtOf } from '../resolving/doubts';
import { RECORD_CUE } from '../words/cues';
import { namesEvent } from '../words/events';
import { startsWithTaskVerb } from '../words/verbs';
import type { Check } from './suspect';

const READS_AS_A_RECORD = pattern`\b${RECORD_CUE}\b`;
const IS_SUPPOSED = pattern`^if (?:it|the|we|they)\b|\b(?:was|were) (?:going|supposed|meant) to\b`;
const HOLDS_A_FIGURE = /\d[\d ,.-]{3}\d/;

const SIGNS: Check[] = [
  function weakEvidence({ thing }) {
    if (isAGuess(thing)) return doubtOf('unsure', null);
  },
  function timeHasPassed({ item: { date, start }, setting: { written } }) {
    if (start && date === written.day && start < written.clock) return doubtOf('past-time', null);
  },
  function toldAsHistory({ thing: { first }, when, item, above }) {
    if (!item.start || first.clause.intent === 'task') return undefined;
    const followsThePast = !hasDay(when) && above.some(({ clause }) => clause.intent === 'past');
    // In the user's own diary, "sofa delivered Friday" is still to come.
    const isRecord = !(first.own && when.day?.form !== 'date') && READS_AS_A_RECORD.test(first.clause.text);
    if (followsThePast || isRecord) return doubtOf('maybe-past', null);
  },
  function onlySupposed({ thing: { first, notes } }) {
    if (first.dated && IS_SUPPOSED.test(first.clause.text) && !notes.slice(1).some(({ clause }) => clause.changes))
      return doubtOf('hedged', null);
  },
  function neverNamed({ thing: { notes, first } }) {
    const isNamed = notes.some(({ clause }) => clause.title || clause.occasion || clause.leads.has('noting'));
    if (!isNamed && !isListed(first)) return doubtOf('unnamed', null);
  },
  // Only its time speaks for it: it names no occasion or action, and no one asks for it or announces it.
  function onlyATime({ thing: { first, title }, item, when }) {
    if (!item.start || first.own || isListed(first) || namesEvent(title) || startsWithTaskVerb(title)) return undefined;
    const { intent, leads } = first.clause;
    const isPutToReader = intent === 'task' || intent === 'plan' || leads.has('proposing') || leads.has('inviting');
    const isDiaryEntry = hasDay(when) && !when.inheritsDay && (intent === 'label' || when.day?.form === 'date');
    if (HOLDS_A_FIGURE.test(title) || !(isPutToReader || isDiaryEntry)) return doubtOf('unsure', null);
  },
];

/** Doubts where an item may be nothing for the user to do. */
export const mayBeInvented: Check = (suspect) => firstAnswer(SIGNS, suspect);
