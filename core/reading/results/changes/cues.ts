import { type Cue, CUES } from '../../../model/remark';
import type { Token } from '../../page/tokens';
import { hashOf } from '../../text/hash';
import { remembering } from '../../text/memo';
import { anyOf, casedPattern, piece } from '../../text/patterns';

const inFull = remembering(
  (word) =>
    word
      .replace(/^(?:can'?t|cannot)$/, 'can not')
      .replace(/^won'?t$/, 'will not')
      .replace(/n't$|(?<=^(?:do|does|did|is|are|has|have))nt$/, ' not')
      .replace(/(?<!^let)'(?:s|re)$|(?<=^it)s$/, ' is')
      .replace(/'ll$/, ' will'),
  20_000,
);

/** A clause as these patterns read it: a space around each word and mark, no contractions, and @ for a day or time. */
export const spelled = (tokens: Token[]): string =>
  ` ${tokens.map(({ phrase, word }) => (phrase ? '@' : inFull(word.text))).join(' ')} `;

const hashesOf = remembering((small) => inFull(small).split(' ').map(hashOf));

function stemsIn({ phrase, word, isCapital, start }: Token): number[] {
  if (phrase || word.isEvent) return hashesOf(phrase ? '@' : '<event>');
  const isName = word.isOpen && isCapital && (start > 0 || word.tag === 'unknown');
  return isName ? hashesOf('<name>') : word.isOpen ? [word.stem] : hashesOf(word.text);
}

/** A clause as the rankers read it. */
export const stemsOf = (tokens: Token[]): number[] => tokens.flatMap(stemsIn);

export const WORDS = (most: number): string => piece`(?:[^ ]+ ){0,${most}}?`;
export const NOT = anyOf`not, no longer, unable to`;
const IS = anyOf`is, are, was, were, be, been, being`;
const USUAL = anyOf`
    normal, usual, regular, planned, scheduled, arranged, agreed, before, booked, advertised, timetabled, always`;
const STRETCH = anyOf`
    term, season, year, semester, course, block, summer, winter, series, session, quarter, month`;
const MEETINGS = anyOf`
    lessons?, class(es)?, sessions?, meetings?, practices?, visits?, ones?, weeks?, appointments?, events?`;
/** An order that opens a clause. */
const ORDER = piece`(?<=^ (?:(?:[,;-]|please|pls|and|also|so|just|let's|can you|can we) )*)`;

const PHRASES: Record<Cue, string> = {
  off: anyOf`
    cancell?(ed|ing), cancel(?! or| by| within| online| at least), cancellation (of|confirm\w+|notice), canx,
    cxl'?d?, call(ed|ing)? ${WORDS(3)}off, call-off, (rained|snowed|washed|frozen|frosted) (off|out), rainout,
    wash-?out, scrap(ped|ping)?, scratch(ed)?, axed, binned, canned(?! [a-z]), nix(ed)?, ${IS} (shelved|scrubbed), abandoned,
    withdrawn, (have|has) declined(?! (?!\w+ invit)[a-z]), suspended, revoked, voided, vacated, a no-go, (fell|fallen) through,
    falls away, a bye, forfeit(ed)?, a (write-?off|non[ -]?(runner|starter)), (cry|cried|crying) off, been excused, rain ?check, postpon(ed?|ing)(?! ${WORDS(5)}(to|until|till?|by|for) (the )?@| ${WORDS(3)}by),
    ${IS}(?<!been|being) ((now|all|also|sadly|\w+ly) )?off(?! (to|since|and|on(?! @)|work|school|sick|the|with|at) ),
    off (the |my |your )?(calendar|diary|schedule|books|hook|table),
    off(?<!(kick|kicks|drop|day|weeks?|set|sign|log|time|%|\d|tee|pay|(take|turn|switch|get|mov\w+)\b.*) off)(?= (@ )?([.!] )?$),
    ${NOT}(?<!^ ([,-] )?(please )?do not) ${WORDS(2)}(go(ing)? (ahead|forward)|happen(ing)?|run(ning)?|tak(e|ing) place|meet(ing)?|held|played|hold(ing)?|proceed(ing)?|operat(e|ing)),
    ${NOT} (be )?on(?= (@ )?(anymore |any more |after all )?([.!] )?$),
    no need (to|for you to) (come|attend|turn up|show up|report|drive|travel|meet|pick|collect|wait in),
    ${NOT} (need|have|required) (you|to (come|attend|appear|report|see))`,
  ordered: anyOf`cancel(?<!(had|have|decided|going|forced|having) to cancel)`,
  dropped: anyOf`
    skip(ped|ping)?,
    (dropp(ed|ing)|(?<=(^|to|let's|please|will|can|,) )drop)(?! ${WORDS(2)}(off|in|by|round|at|to) ), remov(ed?|ing),
    del(et(ed?|ing))?, bin, is missing, put off (un)?till? further, rid of, scrub, dispense with, unnecessary, on ice, nobody will, kill(ed|ing)?, ditch(ed|ing)?, (to|gotta|gonna) bail, bail(ed|ing),
    (?<!has had to |has to |has )(pull|back|drop|bow)(ed|ped|ing|ping)? out, pulled, pulling [^ ]+ out, (give|giving) ${WORDS(6)}a miss,
    (sit|sitting) ${WORDS(2)}out, (take|taken|taking|took|cross|strike) ${WORDS(3)}(out|off), releas(ed?|ing),
    (free|freed|freeing) up, (?<!no )refund(ed|ing|s)?, (a|be) credit(ed)?, paus(ed?|ing), (on|a) hold,
    (a|on|for) break, hiatus, (have|take|taking) @ off, (week|night|day|evening|morning)s? off, pass on, stand down,
    stood down, ${NOT} (come|bother|report|attend|worry about|send|turn up|show up), stay (at )?home,
    (?<!not )forget (about )?(@|the|our), let's forget,
    (need|have|had) to (reschedule|rearrange)(?! ${WORDS(5)}(to|for) (the )?@), (an)?other time, (time|hour|evening|morning|afternoon|@) back,
    ${IS} (gone|out(?= [,.!]| $| for)), after all, any ?more, no longer, withdrawing, (will|have to|both) miss,
    count (me|us) out, (let's|we will) leave, let's not, (can|shall) we leave, calling it,
    park(ed|ing) (it|this|the), pull(ing)? the (plug|pin), stand ${WORDS(2)}down, given up (your|our|my|the),
    nothing for us, no need for (the|our|@), you is free, ${NOT} (be )?(need(ed)?|required)`,
  none: anyOf`
    (?<!@ (?=no @))no(?! (more than|limit|worr|problem|prob|need|change|drama|rush|stress|charge|cost|later|further action|action|reply|thanks|idea|one |luck|pressure|longer|extra|parking|refund|update|no |sorry|wait|[^a-z@]|@ [^a-z]|$)\w*),
    nothing (on|@), ${NOT} be (an?|any), ${NOT} (have|having|doing) (an?|any)`,
  not: piece`${NOT}(?! wait| forget| be late| hesitate| reply| (been |be )?(affect|touch|chang))`,
  unable: anyOf`
    ${NOT} ${WORDS(3)}(make|do|doing|come|coming|manage|attend|take|teach|get|fit|host|have|play|train|rehearse|go|going|work|works|available|there|be in|around|possible|able),
    unavailable, unable, no good, rules out`,
  excuse: anyOf`
    away, ill, sick, unwell, poorly, flu, covid, fever, injured, emergency, double[ -]booked, clash(es|ed|ing)?,
    conflicts?, on (holiday|vacation|leave), travell?ing, out of (town|office|action|station), stuck, held up,
    (a|of) cold, chicken ?pox, bug, migraine, strike, storms?, snow, for (repairs?|maintenance), being used,
    let (me|us) down, sold, running (late|behind|over), (come|came|cropped) up, waterlogged, flooded, unplayable,
    weather, funeral, broken?( down)?`,
  shut: anyOf`closed, (will|to) close, closure, ${IS} closing, shut`,
  ending: anyOf`
    no more(?! than), no further(?! action), discontinu(ed?|ing), quit(ting)?, stop(s|ped|ping)(?! by),
    ${ORDER}stop(?! to| by), (to|will|then) stop, (ceas|conclud)(es?|ing), (last|final) ${WORDS(2)}${MEETINGS},
    (last|final) (day|@),
    (our|my|his|her|their|your|the) (very )?(last|final)(?! text| message| e?mail| minute| few| \d), end(s|ed|ing),
    (will|to an|to) end, finish(es|ed|ing)( up)?, (wrap|wind)(s|ping|ing)? (up|down),
    (given|giving|gave) (\w+ )?(up(?= [a-z])|notice), (closing|shutting|close) (down|(its|our) doors), fold(ed|ing),
    disband\w*, dissolv\w+, terminat\w+, retir(ing|ement), discharg\w+, unenrol\w+, withdrawn from,
    dropp(ed|ing) out, leaving, moving (away|house|abroad), remaining, all future, (the )?rest(?! of the (day|week)),
    (them|it) all, ${NOT} ${WORDS(2)}(continu|renew|return)\w*, that is (it|us), done with,
    (one|two|three|\d) more ([^ ]+ )?(${MEETINGS}|@)`,
  last: anyOf`last, final, ends?, ending, finish(es|ing)?, through`,
  afterThat: anyOf`after (that|those|which|then|this), thereafter, and then, then`,
  moved: anyOf`
    mov(ed|es|ing),
    (push|shift|switch(?!\w+ o(n|ff) )|bump|nudg|shuffl|(?<!not |not been |nothing .*)chang|swapp|slid|slipp|amend|modifi|updat|transferr|deferr|adjust|alter)(ed|ing),
    slid, swaps, switches, (shifts?|changes?|slides|slips|flips) to (the )?@, amendment, to shuffle, revised (to|date|time|timings?|schedule|departure), flip(ped)?,
    (?<=(^|to|we|you|i|just|please|let's|us|and|can|will|[,:;-]) )(move|push|shift|switch|bump|nudge|change|swap|slide) (?!(on|out|house|forward|away|into|off|up) )[^ ]+,
    change of (plan|date|day|time)s?,
    (need|had|have|having|going|decided|agreed) to (move|push|shift|switch|bump|change|swap),
    ${ORDER}(move|push|shift|switch|bump|change|swap), re-?(schedul|arrang|book|tim|assign|slott|fix|plann)\w+,
    resched, (post|pre)pon\w+, delay(ed|ing)?, adjourned(?! (at )?@), advanced to, continued to, extended,
    (put|putting|brought|bring|bringing|pull|pulled|pulling) ${WORDS(3)}(back|forward|off (to|until|till)),
    (time|date|schedule|small|slight) change, (can|have to) wait (until|till?),
    ${NOT} (\w+ )?(until|till?) (the )?@ now, alter (the|your), (held|carried|rolled) over (to|until|till?),
    re(listed|located|set|routed|dated) ${WORDS(3)}from @, becomes, correction`,
  instead: anyOf`
    instead, rather(?= than| [^a-z]| $), \w*(would|'d) rather, (${IS}|will|should|shall|:) now(?! (open|available|closed|accepting|taking|on sale|full|live)),
    (?<=^ (- )?)now (on |at )?@, now (starts?|begins?|kicks|leaves|departs|runs|meets|due|@), @ now,
    new ${WORDS(2)}(date|day|time|timings?|slot|spot|window|schedule|deadline|departure|appointment|hours|night|class|eta),
    replacement, (make|call) (it|that) @, (original(ly)?|previous(ly)?|former(ly)?|old|was) ${WORDS(2)}(: )@,
    originally, previously`,
  relative: anyOf`
    now, actually, i meant, earlier, later, early, late, sooner, behind, eta, alternative, wrong, mistake, mix-?up,
    ahead of, go(es|ing) to @`,
  proposed: anyOf`
    (how|what) about, would ${WORDS(3)}(work|suit|be (ok|able|possible)), any chance, (ok(ay)?|mind|al?l ?right) if,
    (gonna|going to|will) (come|be (at yours|with you|round|over)),
    (can|could|shall) (we|you|u|i) ${WORDS(1)}(do|say|make|come|meet|try|start|move|push|swap|cancel|skip),
    let'?s (do|say|go|have|meet|start|try), (go|gone|going) (with|for),
    (fit|fitted|squeezed?|slot|slotted|put|popped|pencill?ed|locked) ${WORDS(3)}(in|down),
    got (you|him|her) (in|down), (i|we|they) (can|could) (do|come|offer|give), (first|next) (free|available),
    call it`,
  early: anyOf`(arrive|come|be (t?here)|check in) ${WORDS(5)}early`,
  sameTime: anyOf`
    same (time|hours?|start|slot|day|date|timings?), (time|hour) (is|stays) (the same|unchanged), usual (time|hour)`,
  settled: anyOf`
    confirm(ed|ing)?, settled on, fixed, finali[sz]ed, agreed, decided, locked in, set for, allocated, assigned,
    sorted, (time|slot|window|kick-?off|start) ${WORDS(4)}(is|will be|:),
    (starts?|starting|begins?|kicks? off|arrive|arriving) (at|between), ${ORDER}(put|set(?! a )|make), (?<!^ )(is|will be) (at )?@`,
  length: anyOf`
    extend(ed|ing)?, shorten(ed|ing)?, lengthen(ed)?, (?<!no )longer, (is|be|need) only, only (be|need), shorter,
    cut(ting)?, trim(med|ming)?, overrun(ning)?, run(s|ning)? (on|over|until|till?|to), finish(es|ing)?, end(s|ing)?,
    double (lesson|session), ${ORDER}make`,
  bring: anyOf`
    bring(?! ${WORDS(3)}forward), pack, wear, carry(?! on| over), byo, not forget, remember, will need, dressed,
    send (in|them|him|her)`,
  onward: anyOf`
    from (now|then|here) on, (going|moving) forwards?, onwards?, (un)?till? further notice,
    (rest|remainder) of (?!the (day|week))[^ ]+, permanent(ly)?, for good,
    all (future|remaining|following|events|subsequent), (and|all) following, remaining, in future, henceforth,
    thereafter, after that, effective, w \. e \. f, wef, with (immediate )?effect, from @ on(?! [a-z@]), as (of|from),
    (starting|beginning|commencing) (on |from |the |in |with )*@, (this|next|new|for the|all) ${STRETCH},
    foreseeable, ongoing, (the|whole|entire) (\w+ )?(series|season|course), (every|each) week, altogether, ever(?= [.!]),
    new (regular|weekly|usual|timetable|schedule), indefinitely`,
  once: anyOf`
    (just|only) (for )?(this|that|the one|@), (@|one|event|time|occurrence|instance|week) only,
    (this|that|the) (once|one), (this|that) (week|time|occasion), one (occurrence|instance),
    one[ -](off|time|week|night), for once, exception(ally)?, temporar(y|ily)`,
  every: anyOf`both, all(?! (the )?(other|day|best|good|set)| [,.!]| $), everything, either, neither`,
  list: anyOf`and, or, nor, &, \+`,
  same: anyOf`
    still, as (per )?${USUAL}, as (is|it is|it was), normally, un(changed|affected|touched), no changes?,
    nothing ${WORDS(4)}change[sd], (remains?|stays?)(?! closed| shut| home| in | away| well| dry| safe), staying(?! in | put),
    stands(?! cancel| postp| resch), keep(s|ing)?, carr(y|ies) on, continues?, (is|are) (the )?same, other ${MEETINGS},
    ${NOT} (been |be )?(affect|touch|chang)\w*`,
  stands: anyOf`
    (go|goes|going) ahead, still (on|happening|running|going|stands|good|fine|@), as (planned|scheduled|arranged),
    ${IS} ((definitely|very much|100 %) )?(on(?= [,.!]| $)|happening)`,
  back: anyOf`
    resum\w+, restart\w*, re-?open\w*, recommenc\w+, reconven\w+, (?<!(put|push|pushed|moved?|it) )back(?! by| an? ),
    again, (we|will) return, return(s|ing), pick(ing)? (it |things )?(back )?up (on|@),
    see (you|u|everyone|them|him|her), (normal|regular|usual) (service|schedule|timings?|slot|day|${MEETINGS}),
    next ${WORDS(1)}${MEETINGS} (is|will)`,
  denied: anyOf`
    ${NOT} (been |be |being |getting )?(cancel|postpon|mov|resched|called)\w*, ${NOT} (true|the case|off),
    (ignore|disregard)(?! (the |your |any |our )?(previous|original|earlier|old)), false alarm,
    (forget|scratch|scrap) (it|that), never ?mind, nvm, leave (it|things) (as|where|at|be|in),
    (stick|sticking) (with|to)(?! us| me), (let's|we will|just) keep (it|to|things|@), (keeping|kept|left) it, as (we|you) were,
    sent (\w+ ){0,3}(in error|by mistake), voted down, decided against, as originally, back on(?= [,.!]| $| after),
    wrong (group|chat|number|person|thread)`,
  refused: anyOf`(?<=^ )(no|nope|nah)(?= [,.!-]| no| $), rather not`,
  if: anyOf`
    if(?<!(asked|wonder(ing|ed)|ok(ay)?|mind|al?l ?right) if)(?! (that|it is ok(ay)?|possible|you c(an|ould)(?! not)|you do not mind) ),
    unless, whether, should (you|it|the|we|there), in (the )?(case|event)`,
  supposed: anyOf`
    may, might, maybe, possibly, perhaps, could be, would have, policy, (?<!any )chance, (a|at) risk, rumou?rs?,
    (?<!be |just )heard, (you|members|customers) can (now )?(cancel|resched\w+|change|swap|move),
    (thinking|thought|asked) (of|about), (was|were) going to (cancel|move), (wanted|tried) to (cancel|move|quit), at some point, consider(ing)?, propos\w+, nearly, almost, tempted, convinced,
    (?<!we )talk(ed|ing)? (of|about), i vote, reserves? the right, (received )?your request to, subject to,
    you (need|wish|want|would like) to (cancel|resched\w+|change|rearrange),
    (?<=^ )to (cancel|resched\w+|change|rearrange),
    ((reply|text|press|call|click|tap|ring) ${WORDS(3)}|[b-hj-z\d] )to (cancel|resched\w+|change|rearrange|rebook),
    or (cancel|resched\w+), yet`,
  past: anyOf`last(?<!(our|my|the) last) (week|month|year|term|time), ago`,
  asked: piece`\?`,
  agreed: anyOf`
    yes, yeah, yep, yup, ya, sure, ok(ay)?, fine, works, perfect, great, deal, done, sorted, grand, cool, lovely,
    brill(iant)?, sounds good, no (problem|probs?|worries), np, suits, can do, of course, agreed, absolutely,
    no bother`,
  booked: anyOf`
    booked, booking, scheduled, reminder, reserved, registered, invit(ed|ation), all set, is due, look(ing)? forward`,
  extra: anyOf`
    extra, additional, another, second, also, as well, too, plus, add(ed|ing)?, follow-?up,
    next (appointment|visit|check-?up), on top of, in addition, bonus, make-?up, catch-?up`,
  sorry: anyOf`
    sorry, apolog\w+, unfortunately, sadly, regret\w*, afraid, inconvenience, (bad|sad|disappointing) news, due to,
    owing to, unforeseen, as (you )?requested, (at|per) your request, heads up`,
};

const CUE_PATTERNS = CUES.map((cue) => [cue, casedPattern` ${PHRASES[cue]} `] as const);

/** "Not cancelled" says nothing is off, and "not going ahead" says nothing stays. */
const OUTWEIGHS: Partial<Record<Cue, Cue[]>> = { denied: ['off', 'moved', 'not'], off: ['same', 'stands'] };

export function cuesIn(clause: string): Cue[] {
  const cues = CUE_PATTERNS.filter(([, words]) => words.test(clause)).map(([cue]) => cue);
  return cues.filter((cue) => !cues.some((other) => OUTWEIGHS[other]?.includes(cue)));
}
