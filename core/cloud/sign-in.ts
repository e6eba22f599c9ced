import * as z from 'zod/mini';
import { idSchema } from '../model/fields';
import { defineEndpoint } from './endpoint';

export const CODE = { digits: 6, lifeMin: 10, resendAfterSec: 30, maxTries: 5 } as const;

/** Case and spaces, the invisible ones of a paste included, never make it another address. */
export const emailSchema = z.pipe(
  z.string().check(
    z.maxLength(1000),
    z.overwrite((typed) => typed.replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '').toLowerCase()),
  ),
  z.email({ pattern: z.regexes.html5Email }).check(z.maxLength(254), z.regex(/@.+\.[^.]{2,}$/)),
);

/** The code, or the digits so far, in whatever was typed or pasted: "123 456", or a whole line of the mail. */
export function codeIn(typed: string): string {
  const text = typed.normalize('NFKC').replace(/(\d)[ -](?=\d)/g, '$1');
  const wholeCode = new RegExp(`\\d{${CODE.digits}}(?!\\d)`).exec(text)?.[0];
  return wholeCode ?? text.replace(/\D/g, '').slice(0, CODE.digits);
}

export const accountSchema = z.object({ uid: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;

export const requestCodeEndpoint = defineEndpoint({
  name: 'requestCode',
  access: 'anyone',
  request: z.object({ email: emailSchema }),
  response: z.object({ resendAfterSec: z.number() }),
  failures: ['retry-after', 'mail-failed'],
});

export const verifyCodeEndpoint = defineEndpoint({
  name: 'verifyCode',
  access: 'anyone',
  request: z.object({
    email: emailSchema,
    code: z.string().check(z.length(CODE.digits), z.regex(/^\d+$/)),
    /** Random, and known only to one device. With it, a code whose reply was lost works again. */
    retryKey: z.optional(idSchema),
    /** False where the guest who calls may be somebody else, whose trial use and calendar link stay theirs. */
    bringsGuest: z.optional(z.boolean()),
  }),
  response: z.object({ token: z.string(), account: accountSchema }),
  failures: ['wrong-code', 'code-expired', 'too-many-tries'],
});

export type SignInFailure = (typeof requestCodeEndpoint | typeof verifyCodeEndpoint)['failures'][number];
