import { AppState, Linking } from 'react-native';
import { create } from 'zustand';
import { joinParagraphs } from '@/core/capture/draft/draft';
import { logError } from '@/services/log';
import type { Microphone, SpeechProblem } from '@/services/speech/dictation';
import { dismissNotice, type Notice, showNotice } from '../notice-store';
import { setSpokenText, useDraftStore } from './draft-store';

const NOTICE_ID = 'dictation';
const MAX_MINUTES = 2;
const USE_KEYBOARD = 'You can dictate with your keyboard’s microphone instead.';

const WORDS: Record<SpeechProblem | 'too-long' | 'no-download', string> = {
  unsupported: `Dayleaf never sends your voice anywhere, and this phone can’t turn speech into text by itself. ${USE_KEYBOARD}`,
  'no-english': `With its language and region, this phone can’t turn English speech into text by itself. ${USE_KEYBOARD}`,
  'needs-download': `This phone needs its English speech pack first. ${USE_KEYBOARD}`,
  'no-download': 'The English speech pack couldn’t be downloaded. Check your connection and try again.',
  denied: `Dayleaf isn’t allowed to use the microphone. ${USE_KEYBOARD}`,
  'no-speech': 'No words were heard. Tap the microphone and try again.',
  'too-long': `Listening stops after ${MAX_MINUTES} minutes. Tap the microphone to go on.`,
  failed: 'Listening stopped early. Check what is in the box, and try again.',
};

interface DictationState {
  stage: 'off' | 'starting' | 'listening' | 'writing';
  seconds: number;
  /** Aborts when the speaker is done. */
  session: AbortController | null;
}

export const useDictationStore = create<DictationState>(() => ({ stage: 'off', seconds: 0, session: null }));

const { getState, setState } = useDictationStore;

function explain(problem: keyof typeof WORDS, microphone: Microphone): void {
  const download = (): void => {
    dismissNotice(NOTICE_ID);
    microphone.downloadEnglish?.().catch((error: unknown) => {
      logError('downloading the speech pack', error);
      explain('no-download', microphone);
    });
  };
  const actions: Partial<Record<typeof problem, Notice['action']>> = {
    denied: { label: 'Open settings', run: () => void Linking.openSettings() },
    'needs-download': { label: 'Download it', run: download },
  };
  showNotice({ id: NOTICE_ID, tone: 'info', isPassing: true, text: WORDS[problem], action: actions[problem] });
}

/** Puts `words` where `earlier` stands. False where the user has since changed, cleared or added those. */
function writeInBox(words: string, earlier: string): boolean {
  const { text } = useDraftStore.getState();
  const start = text.lastIndexOf(earlier);
  if (start < 0) return false;
  const next = earlier
    ? text.slice(0, start) + words + text.slice(start + earlier.length)
    : joinParagraphs(text, words);
  setSpokenText(next);
  return true;
}

export function finishDictation(): void {
  getState().session?.abort();
  if (getState().stage === 'listening') setState({ stage: 'writing' });
}

/** Finishes when the app is left or time is up. Returns a function that stops watching. */
function watchListening(): () => void {
  const clock = setInterval(() => {
    if (getState().stage === 'listening') setState(({ seconds }) => ({ seconds: seconds + 1 }));
    if (isTimeUp()) finishDictation();
  }, 1000);
  const appState = AppState.addEventListener('change', (state) => state === 'background' && finishDictation());
  return () => {
    clearInterval(clock);
    appState.remove();
  };
}

const isTimeUp = (): boolean => getState().seconds >= MAX_MINUTES * 60;

/** Writes what is said under whatever is in the box. */
export async function dictate(microphone: Microphone): Promise<void> {
  if (getState().stage !== 'off') return;
  const session = new AbortController();
  const finished = session.signal;
  setState({ stage: 'starting', seconds: 0, session });
  dismissNotice(NOTICE_ID);

  let written = '';
  let stopWatching: (() => void) | undefined;
  const problem = await microphone
    .listen({
      finished,
      onListening() {
        setState({ stage: finished.aborted ? 'writing' : 'listening' });
        stopWatching = watchListening();
      },
      onWords(words) {
        if (writeInBox(words, written)) written = words;
        else finishDictation();
      },
    })
    .catch((error: unknown): SpeechProblem => {
      logError('listening', error);
      return 'failed';
    });
  stopWatching?.();
  setState({ stage: 'off' });

  if (problem && problem !== 'no-speech') explain(problem, microphone);
  else if (stopWatching && !written) explain('no-speech', microphone);
  else if (isTimeUp()) explain('too-long', microphone);
}
