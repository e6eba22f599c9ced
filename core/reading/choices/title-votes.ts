// Each phrase is weighed as a title on its own. Then those that say the same thing vote for each other.
import { groupBy } from '../../model/collections';
import { chanceOf } from '../learned/clues';
import { type Candidate, giversTo } from './candidate';

const TITLES_KEPT = 10;
const SHARE_PER_EXTRA_WORD = 0.7;
const SHARE_PER_LACKING_WORD = 0.3;
const MAX_TELLINGS = 4;

type Titles = Candidate['titles'];

const likeliest = (titles: Titles): Titles =>
  titles.sort((left, right) => right.chance - left.chance).slice(0, TITLES_KEPT);

/** A name gains from each other place where it stands, and a little from a shorter or longer form of it. */
function byAgreement(titles: Titles): Titles {
  const stems = titles.map(({ value: { sentence, from, to } }) =>
    sentence.tokens.slice(from, to).flatMap(({ word }) => (word.isOpen && word.text !== 'next' ? word.stem : [])),
  );
  const supportFor = (own: number[] = []): number =>
    stems.reduce((sum, other, at) => {
      const shared = other.filter((stem) => own.includes(stem)).length;
      const share =
        SHARE_PER_EXTRA_WORD ** Math.max(0, own.length - shared) * SHARE_PER_LACKING_WORD ** (other.length - shared);
      return shared > 0 || other === own ? sum + (titles[at]?.chance ?? 0) * share : sum;
    }, 0);
  return likeliest(titles.map(({ value, clues }, at) => ({ value, clues, chance: supportFor(stems[at]) })));
}

const tellOfOneThing = (one: Candidate, other: Candidate): boolean =>
  giversTo(one).includes(other.anchor) ||
  giversTo(other).includes(one.anchor) ||
  (one.timing.start !== null && one.anchor.sentence.block.shape !== other.anchor.sentence.block.shape);

/** Where a thing's day and time stand apart, or are said again, the words around each have a say in its title. */
export function withTitlesAgreed(candidates: Candidate[]): Candidate[] {
  const slotOf = ({ timing }: Candidate): string => `${timing.date} ${timing.start}`;
  const bySlot = groupBy(
    candidates.filter(({ anchor }) => anchor.phrase),
    slotOf,
  );
  return candidates.map((one) => {
    const alike = (one.anchor.phrase && bySlot.get(slotOf(one))) || [];
    const others = alike.length > MAX_TELLINGS ? [] : alike.filter((other) => tellOfOneThing(one, other));
    if (others.length === 0) return { ...one, titles: byAgreement(one.titles.slice(0, TITLES_KEPT)) };
    const sayOf = (other: Candidate): number => (other === one ? 1 : chanceOf(other.alone));
    const total = others.reduce((sum, other) => sum + sayOf(other), 1);
    const pooled = [one, ...others].flatMap((other) =>
      other.titles.slice(0, TITLES_KEPT).map((title) => ({ ...title, chance: (title.chance * sayOf(other)) / total })),
    );
    const merged = [...groupBy(pooled, ({ value }) => value).values()].flatMap(([title, ...same]) =>
      title ? { ...title, chance: same.reduce((sum, { chance }) => sum + chance, title.chance) } : [],
    );
    return { ...one, titles: byAgreement(likeliest(merged)) };
  });
}
