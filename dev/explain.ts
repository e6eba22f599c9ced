import type { ReadingContext } from '@/core/model/reading';
import { atOnce } from '@/core/model/steps';
import { type Anchor, spanOfAnchor, type Survey, textOf } from '@/core/reading/candidates/anchors';
import { candidatesOf } from '@/core/reading/choices/choose';
import { select } from '@/core/reading/choices/select';
import { chanceOf, Clues, type Value } from '@/core/reading/learned/clues';
import { type Model, modelOf, trainedWeights } from '@/core/reading/learned/model';
import { surveyPage } from '@/core/reading/stages';
import { hashOf } from '@/core/reading/text/hash';
import { senseOf, stemOf } from '@/core/reading/words/lexicon';

const CLUES_SHOWN = 6;

class NamedClues extends Clues {
  readonly named: { name: string; values: Value[]; weight: number }[] = [];

  override add(name: string, ...values: [Value?, Value?, Value?]): this {
    const before = this.score;
    super.add(name, ...values);
    this.named.push({ name, values, weight: this.score - before });
    return this;
  }

  override include(shared: Clues): this {
    if (shared instanceof NamedClues) this.named.push(...shared.named);
    return super.include(shared);
  }
}

function wordsByHash({ sentences }: Survey): Map<Value, string> {
  const words = sentences.flatMap(({ tokens }) =>
    tokens.flatMap(({ word: { text, tag } }) => [text, tag, stemOf(text), senseOf(text)]),
  );
  return new Map([...words, 'name'].map((word) => [hashOf(word), word]));
}

const percent = (chance: number): string => `${Math.round(100 * chance)}%`;

/** Each candidate in a text, its chance, and the clues that weighed most. */
export function explain(text: string, context: ReadingContext): string[] {
  const weights = trainedWeights();
  const model: Model = { ...modelOf(weights), clues: (ranker, setting) => new NamedClues(weights[ranker], setting) };
  const survey = atOnce(surveyPage({ text, lines: [] }, context));
  const words = wordsByHash(survey);
  const because = (clues: Clues | undefined): string =>
    (clues instanceof NamedClues ? clues.named : [])
      .sort((left, right) => Math.abs(right.weight) - Math.abs(left.weight))
      .slice(0, CLUES_SHOWN)
      .map(
        ({ name, values, weight }) =>
          `${weight > 0 ? '+' : ''}${weight.toFixed(1)} ${name}(${values
            .map((value) => words.get(value) ?? value)
            .join(' ')
            .trim()})`,
      )
      .join(', ');
  const quoted = (anchor: Anchor): string => {
    const { start, end } = spanOfAnchor(anchor);
    return JSON.stringify(text.slice(start, end));
  };

  return select(atOnce(candidatesOf(survey, model)), survey, model).flatMap(
    ({ anchor, isKept, chance, alone, beside, joins, titles }) => [
      `${isKept ? 'kept' : 'left'} ${percent(chance)} ${quoted(anchor)} (${[survey.genre, anchor.sentence.block.shape, anchor.role].filter(Boolean).join(', ')})`,
      `    alone ${percent(chanceOf(alone))}: ${because(alone)}`,
      `    beside the others: ${because(beside)}`,
      ...Object.entries(joins).flatMap(([part, [best]]) =>
        best?.value ? `    ${part} from ${quoted(best.value)} ${percent(best.chance)}: ${because(best.clues)}` : [],
      ),
      `    titles: ${titles
        .slice(0, 3)
        .map((title) => `"${textOf(title.value.sentence, title.value)}" ${percent(title.chance)}`)
        .join(', ')}: ${because(titles[0]?.clues)}`,
    ],
  );
}
