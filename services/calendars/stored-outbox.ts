import * as z from 'zod/mini';
import { copyJobSchema } from '@/core/calendars/model';
import { savedValue } from '../storage/saved-value';

export const savedJobs = savedValue('calendar-outbox', z.array(copyJobSchema));
