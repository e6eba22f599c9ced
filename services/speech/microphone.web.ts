import type { Microphone } from './dictation';

/** A browser's recogniser may send the sound to its maker, so it is not used. */
export function useMicrophone(): Microphone {
  return { listen: async () => 'unsupported' };
}
