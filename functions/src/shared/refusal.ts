import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { CommonFailure, RefusalHints } from '@/core/cloud/endpoint';

const STATUS: Record<string, FunctionsErrorCode> = {
  'bad-request': 'invalid-argument',
  'sign-in-needed': 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'rate-limited': 'resource-exhausted',
  'retry-after': 'resource-exhausted',
  'quota-spent': 'resource-exhausted',
  timeout: 'deadline-exceeded',
  'server-error': 'internal',
};

/** A named failure for the app to explain. Give an endpoint's own reasons as the type argument. */
export class Refusal<Reason extends string = never> extends HttpsError {
  constructor(reason: NoInfer<Reason> | CommonFailure, hints: RefusalHints = {}) {
    super(STATUS[reason] ?? 'failed-precondition', reason, { reason, ...hints });
  }
}
