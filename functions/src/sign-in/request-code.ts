import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { CODE, requestCodeEndpoint, type SignInFailure } from '@/core/cloud/sign-in';
import { DAY_MINUTES } from '@/core/time/clock';
import { enforceLimit, type RateLimit } from '../shared/rate-limit';
import { Refusal } from '../shared/refusal';
import { serve } from '../shared/serve';
import { required } from '../shared/settings';
import { CODE_SECRET, issueCode } from './codes';
import { type Mail, type Mailer, smtpMailer } from './mailer';

const SMTP_URL = defineSecret('SMTP_URL');
const MAIL_FROM = defineString('MAIL_FROM', { description: 'The sender of sign-in codes: Name <address>' });

const PER_NETWORK: RateLimit = { name: 'codes-per-network', max: 30, windowMin: 60 };
const PER_ADDRESS: RateLimit[] = [
  { name: 'codes-per-address', max: 6, windowMin: 60 },
  { name: 'daily-codes-per-address', max: 15, windowMin: DAY_MINUTES },
];

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Dayleaf code`,
    text: [
      `Your Dayleaf sign-in code is ${code}.`,
      `It works once, for the next ${CODE.lifeMin} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this message.",
    ].join('\n\n'),
  };
}

async function deliver(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    // The message would quote the address.
    logger.error('The mail server did not take a sign-in code.', { code: (error as NodeJS.ErrnoException).code });
    throw new Refusal<SignInFailure>('mail-failed');
  }
}

/** It never looks for an account, so neither its reply nor its timing can tell who has one. */
export const requestCode = serve(
  requestCodeEndpoint,
  { secrets: [CODE_SECRET, SMTP_URL] },
  async ({ email }, { network }) => {
    const mailer = smtpMailer(required(SMTP_URL), required(MAIL_FROM));
    await enforceLimit(PER_NETWORK, network);
    const admit = async (): Promise<void> => {
      for (const limit of PER_ADDRESS) await enforceLimit(limit, email);
    };
    await issueCode(email, admit, (code) => deliver(mailer, codeMail(email, code)));
    return { resendAfterSec: CODE.resendAfterSec };
  },
);
