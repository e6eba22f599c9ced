import { anyOf } from '../patterns';

/** Words that often come with a change of plan. They are too loose to act on, and enough to doubt by. */
export const CHANGE_CUE = anyOf`
  (?<!can |to )cancel(l?ed|l?ing)?, postpon\w+, prepon\w+, resched\w+, rearrang\w+, called off, scrap\w*, scratch,
  swap\w*, mov(ed|ing), push(ed|ing), chang(ed|ing), delayed, instead, actually, meant?, typo, mistake, wrong,
  correction, ignore, oops, hang on, (?<!t )wait, after all, no longer, never ?mind, nvm, no need, rather,
  (?<!(you|ya|u|speak|talk) )(earlier|later)(?! than)`;

/** The same, but only in a reply: a notice uses them for all sorts. */
export const REGRET_CUE = anyOf`
  sorry(?! for), afraid, unfortunately, sadly, can'?t(?! wait), cannot, won'?t, unable, nope, nah`;

/** Words of receipts, statements and logs, whose times tell when something was done. */
export const RECORD_CUE = anyOf`
  (?<!(be|getting) )(paid|debited|credited|received|refunded|delivered|dispatched|shipped|posted|issued), receipt,
  transaction, signed in, sign-in, born, ago`;
