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

/** What an item that came from no file is known by in one. */
export const ownUidOf = (itemId: string): string => `${itemId}@dayleaf`;

/** One event of a calendar file can become several items, whose UIDs add a day to its own. */
export const eventUidOf = (uid: string): string => uid.replace(/#\d{4}-\d\d-\d\d(-\d+)?$/, '');

/** The later part of a series that the user cut in two stays that event's. No item of a file is numbered 0. */
export const uidAfterCut = (uid: string, day: string): string => `${eventUidOf(uid).slice(0, 480)}#${day}-0`;
