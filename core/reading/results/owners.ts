import { capitalised } from '../../model/text';
import type { Judged } from '../choices/candidate';
import { casedPattern, pattern, piece, wordsOf } from '../text/patterns';
import { FIELD_LABEL } from '../words/labels';
import { lookUpWord } from '../words/lexicon';

const NAME = piece`@?([A-Z][\w'-]+(?: [A-Z][\w'.-]*)?)`;
const MARK = piece`^(?:\[?(?:ACTION|Action|AI|TODO)(?: ITEM| [Ii]tem)?\]?\W{1,3})?`;
const OWNERS = [
  casedPattern`${MARK}${NAME}(?:(?: and | & |/|, )[A-Z]\w+)*(?: (?:to|will|agreed to|volunteered to) |: | - )`,
  casedPattern`${MARK}[[(]${NAME}[\])]`,
  casedPattern`(?:[[(]|- |[Oo]wner: |[Aa]ction: |ACTION: )${NAME}(?:[\]),]|\.?$)`,
  casedPattern`(?:^| )@([\w.-]+)`,
];
const LABEL = pattern`^(?:${FIELD_LABEL}|ai|all|everyone|next \w+)$`;

/** Who an action in minutes is for, where its line names someone, and its title without that name. */
export function withOwner({ anchor }: Judged, title: string): { title: string; owner?: string } {
  const names = OWNERS.flatMap((owner) => owner.exec(anchor.sentence.wording.text)?.[1] ?? []);
  const isPerson = (name: string): boolean =>
    name.length <= 60 &&
    !LABEL.test(name) &&
    wordsOf(name)
      .map(lookUpWord)
      .every((word) => word.isOpen && !word.isTaskVerb && !word.isEvent);
  for (const owner of names.filter(isPerson)) {
    const bare = title.startsWith(owner)
      ? title.slice(owner.length).replace(/^(?: to| will|:| -) |.*/, '')
      : title.replace(` (${owner})`, '').replace(` - ${owner}`, '');
    if (bare && !bare.includes(owner)) return { title: capitalised(bare), owner };
  }
  return { title };
}
