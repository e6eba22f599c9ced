export type SpeechProblem = 'unsupported' | 'no-english' | 'needs-download' | 'denied' | 'no-speech' | 'failed';

export interface Dictation {
  /** Aborts when the speaker is done. What was said until then is still written. */
  finished: AbortSignal;
  onListening(): void;
  /** All that has been understood so far. A later call may correct an earlier one. */
  onWords(words: string): void;
}

export interface Microphone {
  /** Resolves once the last words are in, and the microphone is off. */
  listen(dictation: Dictation): Promise<SpeechProblem | null>;
  /** Where the system can fetch its English model on request. */
  downloadEnglish?(): Promise<unknown>;
}

export function whenFinished({ finished }: Dictation): Promise<void> {
  return new Promise((resolve) => (finished.aborted ? resolve() : finished.addEventListener('abort', () => resolve())));
}
