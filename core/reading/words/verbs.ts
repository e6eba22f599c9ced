import { anyOf, wordSet } from '../text/patterns';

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
  clarify consider convert coordinate define develop distribute evaluate explore identify implement liaise obtain produce
  propose pursue establish integrate contribute comment determine document locate continue recruit redraft refactor rerun seek solicit
  venmo verify visit vote wake walk wash watch water weed weigh wipe wire wish withdraw wrap write`;

export function startsWithTaskVerb(text: string): boolean {
  return TASK_VERBS.has(/^\W*([a-z-]+)(?![\w'])/i.exec(text)?.[1]?.toLowerCase() ?? '');
}

export const PREP_VERB = anyOf`
  bring( along| in)?(?! (and|&) (buy|share)| your \w+ to \w+ day), pack(?! meeting), wear, carry,
  dress( up)?( in| as)?(?! (rehearsal|fitting|shop|down day|up day|code)),
  come (dressed (in|as)|in|wearing)(?! (at|on|for|to|by)\b), byo`;
