import { anyOf, piece } from '../patterns';

export const GREETING = anyOf`
  hi+, hiya, hey+, hello, dear(est)?, good (morning|afternoon|evening|day), g'?day, greetings, namaste, howdy, kia ora,
  yo`;

export const AUDIENCE = anyOf`
  all, everyone, everybody, team, guys, folks, both, there, mate, hun, babe, love, y'?all, parents, families, ladies,
  girls, boys, gang, lads, sir, ma'?am, olly, siri, alexa, google`;

/** After a greeting, these begin the sentence and are no one's name. */
export const FIRST_WORD = anyOf`
  i, we, you, u, it, its, there, the, this, an?, my, your, our, can, could, would, will, are, is, do, please, pls, just,
  quick, remind(er)?, set, add, put, make, create, need, don'?t, let'?s, how, what, shall, fancy, wanna, still, sorry,
  thanks`;

/** Words that open a sentence and add nothing to it. */
export const OPENER = anyOf`
  @(here|channel|all|everyone), ok(ay)?, so, next up(?=:), um+, uh+, erm?, hmm+, oh+, ah+, ugh, argh, oops,
  shoot(?! (a|an|the|him|her|them|me)\b), crap, damn, gosh, god, righto?, alright, all right, cool, great(?=,),
  listen(?! to), look(?=,), like, now(?=,), let me see, what was it, let'?s see(?=,| i\b), oh yeah, you know,
  well(?! (done|check|child|visit)), yeah, nah, separately, additionally, meanwhile, in addition, yes, yep, yup, and,
  but, also, then, plus, anyway, actually, just, btw, fyi, p\.?s\.?, n\.?b\.?, lol, haha+,
  sorry( no(?=,? §))?(?! (for|to|about)), no{2,}, or no(?=,? §), apologies(?! for), maybe, perhaps, finally, lastly,
  first(ly)?(?=,), next(?=,), after that, afterwards, by the way, as (discussed|agreed|promised|usual|always),
  however, therefore, unfortunately, (good|great) news, one more thing,
  (two|three|four|a few|(a )?couple( of)?) things, before i forget, quick one, basically, no wait, wait(?! (for|in)),
  scratch that, i (mean|think|guess|believe), looks like,
  (do|grab)(?= (lunch|dinner|coffee|drinks|brunch|breakfast)\b), pda, olly, alexa, siri`;

const A_REMINDER = piece`(this is |as )?(just )?(an? )?((quick|friendly|gentle|final|polite|courtesy|little|kind) )?reminders?`;
const TO_EVERYONE = piece`( to (all )?(parents|everyone|families|staff))`;
const FROM_SENDER = piece`( from [\w' ]{3,30}?(?= (that|of|about|for)\b))`;
const WE_WANTED = piece`(i |we )?(just )?(wanted|want|would like|wish)`;
/** What stands before "to let you know". */
const WRITING = piece`(this is |(just )?a (quick )?(note|word|message|line) |i am writing |i'm writing |we are writing |${WE_WANTED} )`;
/** Words that announce a notice. */
export const ANNOUNCEMENT = anyOf`
  ${A_REMINDER}${TO_EVERYONE}?${FROM_SENDER}?( that| of| about| for| re)?(?! to\b),
  ${WRITING}?to (remind|inform|let|tell|notify|advise) you( all)?( know)?( that| of| about)?,
  (this is |i write |(i|we) (am|are) (pleased|writing|happy|delighted|excited) )?to (confirm|announce)( that)?,
  (this (email |message )?confirms|confirming|(i|we) (can )?confirm)( that)?,
  (please |pls |kindly )(note|be (advised|aware|informed|reminded))( that)?, note that,
  (a )?(quick )?heads[ -]up( that)?, save the date, notice is hereby given that,
  (please )?mark your (calendars?|diary|diaries)( for| to reflect)?,
  (important|urgent|update|notice|note|alert|attention|action required|tip)(?= ?[:!-]),
  ((updated|new) )?(invitation|invite|event)(?=:), (accepted|tentative|updated|moved|rescheduled)(?=:), (re|fwd?)(?=:),
  (event|booking) (scheduled|confirmed)(?=: \w), checking( that)?`;

/** "It would be great if". */
const GLAD_IF = piece`([\w']+ ){0,4}(great|delighted|pleased|glad|honou?red|love it|grateful|helpful|good|lovely|appreciated?( it)?) if`;
const GROUP_ADDRESSED = piece`
  (parents|staff|employees|residents|families|members|students|pupils|children|kids|players|participants|attendees)`;
const PEOPLE_ADDRESSED = piece`(you|u|everyone|all( \w+s)?|(all )?${GROUP_ADDRESSED})`;
const ARE_ASKED_TO = piece`
  (is|are) (kindly |hereby )?(informed|directed|instructed|requested|asked|required|reminded|advised|expected|encouraged) to`;
/** Words that ask the reader to do what follows. */
export const ASKING = anyOf`
  please( do)?, do(?= (bring|wear) ), pls, plz, kindly,
  (can|could|would|will) (you|u|ya|someone|everyone|all parents|parents)( all| both| guys)?( mind| be able to| possibly)?,
  (any chance|(i was |was )?wondering if|do you think|${GLAD_IF}) (you|u) (can|could|would), are you able to,
  do you mind, if you could, if you can(?= (please|just)),
  (when|if) you (get|have) a (chance|sec(ond)?|min(ute)?|mo(ment)?),
  (i |we )?(need|want|would like|'d like|ask|request|encourage) (you|u|everyone|all parents|parents) to,
  (i|we)'d like you to, we (kindly )?(ask|request) that( you| parents| all \w+)?,
  ${PEOPLE_ADDRESSED}('ll| will)? (also |still )?(needs? to|ha(ve|s) to|must|should|${ARE_ASKED_TO}),
  (make|be) sure (to|(that )?you)( have)?, ensure (that )?you, (i|we)('d| would) appreciate( receiving)?(?! it| if),
  it is (very )?(important|essential|imperative|vital) that you, (don'?t|do not) forget( to| about| that)?,
  remember( to| that)?`;

