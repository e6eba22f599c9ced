import { wordSet } from '../text/patterns';

/** Words that play the same part beside a date, so that the rare ones share what the common ones teach. */
const CUES = {
  stamp: wordSet`posted updated published issued dated created sent printed edited modified ordered placed received joined submitted adjourned`,
  hedge: wordSet`
    if unless might may maybe possibly tentative tentatively hopefully probably likely expect expects hope hoping backup rain
    reserve fallback alternate would could perhaps either`,
  deadline: wordSet`due deadline deadlines rsvp closes closing latest submit register reply cutoff cut-off respond payable`,
  standing: wordSet`effective expires expiry valid since open hours usually normally regular usual always period onwards resumes`,
  opening: wordSet`
    doors arrive arrival meet start starts starting begin begins beginning commence commences commencing kick-off kickoff ko
    registration check-in leave leaves leaving depart departs departure gates assemble`,
  ending: wordSet`
    end ends ending finish finishes finished finishing return returns returning back collect collected collection pickup pick-up
    close wrap done over adjourn conclude concludes until till dismissal carriages`,
  holding: wordSet`
    held hold holding host hosts hosting happening scheduled planned planning join invite invited organising organizing
    throwing presents upcoming booked confirmed`,
  field: wordSet`
    date dates time times when where details information info venue location address room week round agenda minutes results
    schedule order confirmation reference number total price cost status check-out dep arr hour tickets contact notes summary
    home away place take`,
  paperwork: wordSet`
    booking reservation itinerary receipt e-ticket ticket statement purchase invitation notification newsletter announcement
    announcements notice circular bulletin issue news calendar events policy thank thanks congratulations`,
  button: wordSet`view manage click download track modify unsubscribe subscribe tap login directions map app website`,
  money: wordSet`usd eur gbp inr aud cad rs fee fees charge charges refund refundable rate tax paid fare subtotal`,
  vague: wordSet`event occur occurs occurring slated one thing things stuff day days warning specification particulars`,
  result: wordSet`won lost drew beat w l results raised enjoyed wonderful proud`,
  refusal: wordSet`no not can't cannot won't don't isn't unable unavailable skip skipping except cancelled canceled instead busy`,
};

export function cueOf(word: string): string | undefined {
  return Object.entries(CUES).find(([, words]) => words.has(word))?.[0];
}
