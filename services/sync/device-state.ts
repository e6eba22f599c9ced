import * as z from 'zod/mini';
import { savedValue } from '../storage/saved-value';

/** The uid of the account that this device's plan belongs to. It outlasts signing out, and goes with the plan. */
export const savedOwner = savedValue('sync/owner', z.string());

export const savedSyncSwitch = savedValue('sync/enabled', z.boolean());
