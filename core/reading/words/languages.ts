import { wordSet } from '../text/patterns';

/** Small words of languages that share English's letters. */
export const FOREIGN_WORDS = wordSet`
  el los las del una con para por que mañana hoy lunes martes miércoles jueves viernes sábado domingo cita reunión
  comprar llamar le les des du une avec pour chez est et demain aujourd'hui lundi mardi mercredi jeudi vendredi samedi
  dimanche rendez-vous réunion à der das den dem und mit für um uhr ist nicht beim zum zur morgen heute montag dienstag
  mittwoch donnerstag freitag samstag sonntag termin il alle della di domani oggi lunedì martedì mercoledì giovedì
  venerdì sabato domenica riunione às não uma amanhã hoje reunião feira het een om uur voor met naar afspraak och på
  klockan kl la de en y hai baje ko ka ke kal aaj karna`;
