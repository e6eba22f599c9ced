import { anyOf, piece } from '../patterns';
import { MONTH, WEEKDAY } from './calendar';
import { AUDIENCE } from './lead-ins';

export const SIGN_OFF = anyOf`
  ((with )?(kind|kindest|best|warm|warmest|many) )?(regards|wishes|thanks), thanks? (&|and) (best )?regards,
  (yours )?(sincerely|faithfully|truly), best, all the best, thank you, thanks (again|so much|in advance|all),
  thanking you, cheers, ta, thx, warmly, cordially, respectfully, rgds, br, (lots of |much |with )?love, xoxo,
  take care, (talk|speak) soon`;

/** Sentences that open with these are courtesies and chat. */
export const SMALL_TALK = anyOf`
  ((a )?(many|huge|big|special|massive) )?(thanks|thank[ -]you(?! (cards?|notes?|letters?|gifts?|emails?))), thx,
  cheers, (\w+ ){0,3}to (say (a big )?thank|thank you)\w*, ((i|we) )?(really |do )?hop(e|ing), hopefully,
  have (a (great|good|nice|lovely|wonderful|fab\w*|safe|happy|restful)|fun), enjoy, happy(?! hour), merry, congrat\w+,
  well done, good (luck|job|work|to), best of luck, welcome (back|to),
  (so |it was )?(good|great|nice|lovely) (to|seeing|meeting|talking|chatting|catching|speaking|game|job|work|effort),
  how (are|r|was|were|is|have|did|do)(?! §), how'?s(?! §), what an?,
  (wonderful|fantastic|brilliant|amazing|awesome|lovely|fab|great|good|nice|excellent|cracking|terrific|superb) \w+( \w+)?(?= §( everyone| all| guys| team)?$),
  sorry (for|to|about), apologies for, ((i|we) )?apologi[sz]e, (i |we )?(really )?appreciate, (love|miss) (you|u|ya),
  can'?t (wait|believe), (so )?(glad|proud), ((i|we)('m|'re| am| are)? )?(really )?look(ing)? forward, wishing,
  (we |i )?wish you, get well, feel better, safe travels, no (worries|problem|rush|pressure), take care,
  (talk|speak|chat) (soon|later), long time, ((i'?m|we'?re) )?running (\w+ ){0,3}late, on my way, omw, take your time,
  drive safe(ly)?, check (this|it) out, go for it, keep me posted, omg, did (you|u) (see|hear|watch|enjoy),
  (welcom|congratulat|thank)ing`;

/** The "to" of "to cancel, call us", but not of "we have to cancel". */
const IN_ORDER_TO = piece`((?<!\b(ha(ve|s|d|ving)|need|going|decided|got) )to|if you (need|wish|want|have|would like) to)`;
const CHANGE_A_BOOKING = piece`(cancel|reschedule|rebook|rearrange|amend|track)`;
/** Stock phrases of notices and mail, which ask nothing of the reader. */
export const BOILERPLATE = anyOf`
  unsubscribe(?! from (?!th|our|all|future)), opt[ -]?out,
  (reply|text|txt|send|respond|press)( back| with)? "?(stop|help|yes|no|[ycnrx\d]|cancel|confirm)"?(?= (to|for|or|if)\b|$),
  (do not|don'?t) (reply|respond|hesitate), rates (may )?apply, sent from (my|mail|outlook|yahoo), get outlook for,
  privileged, (is|are|be|contains?|strictly) confidential, intended (only |solely )?(for the|recipient), in error,
  all rights reserved, privacy (policy|notice), terms (and|&) conditions, t&cs?,
  (this is an )?automated (message|e-?mail|reminder), view (this \w+ )?in (your )?browser,
  you (are receiving|received) this, manage (your )?(booking|preferences|appointment|subscription),
  cancellation (policy|fee|charge)s?, (late )?cancellations, no-shows?, hours'? notice,
  (any|have|with|for|further) (further |other )?(questions|queries|concerns|enquiries|inquiries),
  (for )?(more|further) (info|information|details), feel free, click (here|the|on|below), tap (here|the),
  ${IN_ORDER_TO} ${CHANGE_A_BOOKING}(?=(,| or| please| call| visit| go| ring| reply|:| your| this)),
  (if you (are unable|can'?t|cannot|can no longer|need to))\b, need to (cancel|reschedule|change)[\w ]{0,20}(?=\?),
  track (it|your \w+|here), no (further )?action, for your records, (follow|like|find) us on,
  nothing (more |else |further )?(is )?(needed|required|to do), let (me|us) know (if|what you think|your thoughts),
  (see|find) (the )?(attached|below|enclosed), attached (is|are|please|for), (ignore|disregard) (this|if),
  join (the meeting now|zoom meeting|on your|with google|by phone|microsoft teams), add to calendar$,
  (media|image|video|sticker|audio|gif|document) omitted, message was (deleted|edited), end-to-end encrypted,
  missed (voice|video) call, \d+ ?% off, (promo|discount|use|verification|security) code, otp,
  one-time (pass)?(code|password), (shop|register|book|buy|order|sign up) (now|here), (learn|read|find out) more,
  free cancellation, one tap mobile, dial by your, limited time, offer (ends|valid|expires), free (shipping|delivery),
  while (stocks|supplies) last,
  ^(help ?(line|desk)|hotline|customer (care|services?)|enquiries):? [\d+(][\d ()-]{5,16}\d`;

