import { wordSet } from '../text/patterns';

/** What a whole text is about, which tells which of its dates and names matter. */
const TOPICS = {
  delivery: wordSet`parcel package delivery deliver delivered delivering courier shipment shipped tracking dispatched`,
  table: wordSet`table restaurant diners dining bistro kitchen grill brasserie cafe menu`,
  show: wordSet`seat seats row screen theatre theater cinema stalls admission performance showtime arena film movie`,
  health: wordSet`appointment clinic patient doctor dr dental dentist surgery hospital practitioner provider`,
  lodging: wordSet`
    hotel inn hostel lodge resort motel cottage apartment b&b suites guesthouse cabin villa campground backpackers nights`,
  hire: wordSet`rental rentals hire vehicle mileage suv midsize compact similar`,
  call: wordSet`zoom webex teams skype passcode dial dial-in pin webinar gotomeeting microsoft google`,
  bill: wordSet`bill invoice payment balance autopay statement renewal subscription premium`,
  party: wordSet`wedding birthday party shower celebrate celebration anniversary christening mitzvah ceremony`,
};

export type Topic = keyof typeof TOPICS;

export const topicOf = (word: string): Topic | undefined =>
  (Object.keys(TOPICS) as Topic[]).find((topic) => TOPICS[topic].has(word));
