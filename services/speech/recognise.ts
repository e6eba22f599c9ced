import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { oneLine } from '@/core/model/text';
import { type Dictation, type SpeechProblem, whenFinished } from './dictation';

/** How long the recogniser may stay silent once the speaker is done. */
const PATIENCE_MS = 10_000;

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  // The microphone is allowed by now, so these refuse recognition itself.
  'not-allowed': 'unsupported',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
};

/**
 * Recognises a recording, or else live speech. The library falls back to a server where the phone can't work in `lang`
 * by itself, so callers check that first.
 */
export function recognise(
  source: Pick<ExpoSpeechRecognitionOptions, 'audioSource'> & { lang: string },
  dictation: Dictation,
): Promise<SpeechProblem | null> {
  return new Promise((resolve) => {
    const phrases: string[] = [];
    let isOver = false;
    let patience: ReturnType<typeof setTimeout> | undefined;

    function end(problem: SpeechProblem | null): void {
      isOver = true;
      clearTimeout(patience);
      for (const subscription of subscriptions) subscription.remove();
      resolve(problem);
    }

    function waitForMore(): void {
      clearTimeout(patience);
      // Aborting is reported as an error.
      if (dictation.finished.aborted) patience = setTimeout(recogniser.abort, PATIENCE_MS);
    }

    const subscriptions = [
      recogniser.addListener('result', ({ results: [best], isFinal }) => {
        waitForMore();
        if (!best?.transcript.trim()) return;
        // Each result holds only what was said since the last final one.
        dictation.onWords(oneLine([...phrases, best.transcript].join(' ')));
        if (isFinal) phrases.push(best.transcript);
      }),
      recogniser.addListener('error', ({ error }) => {
        // Android can answer a stop with a "client" error.
        end(error === 'client' && dictation.finished.aborted ? null : (PROBLEMS[error] ?? 'failed'));
      }),
      recogniser.addListener('end', () => end(null)),
    ];

    recogniser.start({
      ...source,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
    void whenFinished(dictation).then(() => {
      if (isOver) return;
      waitForMore();
      if (!source.audioSource) recogniser.stop();
    });
  });
}
