import type { RemarkTime } from '../../../model/remark';
import { anyOf, casedPattern } from '../../text/patterns';
import { NOT, WORDS } from './cues';

type Role = RemarkTime['role'];

const after = (role: Role, phrases: string): [Role, RegExp] => [
  role,
  casedPattern` ${phrases} (?:(?:on|at|for|the|is|be|of|in|:|\() )*$`,
];

const OLD = anyOf`
  (?<!(left|only \w+) )(was|were)( (\w+ed|set|due|meant to be|supposed to be|going to be))?,
  (instead of|rather than|in place of)( (our|the|your|her|his))?( (usual|normal|regular|original))?,
  ${NOT}( (do|make|make it|manage|come|going to))?, dropped,
  (original(ly)?|previous(ly)?|former(ly)?|old|current(ly)?|existing) ${WORDS(2)}[^ ]+, original(ly)?, previous(ly)?,
  old, cancell?ed :`;
const FINISH = anyOf`
  (finish|end)(es|s|ing)?( \w+)?, (done|over|back|home|out) by,
  (run|runs|running|go|goes|going|on|stay|staying) (un)?till?`;
const NEW = anyOf`
  (?<!(back|up|forward) (?<!(ed|put|it|brought|push|pull|bump|move|bring|pushing|moving) .*))to, now( \w+){0,2},
  (updated|revised|replacement|rescheduled|rebooked|rearranged)( \w+){0,3},
  new( (\w+ )?(date|day|time|slot|spot|window|deadline|departure|appointment))?, (make|call) (it|that), about, [>→],
  (postponed|delayed|put off|over|(can|have to) wait|moved|pushed( back)?|put back|extended) (until|till?)`;
const BACK = anyOf`
  (resum|restart|re-?open)\w*( \w+)?, (we|will) return, return(s|ing), (?<!go |goes |going )back( \w+){0,2}, again`;
const FROM = anyOf`
  from, as of, starting, beginning, begins, commencing, effective, w \. e \. f( \.)?, wef, first( \w+){1,3}`;

/** The first that fits wins. */
const ROLES = [
  after('old', OLD),
  after('until', FINISH),
  after('same', anyOf`still, remains?, stays?`),
  after('new', NEW),
  after('back', BACK),
  after('until', anyOf`un?till?, till?, through, thru, up to, before`),
  after('after', anyOf`after, beyond, (last|final) ${WORDS(5)}[^ ]+, last, final`),
  after('from', FROM),
];

/** What the words before a day or time make of it. */
export function roleAfter(words: string): Role {
  return ROLES.find(([, lead]) => lead.test(words))?.[0] ?? null;
}
