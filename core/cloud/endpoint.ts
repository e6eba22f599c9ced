import * as z from 'zod/mini';

/** Ways in which any call can fail. */
export const COMMON_FAILURES = [
  'not-set-up',
  'offline',
  'timeout',
  'sign-in-needed',
  'account-deleted',
  'rate-limited',
  'bad-request',
  'server-error',
] as const;

export type CommonFailure = (typeof COMMON_FAILURES)[number];

export const CALL_TIMEOUT_MS = 15_000;

/** A Cloud Function's contract, shared by the app that calls it and the server that serves it. */
export interface Endpoint<Request, Response, Reason extends string = never> {
  /** The name that functions/src/index.ts exports it under. */
  name: string;
  /** The least identity it needs. The app makes an anonymous `guest` at the first such call; an account will do too. */
  access: 'anyone' | 'guest' | 'account';
  request: z.ZodMiniType<Request>;
  response: z.ZodMiniType<Response>;
  failures: readonly Reason[];
}

export type Access = Endpoint<unknown, unknown>['access'];

export function defineEndpoint<Request, Response, Level extends Access, const Reason extends string = never>(
  endpoint: Endpoint<Request, Response, Reason> & { access: Level },
): Endpoint<Request, Response, Reason> & { access: Level } {
  return endpoint;
}

export const refusalSchema = z.object({
  reason: z.string(),
  retryAfterSec: z.optional(z.number()),
  triesLeft: z.optional(z.number()),
});

export type RefusalHints = Omit<z.infer<typeof refusalSchema>, 'reason'>;

export type CloudFailure<Reason extends string = never> = { ok: false; reason: Reason | CommonFailure } & RefusalHints;

export type CloudResult<Value, Reason extends string = never> = { ok: true; value: Value } | CloudFailure<Reason>;
