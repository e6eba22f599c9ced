import * as z from 'zod/mini';
import { create } from 'zustand';
import {
  CALENDAR_LIMITS,
  LINK_KINDS,
  type LinkedCalendar,
  linkedCalendarSchema,
  type LinkKind,
} from '@/core/calendars/model';
import { logError } from '@/services/log';
import { savedValue } from '@/services/storage/saved-value';
import { forgetting, inOrder, type Stop } from '../features';
import { showNotice } from '../notice-store';

const linkSchema = z.object({
  calendars: z.array(linkedCalendarSchema),
  /** Every calendar that was ever listed. One that is hidden in the calendar app can come back. */
  knownIds: z.array(z.string()),
  lastSyncAt: z.nullable(z.number()),
  reach: z.enum(['long', 'short']),
});

const linksSchema = z.object({
  web: z.nullable(linkSchema),
  device: z.nullable(linkSchema),
  defaultTargetId: z.nullable(z.string()),
  /** The calendars of links that were switched off. */
  formerIds: z._default(z.array(z.string()), []),
  /** From a sign-in until the server has said whether the account has a link. */
  mayHaveAccountLink: z._default(z.boolean(), false),
});

export type Link = z.infer<typeof linkSchema>;
export type Links = z.infer<typeof linksSchema>;

export const LINK_NAMES: Record<LinkKind, string> = { web: 'Google Calendar', device: 'This phone’s calendar' };

export const NO_LINKS: Links = {
  web: null,
  device: null,
  defaultTargetId: null,
  formerIds: [],
  mayHaveAccountLink: false,
};
export const savedLinks = savedValue('calendar-links', linksSchema);

/** What is linked on this device. It does not sync. */
export const useLinksStore = create<Links>(() => NO_LINKS);

export const linkOf = (kind: LinkKind): Link | null => useLinksStore.getState()[kind];
export const linkedKinds = (): LinkKind[] => LINK_KINDS.filter(linkOf);
export const calendarsOf = (links: Links): LinkedCalendar[] =>
  LINK_KINDS.flatMap((kind) => links[kind]?.calendars ?? []);

/** The calendars whose copies this device keeps up, now or when they are linked again. */
export function followedCalendarIds(links: Links = useLinksStore.getState()): string[] {
  return [...new Set([...links.formerIds, ...LINK_KINDS.flatMap((kind) => links[kind]?.knownIds ?? [])])];
}

export function findCalendar(calendarId: string): LinkedCalendar | undefined {
  return calendarsOf(useLinksStore.getState()).find(({ id }) => id === calendarId);
}

export async function openLinks(onChangeInOtherTab: () => void): Promise<Stop> {
  useLinksStore.setState((await savedLinks.read()) ?? NO_LINKS);
  const unsubscribe = savedLinks.onWriteByOtherTab((links) => {
    useLinksStore.setState(links);
    onChangeInOtherTab();
  });
  return inOrder(unsubscribe, forgetting(useLinksStore));
}

export function warnOfUnsavedCalendars(error: unknown): void {
  logError('storing the calendars', error);
  showNotice({
    id: 'calendars-unsaved',
    tone: 'warning',
    text: 'Your calendars’ latest changes couldn’t be stored on this device. Free some space before you close Dayleaf.',
  });
}

export function changeLinks(change: Partial<Links>): void {
  useLinksStore.setState(change);
  savedLinks.write(useLinksStore.getState()).catch(warnOfUnsavedCalendars);
}

/** Does nothing where the link was removed meanwhile. */
export function changeLink(kind: LinkKind, change: (link: Link) => Partial<Link>): void {
  const link = linkOf(kind);
  if (link) changeLinks({ [kind]: { ...link, ...change(link) } });
}

export function shownCalendarIds(kind: LinkKind): string[] {
  return linkOf(kind)?.calendars.flatMap(({ id, isShown }) => (isShown ? [id] : [])) ?? [];
}

/** Takes a fresh list of a link's calendars, and keeps the user's ticks. */
export function acceptCalendars(kind: LinkKind, fresh: LinkedCalendar[]): void {
  let room = CALENDAR_LIMITS.shownPerLink - shownCalendarIds(kind).length;
  changeLink(kind, ({ calendars, knownIds }) => ({
    knownIds: [...new Set([...knownIds, ...fresh.map(({ id }) => id)])],
    calendars: fresh.map((calendar) => ({
      ...calendar,
      isShown: calendars.find(({ id }) => id === calendar.id)?.isShown ?? (calendar.isShown && room-- > 0),
    })),
  }));
}
