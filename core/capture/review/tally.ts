import { capitalised, countOf } from '../../model/text';
import type { Preview, PreviewRow } from '../preview';

const TENSES = {
  coming: { add: '# new', update: '# to change', remove: '# to remove' },
  done: { add: 'added #', update: 'changed #', remove: 'removed #' },
};

export function deedOf({ effect, match }: PreviewRow): string {
  return effect.kind !== 'ask' ? effect.kind : match.change?.kind === 'cancelled' ? 'remove' : 'update';
}

/** "2 new, 1 to remove", or "Added 2 items, removed 1". */
export function describeTally(deeds: readonly string[], tense: keyof typeof TENSES): string {
  const counted = Object.entries(TENSES[tense])
    .map(([deed, words]) => ({ words, count: deeds.filter((other) => other === deed).length }))
    .filter(({ count }) => count > 0);
  if (tense === 'coming' && deeds.every((deed) => deed === 'add')) return countOf(deeds.length, 'item');
  const sentence = counted
    .map(({ words, count }, index) =>
      words.replace('#', tense === 'done' && index === 0 ? countOf(count, 'item') : `${count}`),
    )
    .join(', ');
  return capitalised(sentence);
}

/** "Done" is for a text that holds nothing but what the plan has already. */
export function mainActionOf(preview: Preview | null): 'Add to plan' | 'Update plan' | 'Done' {
  const all = preview ? [...preview.rows, ...preview.questions.filter(({ effect }) => effect.kind === 'known')] : [];
  const included = all.filter(({ isIncluded }) => isIncluded);
  if (included.length > 0) return included.every(({ effect }) => effect.kind === 'add') ? 'Add to plan' : 'Update plan';
  return all.some(({ effect }) => effect.kind === 'known' || effect.kind === 'absent') ? 'Done' : 'Add to plan';
}
