import * as z from 'zod/mini';
import { defineEndpoint } from '../cloud/endpoint';

export const CONFIRMATION_WORD = 'DELETE';

/** A keyboard may change the case or add a space. */
export const confirmationSchema = z
  .string()
  .check(z.refine((typed) => typed.trim().toUpperCase() === CONFIRMATION_WORD));

/** Open to anyone, because a repeat comes from an account that is already gone. */
export const deleteAccountEndpoint = defineEndpoint({
  name: 'deleteAccount',
  access: 'anyone',
  request: z.object({ confirmation: confirmationSchema }),
  response: z.object({}),
  failures: [],
});
