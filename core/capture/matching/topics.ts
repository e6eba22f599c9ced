import { isAmong, nameWordsOf } from './names';

const CARE = 'appointment appt visit clinic patient consultation checkup dr doctor';
const SPORT = 'training train practice match game fixture coach team club squad session pitch field league tournament';
const TAUGHT = 'lesson class session teacher student tutor course school batch instructor term';
const TRADE = 'engineer technician tech visit job repair service appointment quote install installation crew';
const SALON = 'appointment appt booking salon treatment';

/** Between slashes, the words for one sort of thing. After the colon, words that only hint at any on the line. */
const TOPICS = `
  dentist dental dentistry hygienist teeth tooth filling crown canal endodontics dds / orthodontist ortho braces: ${CARE} cleaning smile
  doctor dr gp physician pediatrician paediatrician pediatrics physical nurse medical: ${CARE} surgery health practice review
  hospital surgery operation op procedure surgeon consultant specialist outpatient knee hip: ${CARE} admission ward nhs
  scan mri ultrasound xray ct mammogram radiology imaging / blood bloodwork phlebotomy lab pathology: ${CARE} hospital test
  vaccination vaccine jab shot booster immunisation immunization / midwife antenatal prenatal maternity obgyn ob: ${CARE} nurse
  derm dermatologist dermatology skin mole / cardiology cardiologist heart ecg / colonoscopy endoscopy gastro: ${CARE} procedure
  optician optometrist eye optical vision sight glasses / podiatrist chiropodist foot feet / audiology audiologist ear: ${CARE}
  physio physiotherapy pt rehab / osteo osteopath chiro chiropractor: ${CARE} session therapy
  therapy therapist counselling counseling counsellor counselor psychologist psychiatrist: ${CARE} session
  vet veterinary animal: ${CARE} vaccination booster pet surgery
  groomer grooming groom / walker walkies: ${SALON} dog pet paws
  hair haircut hairdresser barber stylist trim highlights foils colour blowdry roots balayage: ${SALON} chair cut color fade
  nails manicure mani pedicure pedi gel acrylics / massage rmt / facial / wax / brows lashes: ${SALON} spa beauty
  football soccer footy futsal fc / rugby rfc / hockey / lacrosse / hurling gaa / cricket nets cc: ${SPORT} kick ko oval rink ground
  baseball softball / basketball hoops / netball / volleyball / wrestling: ${SPORT} court gym
  game match fixture kickoff: ${SPORT} kick ko
  tennis / badminton / squash / padel / pickleball / golf tee: ${SPORT} ${TAUGHT} court doubles booking
  swim swimming swimmer pool aquatic aqua: ${TAUGHT} ${SPORT} lane stage gala
  gymnastics tumbling / karate / judo / taekwondo / jitsu bjj / boxing: ${TAUGHT} training practice coach gym dojo sensei
  dance ballet tap salsa kathak bharatanatyam: ${TAUGHT} studio rehearsal
  yoga vinyasa yin / pilates reformer / barre: ${TAUGHT} studio mat flow
  gym pt trainer workout / spin / zumba / crossfit / bootcamp hiit circuits: ${TAUGHT} training studio fitness
  parkrun race marathon 5k 10k athletics runners: ${SPORT} run track
  ski skiing / skating skate / climbing bouldering / riding pony stables / rowing / surf: ${TAUGHT} ${SPORT}
  hike walk tramp ramble trail trek: route
  piano keyboard / violin / guitar / cello / drums / flute / clarinet / trumpet / saxophone / ukulele / recorder: ${TAUGHT} music
  choir chorus singers sing singing / band / orchestra / drama theatre acting: ${TAUGHT} rehearsal rehearse practice studio
  tutor tutoring tuition grinds coaching / maths math / physics / chemistry / english: ${TAUGHT}
  spanish / french / german / italian / mandarin chinese / japanese / korean / arabic: ${TAUGHT} language
  pottery ceramics / art painting drawing / sewing / cooking / chess / coding / workshop: ${TAUGHT} studio club
  lecture seminar tutorial / webinar: ${TAUGHT} prof professor
  scouts / cubs / beavers / brownies / guides / rainbows: meeting hut pack den troop
  nursery daycare preschool kindy childminder creche / babysitter sitter nanny babysit babysitting: session kids
  cleaner cleaning clean housekeeper maid: visit
  lawn mow mowing gardener garden yard landscaper hedge / plumber plumbing leak drain / electrician sparky electrical: ${TRADE}
  boiler furnace heating hvac aircon ac / broadband internet fibre fiber wifi cable nbn router / solar panels: ${TRADE}
  builder contractor / roofer roof / painter decorator / tiler / carpet flooring / locksmith / pest termite exterminator: ${TRADE}
  car mot wof garage mechanic tyres tires oil vehicle auto motors: ${TRADE} booking
  delivery deliver parcel package courier shipment: order driver truck van slot window
  sofa couch lounge settee / groceries grocery supermarket / csa veg farm: order slot delivery
  bins trash garbage rubbish recycling: collection pickup
  movers removals removalist: crew van truck
  pickup collect collection pick: dismissal
  dinner supper curry / lunch luncheon / brunch breakfast brekkie: reservation table restaurant booking meal guests
  coffee cuppa cafe / drinks pub beers pints bar cocktails: table catch
  bbq barbecue barbie braai cookout / party birthday bday celebration / wedding ceremony: cake
  film movie cinema screening: tickets showing seats
  concert gig show theatre theater panto musical nativity recital performance comedy opera: tickets tour seats doors
  flight fly plane airline airways airport / train rail railway / ferry sailing crossing: departure departs gate boarding
  taxi cab uber shuttle: driver pickup ride
  hotel airbnb cabin cottage campsite: stay reservation booking room
  trip excursion outing: visit coach bus
  call zoom phone: chat meeting
  meeting mtg sync catchup 1:1 / standup huddle: meet call chat invitation event catch
  interview: panel candidate role position recruiter call
  viewing showing / inspection / auction: property vendor agent
  exam examination test quiz midterm assessment viva: paper
  deadline due submit submission / essay paper assignment homework coursework report: deadline due extension
  court hearing jury juror trial deposition:
  accountant tax cpa / bank mortgage advisor adviser / lawyer solicitor attorney notary: appointment
  church mass worship: service
  shift rota roster work / volunteer volunteering: cover hours shift`
  .trim()
  .split('\n')
  .flatMap((line) => {
    const [sorts = '', hints = ''] = line.split(/:(?!1)/);
    return sorts.split('/').map((names) => ({ names: nameWordsOf(names), hints: nameWordsOf(hints) }));
  });

export type Topic = (typeof TOPICS)[number];

const BY_NAME = new Map<string, Topic[]>();
for (const topic of TOPICS) for (const word of topic.names) BY_NAME.set(word, [...(BY_NAME.get(word) ?? []), topic]);

export const topicsOf = (words: readonly string[]): Topic[] => words.flatMap((word) => BY_NAME.get(word) ?? []);

/** Whether a word is in a name, or is of its sort. */
export function isAkin(word: string, name: readonly string[]): boolean {
  return isAmong(word, name) || topicsOf(name).some(({ names, hints }) => names.includes(word) || hints.includes(word));
}
