import { anyOf, wordSet, wordsOf } from '../text/patterns';

const EVENTS = wordSet`
  appointment appt apt booking reservation meeting mtg event session visit call order item
  workgroup chat crit hackathon teleconference telecon livestream stream keynote symposium colloquium convention congress
  championship final derby regatta marathon ride ramble trek swap drive raffle banquet ball ceilidh musical play opening
  premiere vigil worship eucharist communion pageant exhibit contest rally hunt cleanup clean-up celebration induction
  mammogram colonoscopy treatment bloodwork closure maintenance election vote committee council mixer hangout dismissal
  agm shoot photoshoot closing verification registration deposition postmortem roast campout showing ptm badminton
  squash padel pickleball lacrosse judo scouts cubs brownies spin zumba piano assembly assessment audition audit auction
  ballet baptism barbecue barbie baseball basketball bbq bday beers bingo birthday blowdry bootcamp bowling breakfast
  briefing brunch camp carnival carols catch-up catchup celebration ceremony checkup check-up check-in checkin check-out
  checkout choir christening church cinema class cleaning clinic club coaching cocktails coffee collection competition
  concert conference consult consultation course cricket curry dance deadline debrief delivery demo dentist dinner disco
  discussion dismissal doctor drill drinks drop-off dropoff exam examination excursion exhibition expo facial fair fayre
  feast ferry festival fete film fitting fixture flight football footy forum fundraiser funeral gala game gathering
  get-together gig golf gp graduation groceries groom grooming gym gymnastics haircut hearing hike hockey holiday huddle
  hygienist incursion induction inspection install installation interview jab karate kickoff launch laundry lecture
  lesson lunch luncheon manicure market mass massage match meal meetup mot movie movies mri nativity netball offsite
  onboarding optician orientation orthodontist outage outing package panel panto parade parcel parkrun party payment
  performance photos physical physio pick-up pickup picnic pilates pint pizza playdate potluck practice prescription
  presentation prom pub puja quiz race reception recital rehearsal repair residential retreat retro reunion review rugby
  sale scan screening scrimmage seminar service servicing shift show showcase shower sleepover soccer social softball
  stand-up standup summit supper surgery swim swimming sync table talk tasting taxi tea tennis test theater theatre
  therapy tour tournament train training trial trip tryout tuition tutorial tutoring ultrasound vaccination vet viewing
  volleyball walk walkthrough webinar wedding workout workshop x-ray yoga zoom all-hands 1-1 1:1 1-on-1`;

/** These end an occasion's name only after another word: "Sports Day", "open house". */
const NAME_ENDINGS = wordSet`day night evening morning check`;
const TWO_WORD_EVENTS = new Set([
  'town hall',
  'open house',
  'happy hour',
  'catch up',
  'get together',
  'all hands',
  'check up',
  'play date',
  'swim meet',
]);
const SECOND_WORDS = new Set([...TWO_WORD_EVENTS].map((name) => name.split(' ')[1]));
const NOT_A_NAME = wordSet`
  a the good great nice lovely this that one each every all same next last other long per of what any your my to and
  please will can i we you`;

function singularOf(word: string): string {
  if (!word.endsWith('s') || word.endsWith('ss')) return word;
  return word.slice(0, /(?:'|sse|che)s$/.test(word) ? -2 : -1);
}

export function isEventWord(word: string, previous?: string): boolean {
  const singular = singularOf(word);
  if (EVENTS.has(word) || EVENTS.has(singular)) return true;
  if (previous === undefined) return false;
  if (SECOND_WORDS.has(word) && TWO_WORD_EVENTS.has(`${previous} ${word}`)) return true;
  return NAME_ENDINGS.has(word) && !NOT_A_NAME.has(previous);
}

export function namesEvent(text: string): boolean {
  return wordsOf(text).some((word, index, words) => isEventWord(word, words[index - 1]));
}

export const LATE_NIGHT_WORD = anyOf`
  dinner, supper, drinks?, tonight, evening, nights?, pub, bar, beers?, pints?, cocktails?, bed, bedtime`;

export const EVENING_WORD = anyOf`
  ${LATE_NIGHT_WORD}, wine, movies?, film, cinema, concert, gig, theat(re|er), show, party, disco, trivia, karaoke,
  poker, date with, curry, pizza, sushi, tacos, ramen, tapas, takeaway, restaurant, happy hour, hoa, book club,
  babysitter, sitter, bbq, barbecue, fireworks, gala, prom, sleepover, bowling, table for, comedy,
  (people|friends) (over|round)`;

export const MORNING_WORD = anyOf`
  breakfast, brekkie, brekky, brunch, morning, wake, get up, alarm, sunrise, school run, school drop, stand-?up, parkrun`;

/** Things that are as likely at 5 or 6 in the morning as in the afternoon. */
export const EARLY_START_WORD = anyOf`
  flight, fly, plane, airport, taxi, uber, cab, train, ferry, coach, gym, run, swim, workout, bootcamp, shift`;

/** Things that belong to working hours, so an 8 or 9 beside them is the morning's. */
export const DAYTIME_WORD = anyOf`
  school, nursery, daycare, dentist, doctors?, dr, gp, vet, clinic, hospital, appointment, appt, meeting, mtg,
  stand-?up, sync, review, interview, work, office, coffee, mot, service, delivery, plumber, exam, test, parkrun,
  church, drop, assembly, bank, haircut, physio`;
