/** Names the files that Dayleaf wrote. */
export const PRODUCT_ID = '-//Dayleaf//Dayleaf//EN';

/** What an item has and an event lacks. Other calendars pass these over. */
export const OWN = {
  kind: 'x-dayleaf-kind',
  untimed: 'x-dayleaf-untimed-minutes',
  arrival: 'x-dayleaf-arrival',
  leaving: 'x-dayleaf-leaving',
  timeWords: 'x-dayleaf-time-words',
  prep: 'x-dayleaf-prep',
  done: 'x-dayleaf-done',
} as const;
