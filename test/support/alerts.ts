import { toInstant } from '@/core/time/zone';
import { TODAY, ZONE } from './records';

export const HABITS = { today: TODAY, zone: ZONE, uses24Hours: true, monthFirst: false };

export const at = (clock, day = TODAY) => toInstant(day, clock, ZONE);
