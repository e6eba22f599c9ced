import { MemoryPlan } from '@/dev/memory-plan';
import { entriesOf, NOW } from './records';

export const editablePlan = (records) => new MemoryPlan(entriesOf(records), NOW);

export const planWith = (records) => editablePlan(records).plan;
