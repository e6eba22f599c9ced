import { asTitle, tidy } from '../../naming/title';
import { bestNamed, differs, keyWordsOf, recentThings, type Rule } from '../thing';

const CALLING_OFF =
  /\b(?:cancell?(?:ed|ing)?|postponed?|never ?mind|no need|^no|scrap|forget|reschedule|rearrange|move|our)\b/gi;

/** "Practice is cancelled", "sorry, can't make it". */
export const callOff: Rule = (note, gathering) => {
  const { intent, title, occasion, whens, refersBack } = note.clause;
  if (intent !== 'cancellation' && intent !== 'refusal') return false;
  const name = intent === 'refusal' || refersBack ? occasion : title.replace(CALLING_OFF, '').trim();
  const isNamed = keyWordsOf(name).length > 0;
  // A table's row speaks only for itself.
  if (!isNamed && note.segment.role === 'row') return true;
  const candidates = recentThings(gathering).filter((thing) => !differs(thing, note));
  const target = isNamed ? bestNamed(name, candidates) : candidates[0];

  // In a group, one guest's regrets leave the plan standing.
  const isHost = note.segment.message.sender === target?.first.segment.message.sender;
  if (intent === 'refusal' && gathering.speakers > 2 && !note.fromUser && !isHost) return true;
  // Nor does a mail decline what it has itself asked for.
  const { message } = note.segment;
  if (intent === 'refusal' && !note.dated && message.medium === 'mail' && target?.first.segment.message === message)
    return true;
  if (target) target.status = 'dropped';
  // Kept by name, since the next sentence may give it a new time.
  else if (isNamed)
    gathering.things.push({
      title: asTitle(tidy(name)),
      whens,
      now: note.now,
      prep: [],
      first: note,
      notes: [note],
      status: 'dropped',
      evidence: Infinity,
    });
  return true;
};
