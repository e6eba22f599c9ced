import { piece } from '../text/patterns';
import { MONTH, WEEKDAY } from '../words/calendar';

export const STAMP_CLOCK = piece`\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const NUMERIC_DATE = piece`\d{1,4}[-/.]\d\d?(?:[-/.]\d{2,4})?`;

const NAMED_DATE = piece`(?:${MONTH}\.? \d\d?(?:st|nd|rd|th)?|\d\d?(?:st|nd|rd|th)? ${MONTH})(?:,? \d{4})?`;
export const STAMP_DAY = piece`(?:today|yesterday|(?:${WEEKDAY},? )?(?:${NUMERIC_DATE}|${NAMED_DATE})|${WEEKDAY})`;

/** The time of sending as chat and mail programs print it. */
export const DATED_STAMP = piece`(?:${STAMP_DAY}(?:T|,?(?: at| •)? {1,2})${STAMP_CLOCK}|${STAMP_CLOCK},? ${NUMERIC_DATE})`;
export const STAMP = piece`(?:${DATED_STAMP}|${STAMP_CLOCK})`;
