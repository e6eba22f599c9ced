/** A Thursday. */
export const CONTEXT = { now: Date.parse('2027-01-07T10:00Z'), zone: 'Europe/London', locale: 'en-GB' };

/** An item as "2027-01-12 09:30 Museum trip". */
export const slotsOf = ({ reading }) =>
  reading.items.map(({ date, start, durationMin, title }) =>
    [date, start, durationMin && `+${durationMin}`, title].filter(Boolean).join(' '),
  );