const HAVE_TO = piece`(need to|needs to|have to|ought to|must|should|gotta|got to|want to|wanna)`;
/** Words by which writers set themselves a task. */
export const RESOLVING = anyOf`
  ((i|we) )?((really|also|still|just|do) )?${HAVE_TO}( really| probably| also)?,
  (i|we)('ve| have) (got to|gotta), (i|we)('ll| will) (need|have) to, (i|we)('d| would) like to, (i|we)('d| had) better,
  i (said|(told|promised)( \w+)?) (i'?d|i would|to), i'?ll(?= bring), (i'?m|i am|we'?re|we are) (supposed|meant) to,
  to[ -]?do(?=:), task(?=:), action(?=:)`;

const AVAILABLE = piece`(free|around|available|up|ok|okay|alright|good|on|in|keen|down|coming)`;
/** Words that put an idea to the other person. */
export const PROPOSING = anyOf`
  let'?s( do| have| go for| say)?, (shall|can|could|should) we( do| have| say)?, (how|what) about,
  (do |would )?(you |u |anyone )?(fancy(?! dress)|wanna|up for), (do|would) (you|u)( guys| two)? (want|like) to,
  (are |r )?(you|u|we|anyone|who'?s|you'?re|we're)( guys| all| both)? (still )?${AVAILABLE}( §)? (for|to),
  still (on|ok|good|up) for, (are|r) (you|u) § for, any chance( of|(?= §)), are we (still )?doing`;

const NOTE = anyOf`
  remind(er|ar)s?, remainder, alarm, alert, notification, notice, event, entry, task, to-?do, note, memo`;
const NOTE_KIND = anyOf`
  new, latest, generic, calend[ae]r, repeating, recurring, reoccurring, repeat, daily, weekly, monthly, yearly, annual,
  quick, following`;
const MAKE = anyOf`
  set( up)?, setup, (chuck|stick|pop|throw|bung|whack|drop|log)( in| on)?, add, create, make, put( in)?, schedule, send,
  give, get, have, turn on, start, open( up)?, place, enter, insert, save, leave, (i )?(need|want), i('d| would) like`;

export const PLANNER = anyOf`
  cal[ae]nd[ae]rs?, diary, planner, schedule, agenda, (to[ -]?do |task |reminders? )list,
  list of (reminders|things to do), reminders, to-?dos`;

const WHICH_NOTE = piece`((an?|the|my|your|this|another|one|some) )?(${NOTE_KIND} ){0,2}`;
/** Words that ask the app to note what follows. */
export const NOTING = anyOf`
  (remind|remaind|remin|alert|notify|ping|warn|nudge|reminder) me( again)?, remind us,
  (tell|inform) me(?= (to|about|of|§)), remind(?= (the|about|to|of|for|my|that|§)),
  help me( to)?( remember|(?= (set|add|create|schedule) )), (don'?t|do not) let me forget,
  be (reminded|notified|alerted|told), (i )?(don'?t want to|can'?t|must not|mustn'?t) forget, note to self,
  (write|note|jot|put|mark) down, put in(?= that), reminders?(?= (to|§)),
  ${MAKE} (me |myself )?${WHICH_NOTE}${NOTE}( ${NOTE})?( set( up)?| made)?( for (me|myself))?,
  (${NOTE_KIND} ){1,2}${NOTE}, (open|update|mark|set|check|block) (up )?(my |the )?${PLANNER}( and| with)?,
  pencil( me)? in, block (out|off)( time)?, block(?= §), (put|book|pop|stick)( me)?(?= .{3,40} (in|down) §)`;

/** What joins those words to the thing itself. */
export const NOTING_LINK = anyOf`
  to, about, of, that( says)?, for, regarding, towards, as, on, called, titled, named, labell?ed, entitled, saying,
  with the title, when(?= (i|it)), it'?s time (to|for), so( that)? i`;

export const PLACING = anyOf`
  add, put( in)?, schedule( in)?, set( up)?, create, make, mark, enter, include, insert, save, place, note, arrange,
  plan, fix, keep, record, i (need|want)`;

/** Words that trail a thing and add nothing to its name. */
export const AFTERTHOUGHT = anyOf`
  please, pls, plz, thanks?( you)?, thx, ta, cheers, ok(ay)?, x+, lol, haha+, though, too, as well, instead, again,
  anyone, um+, uh+, or something, or so, for me, btw, no wait, wait no, scratch that, actually, sharp, sorry,
  (don'?t|do not) (be late|forget), who'?s in,
  (and )?((can|could|will) you )?(please )?(remind|notify|alert) me( (of|about) (it|this|that))?,
  (and )?(set|add|save|mark|put|place|schedule) (it|this|that|an? (reminder|alarm|alert))( in| down| for (it|this|that))?,
  i need to be reminded( of| about)?, as an? (new |repeating |recurring )?(event|reminder),
  (and )?(set (it )?to )?repeat(ing|s)?, recurring, yeah, right, maybe, i think, sometime, as (usual|normal|planned)`;