const KIND_OF_HOURS = piece`
  (opening|operating|office|business|store|shop|clinic|surgery|reception|working|trading|our|regular|normal|holiday|pharmacy|visiting)`;
const PLACE_THAT_OPENS = piece`
  (we|lines|phones?|office|reception|shop|store|desk|pharmacy|library|branch|clinic|surgery|canteen|centre|center)`;
export const OPENING_HOURS = anyOf`
  ${KIND_OF_HOURS} (hours|times)(?=( are| remain|:| ?§$)),
  ^hours, ^open(?=:? (§|m-f|24|7 days)),
  ${PLACE_THAT_OPENS}( is| are|'re| will be| remains?)? open(?! for (booking|regist)),
  (pharmacy|store|shop|branch|lines) closes?(?= §), i (only )?work(?= §), my working (days|hours)`;

export const AGREEMENT = anyOf`
  yes+, yeah, yep, yup, sure, ok(ay)?, fine, perfect, great, deal, agreed, confirmed, absolutely, definitely,
  of course, will do, on it, works?( fine| well)? for (me|us),
  (that|this|it|§) (works|suits|is (fine|good|great|perfect|ok)), sounds (good|great|fine|perfect|like a plan),
  (i|we)('ll| will| can| plan to) (be there|attend|come|make it), count (me|us) in, i'?m in, see (you|u|ya),
  (i'?d |would )love to, that'?s fine, no problem`;

export const CALLED_OFF = anyOf`
  cancell?ed, called off, rained (off|out), scrapped, postponed, conceded, forfeited, (fell|fallen) through,
  (is|are|'s) off(?=$|[,.!]| §| (as|because|due|now|sorry|${AUDIENCE})),
  (not|n'?t|no longer) (be )?(go(ing)? ahead|happening|running|taking place|take place|meeting|needed|required|on(?=$|[,.!]| §)),
  (have|has|had|having|need|going|decided) to (cancel|postpone)(?=$|[,.!]| §| (our|on|it|as|sorry|lunch|dinner|coffee)),
  (i'?m |we'?re |i am |we are |^)(cancell?ing|skipping(?! rope)), (is|are|'s)(n'?t| not| no longer) §,
  (need|have) to (reschedule|rearrange|move) our(?!.* to §), (let'?s|can we) (cancel|skip),
  (let'?s|have to|better) (leave|skip|call) it( off)?(?=$|[,.!]| §| then| for now), ^declined(?=:), have declined,
  ^(cancel|scrap|forget) (that|it), never ?mind, no need( to| for)?, don'?t (come|bother|worry about|need to),
  ^bye(?= week| §|$)`;

export const DECLINING = anyOf`
  (can'?t|cannot|can not|can no longer|won'?t|(un|not |n'?t be |not be )able to|not going to|not gonna) (make|do|come|attend|go|join|be there),
  ^(i |we )?can'?t(?=$|[,.!]| §| sorry| any ?more| now| after all), (doesn'?t|does not|won'?t|don'?t) (work|suit),
  ^(sorry |no )?not §(?=$|,| as| \w+$), no good, not possible,
  (i'?ll|have to|gonna|need to) (pass|skip|bail|pull out|drop out|miss|give it a miss), count (me|us) out,
  rain ?check, another time, not (free|available|around), ^no,? (thanks|sorry)$,
  (i'?m|i am|we'?re) (busy|out(?=$|[,.!]))`;

export const MOVED = anyOf`
  moved, moving(?= (it|to|from|our|the|§)), changing(?= (it )?to §), moves to,
  (move|push|shift|switch|change|bump) (it|that|this|to|our \w+|back), pushed, pushing, shifted, switched, bumped,
  changed, rescheduled, reschedul(e|ing) (it |that )?(to|for), rearranged, rebooked, postponed, preponed, delayed,
  (brought|bring it) forward, put back, extended, revised`;

