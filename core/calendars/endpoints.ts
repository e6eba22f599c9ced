import * as z from 'zod/mini';
import { defineEndpoint } from '../cloud/endpoint';
import { instantSchema, textOf } from '../model/fields';
import {
  CALENDAR_LIMITS,
  copyChangeSchema,
  copyOutcomeSchema,
  externalEventSchema,
  linkedCalendarSchema,
  WEB_CALENDAR_PREFIX,
} from './model';

// Both go into a URL's path, where dots alone would name its parent.
const webCalendarIdSchema = textOf(1, 1100).check(z.regex(new RegExp(`^${WEB_CALENDAR_PREFIX}[^.]`)));
const webEventIdSchema = z.string().check(z.regex(/^\w{5,1100}$/));

const nothing = z.object({});
const LINK_FAILURES = ['not-linked', 'access-lost', 'provider-busy'] as const;

export const startCalendarLinkEndpoint = defineEndpoint({
  name: 'startCalendarLink',
  access: 'guest',
  request: z.object({ returnUrl: textOf(1, 500) }),
  response: z.object({ consentUrl: z.string(), state: z.string() }),
  failures: [],
});

export const finishCalendarLinkEndpoint = defineEndpoint({
  name: 'finishCalendarLink',
  access: 'guest',
  request: z.object({ state: textOf(1, 200), code: textOf(1, 2000) }),
  response: nothing,
  failures: ['consent-expired', 'consent-partial', 'provider-busy'],
});

export const unlinkCalendarEndpoint = defineEndpoint({
  name: 'unlinkCalendar',
  access: 'guest',
  request: nothing,
  response: nothing,
  failures: [],
});

export const listCalendarsEndpoint = defineEndpoint({
  name: 'listCalendars',
  access: 'guest',
  request: nothing,
  response: z.array(linkedCalendarSchema),
  failures: LINK_FAILURES,
});

export const listCalendarEventsEndpoint = defineEndpoint({
  name: 'listCalendarEvents',
  access: 'guest',
  request: z
    .object({
      calendarIds: z.array(webCalendarIdSchema).check(z.maxLength(CALENDAR_LIMITS.shownPerLink)),
      start: instantSchema,
      end: instantSchema,
    })
    .check(z.refine(({ start, end }) => start < end)),
  response: z.array(externalEventSchema),
  failures: [...LINK_FAILURES, 'too-many-events'],
});

export const changeCalendarCopiesEndpoint = defineEndpoint({
  name: 'changeCalendarCopies',
  access: 'guest',
  request: z.object({
    changes: z
      .array(
        z.extend(copyChangeSchema, {
          calendarId: webCalendarIdSchema,
          eventId: z.nullable(webEventIdSchema),
          strayIds: z._default(z.array(webEventIdSchema).check(z.maxLength(CALENDAR_LIMITS.changedPerCopy)), []),
        }),
      )
      .check(z.maxLength(CALENDAR_LIMITS.changesPerCall)),
  }),
  response: z.array(copyOutcomeSchema),
  failures: LINK_FAILURES,
});

export type WebCalendarFailure = (
  typeof finishCalendarLinkEndpoint | typeof listCalendarEventsEndpoint
)['failures'][number];
