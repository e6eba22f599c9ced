import { anyOf, wordSet } from '../patterns';

/** Verbs that begin a thing to do. */
export const TASK_VERBS = wordSet`
  accept activate add adjust amend analyse analyze answer appeal apply approve archive arrange ask assemble assign
  attend authorise authorize back backup bake bathe book borrow brine bring browse build buy calculate call cancel
  carve catch change charge chase check choose circulate claim clean clear close collect compare compile complete
  confirm contact cook copy count create cut deal decide declare declutter decorate defrost delete deliver deploy
  deposit descale design dig discuss dispute do donate download draft drive drop dust e-mail edit email empty enquire
  enrol enroll enter escalate exchange export extend fax feed fetch figure file fill finalise finalize find finish fix
  flag fold follow forward frame freeze gather get give go grab hand hang help hem hire hold hoover inform inquire
  inspect install insure investigate invite invoice iron join label lay learn leave load lock lodge log look mail make
  measure meet mend merge message migrate mop move mow msg notify nudge order organise organize outline pack paint pay
  peel phone photocopy pick ping plan plant plug polish post practice practise pre-order prep prepare present print
  proofread provide prune publish pull pump purchase put raise reach read rebook recharge reconcile record recycle
  redeem redo refill refund register rehearse reimburse remind remit remove renew reorder repair replace reply report
  repot request reschedule research resend reserve reset resolve respond restock resubmit return review revise rewrite
  ring rotate rsvp run save scan schedule scrub search sell send set settle sew share ship shop shred sign soak sort
  sow speak spray start strip study submit summarise summarize swap sweep switch take talk tell test text thaw tidy
  tighten top transfer trim turn unblock unload unpack unsubscribe update upgrade upload use vacate vacuum validate
  venmo verify visit vote wake walk wash watch water weed weigh wipe wire wish withdraw wrap write`;

/** Names whose first word is also one of those verbs: "plant sale", "water bottle". */
export const NAME_LIKE_AN_ORDER = anyOf`
  (?!join|call|ring|e-?mail|text|plan |cancel)\w+ (sales?|club|fair|fayre|night|week|group), water (bottles?|bill|meter),
  book (bags?|day|launch), test results, pay day, report cards?, phone bill`;

export function startsWithTaskVerb(text: string): boolean {
  return TASK_VERBS.has(/^\W*([a-z-]+)(?![\w'])/i.exec(text)?.[1]?.toLowerCase() ?? '');
}

export const PREP_VERB = anyOf`
  bring( along| in)?(?! (and|&) (buy|share)| your \w+ to \w+ day), pack(?! meeting), wear, carry,
  dress( up)?( in| as)?(?! (rehearsal|fitting|shop|down day|up day|code)),
  come (dressed (in|as)|in|wearing)(?! (at|on|for|to|by)\b), byo`;
export const REQUIRED = anyOf`needed, required, essential, recommended, compulsory`;
export const REMEMBER = anyOf`(don'?t|do not) forget, remember`;

/** Verbs by which a sentence says when something is. */
export const HAPPENS = anyOf`
  starts, begins, commences, opens, closes, ends, finishes, runs, resumes, reopens, restarts, returns, follows, falls,
  meets, (?<=s )(run|start|begin|open|close|resume|end|meet|finish)(?= §), got (moved|changed|pushed), continues,
  kicks off, takes? place, departs, leaves, expires, renews, moved, moves, changed, pushed, rescheduled, postponed,
  delayed, shifted, bumped, switched, brought forward, scheduled, booked, confirmed, still on, now`;

export const PAST_VERB = anyOf`
  was(n'?t)?, were(n'?t)?, had, did(n'?t)?, went, met, saw, came, took, spent, spoke, sent, gave, won, lost, left, paid,
  bought, debited(?<!(be|ly) debited), credited(?<!(be|ly) credited), woke, slept, informed, drove, flew, felt,
  brought(?! forward), caught, told, got (his|her|their), ran, ate, found, heard, wrote, forgot, raised, enjoyed, loved,
  played, stayed, finished, visited, attended, received, missed, talked, discussed, happened, arrived, called, emailed,
  tried, signed, submitted, completed, dropped, picked, ended`;

export const DONE = anyOf`
  done, paid, sent, delivered, received, processed, completed, submitted, collected, refunded, credited, debited,
  sorted, finished, signed`;

/** Verbs that tell how to attend a thing, and are not a second thing to do. */
export const INSTRUCTION_VERB = anyOf`
  arrive, be, park, use, enter, check[ -]in, report (to|at), allow, fast, avoid, ensure, keep, have, do not, don'?t,
  refrain, stay, wait, label, apply sun\w*, send (in|your child|them), plan (to|on|accordingly), leave, store,
  follow (the )?signs, ask for, go to (the )?reception`;

/** Verbs of taking part, which speak of the occasion that follows them. */
export const ATTEND_VERB = anyOf`
  (plan (to|on) )?attend(ing)?, join( us| me)?( §)?( for| at| in)?,
  come( along| and join us| over| round)?( §)? (to|for), be (at|there for),
  (we )?invite you( all)?( to attend| to join us for| to| for),
  (you|all \w+|\w+)( are|'re) (all )?(\w+ly )?invited( to attend| to join us for| to| for)`;
