/** One case of a decision: it answers, or gives `undefined` where it does not apply. */
export type Case<Subject, Answer> = (subject: Subject) => Answer | undefined;

/** The answer of the first case that applies. */
export function firstAnswer<Subject, Answer>(cases: Case<Subject, Answer>[], subject: Subject): Answer | undefined {
  for (const decide of cases) {
    const answer = decide(subject);
    if (answer !== undefined) return answer;
  }
  return undefined;
}