export const CORRECTING = anyOf`
  actually, make (it|that)(?= §), instead, no wait, wait no, no sorry, (sorry|or) no(?=,? §), scratch that, i meant?,
  correction, change of (plan|time|date)s?, (time|date) change,
  new (time|date|slot|appointment|delivery|departure|deadline), (is|are|it'?s|will|it) now,
  now(?= (§|starts|departs|at|on|be)), better, rather, back as (normal|usual)`;

/** What a rota or fixture list says of a day with nothing on. */
export const NOTHING_ON = anyOf`
  off, rest( day)?, rdo, free, none, nothing( on| planned)?, n/a, x, bye( week)?, no (game|match|class)`;

/** Titles of lists, which are not themselves things to do. */
export const LIST_TITLE = anyOf`
  to[ -]?do'?s?, lists?, checklist, tasks, jobs, chores, errands, reminders, notes, brain ?dump, action (items|points),
  actions, next steps, priorities, plans?, agenda, schedule, timetable, itinerary, shifts, programme, program, rota,
  roster, fixtures, dates, diary, calendar, newsletter, bulletin, e-?blast, updates, news, what'?s on, coming up,
  upcoming( events)?, things, stuff, misc, other, someday, admin, follow[ -]ups`;

const SLOT = anyOf`date, time, date (and|&) time, slot, appointment, booking, departure`;

export const WHEN_LABEL = anyOf`
  when, (new|revised)( ${SLOT}|(?=: ?(\d|${WEEKDAY}|${MONTH}))),
  ((event|appointment|appt|start|new|delivery|due|travel|journey|exam|visit|meeting|departure|show|entry) )?(dates?|day|times?|timings?),
  (date|day) ?(and|&|/) ?time, date of \w+, starts?, ends?, end (time|date), finish, duration, length, (time )?slot,
  (arrival |delivery )?window, departs?, departure, arrives?, arrival, dep, arr, boarding( time)?, doors( open)?,
  kick[ -]?off, due, repeats?`;

export const NAME_LABEL = anyOf`
  what, event( name| type)?, title, topic, subject, service, treatment, (appointment |visit )?type, reason( for visit)?,
  purpose, activity, occasion, procedure, movie, film`;

export const DETAIL_LABEL = anyOf`
  where, location, venue, address, place, room, who, with, host, organi[sz]er, attendees?, guests?, invitees?,
  speakers?, required, optional, patient, name, passengers?, provider, clinician, stylist, from, to,
  ((booking|order|confirmation|meeting|tracking|your) )?(ref(erence)?|id|number|no|code), confirmation, pnr(?=:? ?\w+$),
  passcode, password, pin, dial[ -]in, phone, tel, mobile, fax, e-?mail(?=: ?\S+@), web(site)?, link, contact, cost,
  price, total, fee, amount, admission, entry, tickets?, seats?, gate, terminal, platform, status, party size,
  time ?zone, (order|issue|invoice|statement|booking|purchase) (date|time),
  (original|previous|old)( ${SLOT})?,
  (issued|ordered|booked|printed|posted|last updated|created)( on)?, was, previously, d\.?o\.?b\.?, date of birth`;

/** The same, with no colon. */
export const BOOKING_DETAIL = anyOf`
  ((your )?(booking|order|confirmation) )?(ref(erence)?|conf|confirmation|(?<=\w )(number|no|id|code))\.?( is | ?#| )\w*\d,
  (row|seats?|coach|gate|platform) ([a-z]?\d+|[a-z])\b, (outbound|outward|inbound|return)( journey| trip)?:?$,
  party of \d+$, \d+ (adults?|guests?|nights?|people)\b`;

export const PREP_LABEL = anyOf`
  ((what|things|items) )?to (bring|pack|wear), (you|they|child|children|students)('ll| will)? needs?(?! to (do|know)),
  (kit|packing) list, dress code, kit, prep, equipment`;

/** Headings whose lines are background, not things to do. */
export const BACKGROUND_HEADING = anyOf`
  (opening|operating|office|business|store|our) (hours|times)[\w ]*, ^hours, done, completed, attendees, attending,
  present, apologies, results, decisions, highlights, attachments, discussed, menu, prices, topics`;

/** Words that people write to each other and not to themselves. */
export const CHAT_SPEAK = anyOf`
  ü, ya, lol, lmao, haha+, hehe+, dunno, wat, luv, babe, hun, dude, bro, lor, lah, leh, liao, yaar`;
