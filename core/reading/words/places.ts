import { wordSet } from '../text/patterns';

/** Words that end, or mark, the name of a place. */
export const PLACE_WORDS = wordSet`
  academy airport annex arena arms auditorium ave avenue ballroom bar barn beach blvd boardroom brewery building cafe
  cafeteria campus canteen cathedral center centre chambers chapel church cinema classroom clinic club clubhouse clubrooms
  college commons court courts dr drive farm field fields floor foyer gallery garden gardens green ground grounds gym
  gymnasium hall hospital hotel house inn institute lab lake lane library lobby lodge lot lounge mall museum office oval
  park pavilion pitch playground plaza pool pub rd reserve restaurant rink rm road room rooms school square st stadium
  station street studio suite tavern temple theater theatre trailhead university discord irc skype teams webex zoom`;
