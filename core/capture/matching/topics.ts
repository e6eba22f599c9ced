import { isAmong, nameWordsOf } from './names';

const CARE = 'appointment appt visit clinic patient consultation checkup dr doctor doc results';
const SPORT =
  `training train practice match game fixture coach team club squad session pitch field league tournament ref
  referee season forfeit forfeited juniors tie round bye draw`.replace(/\s+/g, ' ');
const TAUGHT = 'lesson class session teacher student tutor course school batch instructor term academy grade';
const TRADE =
  'engineer technician tech visit job repair service appointment quote install installation crew van fitter part';
const SALON = 'appointment appt booking salon treatment';
const MEAL = 'reservation table restaurant booking meal guests sitting seat eat eating';

/** Between slashes, the words for one sort of thing. After the colon, words that only hint at any on the line. */
const TOPICS = `
  dentist dental dentistry hygienist teeth tooth filling crown canal endodontics dds / orthodontist orthodontics ortho braces: ${CARE} cleaning smile teeth braces
  doctor dr gp physician pediatrician paediatrician pediatrics physical nurse medical checkup telehealth: ${CARE} surgery health practice review
  hospital surgery operation op procedure surgeon consultant specialist outpatient knee hip ent cataract admission: ${CARE} admit ward nhs theatre
  scan mri ultrasound xray ct mammogram radiology imaging / blood bloodwork phlebotomy lab pathology donor donation: ${CARE} hospital test
  vaccination vaccine jab shot booster injection immunisation immunization / midwife antenatal prenatal maternity obgyn ob: ${CARE} nurse
  derm dermatologist dermatology skin mole / cardiology cardiologist heart ecg / colonoscopy endoscopy gastro / allergy allergist: ${CARE} procedure
  optician optometrist eye optical vision sight glasses lenses / podiatrist podiatry chiropodist foot feet / audiology audiologist ear hearing: ${CARE}
  physio physiotherapy pt rehab / osteo osteopath chiro chiropractor chiropractic / acupuncture / dietitian nutritionist: ${CARE} session therapy
  therapy therapist counselling counseling counsellor counselor psychologist psychiatrist cbt / speech / ot occupational: ${CARE} session
  vet veterinary animal: ${CARE} vaccination booster pet surgery dog cat paws
  groomer grooming groom / walker walkies / kennels cattery / farrier shoeing: ${SALON} dog pet paws walk
  hair haircut hairdresser barber stylist trim highlights foils colour blowdry roots balayage: ${SALON} chair cut color fade
  nails manicure mani pedicure pedi gel acrylics / massage rmt / facial / wax / brows lashes lash / tan / tattoo piercing: ${SALON} spa beauty
  football soccer footy futsal fc side / rugby rfc / lacrosse / hurling gaa: ${SPORT} kick ko oval ground boots floodlights
  cricket nets cc wicket / baseball softball tball batting / hockey: ${SPORT} oval ground umpire rink ice
  basketball hoops / netball / volleyball / wrestling / cheer: ${SPORT} court gym
  game match fixture kickoff: ${SPORT} kick ko played
  tennis / badminton / squash / padel / pickleball / golf tee / bowls: ${SPORT} ${TAUGHT} court doubles booking
  swim swimming swimmer pool aquatic aqua: ${TAUGHT} ${SPORT} lane stage gala
  gymnastics tumbling / karate / judo / taekwondo / jitsu bjj / boxing: ${TAUGHT} training practice coach gym dojo sensei belt mats
  dance ballet tap jazz salsa kathak bharatanatyam: ${TAUGHT} studio rehearsal
  yoga vinyasa yin / pilates reformer / barre / tai chi / meditation mindfulness: ${TAUGHT} studio mat flow
  gym pt trainer workout / spin / zumba / crossfit / bootcamp hiit circuits: ${TAUGHT} training train studio fitness
  parkrun race marathon 5k 10k athletics runners run running / cycling ride bike: ${SPORT} track wave bib
  ski skiing / skating skate / climbing bouldering / riding pony stables / surf: ${TAUGHT} ${SPORT}
  rowing / kayak kayaking canoe paddle rafting / sailing / fishing / cruise whale: boat tide river slipway launch charter dock
  hike walk tramp ramble ramblers trail trek: route mountain
  piano keyboard / violin / guitar / cello / drums tabla / flute / clarinet / trumpet / saxophone / ukulele / recorder / sitar veena: ${TAUGHT} music scales
  choir chorus choral singers sing singing / band / orchestra / drama theatre acting: ${TAUGHT} rehearsal rehearse practice studio
  tutor tutoring tuition grinds coaching / maths math / physics / chemistry chem / biology bio / english / economics econ: ${TAUGHT}
  spanish / french / german / italian / mandarin chinese / japanese / korean / arabic: ${TAUGHT} language
  pottery ceramics / art painting drawing / sewing / cooking / chess / coding / workshop: ${TAUGHT} studio club
  lecture seminar tutorial / webinar / talk: ${TAUGHT} prof professor speaker
  scouts / cubs / beavers / brownies / guides / rainbows: meeting hut den troop
  nursery daycare preschool kindy kinder kindergarten childminder creche playgroup / babysitter sitter nanny babysit babysitting: session kids
  library story storytime rhyme: session
  cleaner cleaning clean housekeeper maid: visit
  lawn mow mowing gardener garden yard landscaper hedge / plumber plumbing leak drain / electrician sparky electrical: ${TRADE}
  boiler furnace heating hvac aircon ac gas / broadband internet fibre fiber wifi cable nbn router / solar panels / meter: ${TRADE}
  builder contractor / roofer roof roofing scaffolders / painter decorator / tiler / plasterer / carpet flooring / locksmith: ${TRADE}
  pest termite exterminator / dishwasher fridge oven washer appliance / window glazier / chimney sweep / gutter: ${TRADE}
  car mot wof nct garage mechanic tyres tires oil vehicle auto motors brake windshield: ${TRADE} booking
  delivery deliver delivered parcel package courier shipment: order driver truck van slot window
  sofa couch lounge settee furniture ikea / groceries grocery supermarket shopping tesco ocado instacart / csa veg farm: order slot delivery box
  bins trash garbage rubbish recycling: collection pickup
  movers removals removalist removal: crew van truck
  pickup collect collection pick fetch: dismissal station airport lands lift
  dinner supper curry meal tapas pizza / lunch luncheon roast / brunch breakfast brekkie / anniversary date: ${MEAL}
  coffee cuppa cafe chai / drinks pub beers pints bar cocktails brewery wine: table catch
  bbq barbecue barbie braai cookout / party birthday bday celebration / wedding ceremony / christening baptism: cake
  funeral memorial crematorium cremation: service
  sleepover playdate: over
  film movie cinema screening: tickets showing seats show
  concert gig show theatre theater panto musical nativity recital performance comedy opera matinee play production: tickets tour seats doors band stage
  photos photographer photography shoot portraits: session
  flight fly plane airline airways airport / train rail railway / ferry sailing crossing / bus: departure departs depart gate boarding passenger
  taxi cab uber shuttle: driver pickup ride
  hotel airbnb cabin cottage campsite camping lodge: stay reservation booking room guest
  trip excursion outing: visit coach bus
  call zoom phone: chat meeting talk
  meeting mtg sync catchup 1:1 / standup huddle / agm committee: meet call chat invitation event catch agenda
  interview: panel panelist candidate role position recruiter recruiting call hr cv onsite
  viewing showing / inspection inspector / auction / survey surveyor valuation: property vendor agent landlord lettings realty
  exam examination test quiz midterm assessment viva defense: paper examiner
  deadline due submit submission / essay paper assignment homework coursework report article: deadline due extension editor
  court hearing jury juror trial deposition tribunal: judge case
  accountant tax taxes cpa / bank mortgage advisor adviser / lawyer solicitor attorney notary: appointment
  church mass worship: service priest vicar
  shift rota roster work / volunteer volunteering: cover hours shift staff schedule`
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
