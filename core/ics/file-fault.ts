import type { CalendarFault } from '../model/reading';

/** Ends the reading of a calendar file. */
export class FileFault extends Error {
  constructor(readonly fault: CalendarFault) {
    super(fault);
  }
}

/** The work's result, or the fault that stopped it. Any other error is a bug, and is thrown on. */
export function orRefusal<T>(work: () => T): T | { ok: false; limit: CalendarFault } {
  try {
    return work();
  } catch (error) {
    if (error instanceof FileFault) return { ok: false, limit: error.fault };
    throw error;
  }
}
