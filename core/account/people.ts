import * as z from 'zod/mini';
import { type Account, accountSchema } from '../cloud/sign-in';

/** A profile is all that one person keeps on a device: plan, settings, draft, shares, runs, calendars and sync. */
const profileSchema = z.object({
  id: z.string(),
  /** Profiles that are being emptied into this one. */
  joining: z.array(z.string()),
});

const accountProfileSchema = z.object({ ...profileSchema.shape, ...accountSchema.shape });

/** Whose each profile is. It is one stored value, so a change of account happens whole or not at all. */
export const peopleSchema = z.object({
  signedInUid: z.nullable(z.string()),
  accounts: z.array(accountProfileSchema),
  signedOut: profileSchema,
  /** From then on, whoever signs in may not be who made the signed-out plan. */
  hasHadAccount: z.boolean(),
  /** Another tab may write to these before it hears that they are gone. */
  erased: z.array(z.string()),
});

type Profile = z.infer<typeof profileSchema>;
type AccountProfile = z.infer<typeof accountProfileSchema>;
export type People = z.infer<typeof peopleSchema>;

const ERASED_REMEMBERED = 8;

export const emptyProfile = (id: string): Profile => ({ id, joining: [] });

export function signedInProfile({ accounts, signedInUid }: People): AccountProfile | undefined {
  return accounts.find(({ uid }) => uid === signedInUid);
}

export function profileInView(people: People): Profile {
  return signedInProfile(people) ?? people.signedOut;
}

/** What a deleted account of the same address left here. */
export function predecessorOf({ accounts }: People, { uid, email }: Account): AccountProfile | undefined {
  return accounts.find((other) => other.email === email && other.uid !== uid);
}

/** The first stays where it is stored, and the others are emptied into it. */
export function joined(first: Profile, ...others: Profile[]): Profile {
  return { id: first.id, joining: [...first.joining, ...others.flatMap(({ id, joining }) => [id, ...joining])] };
}

interface Bringing {
  signedOutPlan: boolean;
  predecessor: boolean;
}

/** `spareId` names a new profile: the account's, or else the next signed-out one. */
export function afterSignIn(people: People, account: Account, brings: Bringing, spareId: string): People {
  const taken = [
    people.accounts.find(({ uid }) => uid === account.uid),
    brings.predecessor ? predecessorOf(people, account) : undefined,
    brings.signedOutPlan ? people.signedOut : undefined,
  ].filter((profile) => profile !== undefined);
  const [first = emptyProfile(spareId), ...others] = taken;
  return {
    ...people,
    signedInUid: account.uid,
    accounts: [
      ...people.accounts.filter((other) => !taken.includes(other)),
      { ...joined(first, ...others), ...account },
    ],
    signedOut: brings.signedOutPlan ? emptyProfile(spareId) : people.signedOut,
    hasHadAccount: true,
  };
}

/**
 * `put-away` hides a plan until its account signs in again. `left-in-view` is for an account that is gone: its plan
 * may be the only copy, so it becomes the signed-out one.
 */
export type PlanFate = 'put-away' | 'erased' | 'left-in-view';

export function afterLeaving(people: People, leaver: AccountProfile, fate: PlanFate): People {
  const left = { ...people, signedInUid: people.signedInUid === leaver.uid ? null : people.signedInUid };
  if (fate === 'put-away') return left;
  const accounts = people.accounts.filter(({ uid }) => uid !== leaver.uid);
  if (fate === 'left-in-view') return { ...left, accounts, signedOut: joined(leaver, people.signedOut) };
  // What had not joined it yet never reached the account.
  const signedOut = joined(people.signedOut, ...leaver.joining.map(emptyProfile));
  return afterErasing({ ...left, accounts, signedOut }, leaver.id);
}

export function afterErasing(people: People, id: string): People {
  const without = <P extends Profile>(profile: P): P => ({
    ...profile,
    joining: profile.joining.filter((other) => other !== id),
  });
  return {
    ...people,
    accounts: people.accounts.map(without),
    signedOut: without(people.signedOut),
    erased: [...people.erased, id].slice(-ERASED_REMEMBERED),
  };
}
