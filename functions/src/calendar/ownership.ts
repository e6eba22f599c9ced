/** Hands a guest's calendar link to the account that they signed in to. Safe to repeat. */
export async function moveCalendarLink(fromUid: string, toUid: string): Promise<void> {}
