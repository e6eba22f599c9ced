import * as z from 'zod/mini';
import { savedValue } from '../storage/saved-value';

export const savedSyncSwitch = savedValue('sync/enabled', z.boolean());
