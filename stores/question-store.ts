import { create } from 'zustand';
import type { Stop } from './features';

export interface Question<Answer extends string> {
  title: string;
  message?: string;
  /** Listed under the message. */
  lines?: string[];
  /** Further answers, as chips under the lines. */
  offers?: { heading: string; answers: readonly Answer[] };
  /** The first is the main one, and the last the way out. */
  answers: readonly Answer[];
  /** The answer that destroys something, if one does. */
  dangerous?: NoInfer<Answer>;
  linksPrivacyPolicy?: boolean;
}

interface OpenQuestion extends Question<string> {
  settle: (answer: string | null) => void;
}

/** The first is on screen; the others wait their turn. */
export const useQuestionStore = create<{ questions: OpenQuestion[] }>(() => ({ questions: [] }));

export function startQuestions(): Stop {
  return () => useQuestionStore.getState().questions.forEach(({ settle }) => settle(null));
}

/** Asks in a dialog. Null means that it was dismissed. */
export function ask<const Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      settle(answer) {
        useQuestionStore.setState(({ questions }) => ({ questions: questions.filter((other) => other !== open) }));
        resolve(answer as Answer | null);
      },
    };
    useQuestionStore.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

export async function agreeToDiscard(): Promise<boolean> {
  const answers = ['Discard', 'Keep editing'] as const;
  return (await ask({ title: 'Discard your changes?', answers, dangerous: 'Discard' })) === 'Discard';
}
