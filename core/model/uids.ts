/** What an item that came from no calendar file is known by in one. */
export const ownUidOf = (itemId: string): string => `${itemId}@dayleaf`;

/** One event of a calendar file can become several items, whose UIDs add a day to its own. */
export const eventUidOf = (uid: string): string => uid.replace(/#\d{4}-\d\d-\d\d(-\d+)?$/, '');

/** The later part of a series that the user cut in two stays that event's. No item of a file is numbered 0. */
export const uidAfterCut = (uid: string, day: string): string => `${eventUidOf(uid).slice(0, 480)}#${day}-0`;
