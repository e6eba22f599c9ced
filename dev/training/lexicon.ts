// Writes the reader's word classes: parts of speech and WordNet's broad meanings, from wink-lexicon.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { corpusCases, isHeldOut } from '../scoring/cases';

const load = <Table>(name: string): Table => createRequire(__filename)(`wink-lexicon/src/${name}.js`) as Table;
const mapOf = <Value>(name: string): Map<string, Value> => new Map(Object.entries(load<Record<string, Value>>(name)));

const partsOfSpeech = mapOf<string[]>('lexicon');
const wordNumbers = mapOf<number>('wn-words');
const [senseNumbers, senseNames] = [load<number[][]>('wn-word-senses'), load<string[]>('wn-senses')];

const SMALL_WORDS = {
  preposition: `at in on with w/ for to from by about re regarding of near via into until till between before after during
    over under through thru up down out off as than per vs around across within without upon towards onto behind`,
  determiner: 'a an the my your ur our his her their its this that these those some any another each every no all both',
  pronoun: `i we you u he she they it me us him them there here who what which when where how why everyone everybody anyone
    someone something anything nothing i'm im i'll i've i'd we're we'll we've we'd you're you'll you've you'd it's it'll
    that's thats there's let's lets he's she's they're they'll they've he'll she'll who's what's here's`,
  conjunction: 'and or but so then if because since while unless though although however whether nor plus',
  auxiliary: `is are am was were be been being has have had does did will would shall should can could may might must not
    isn't aren't wasn't weren't hasn't haven't don't dont doesn't didn't won't wouldn't shouldn't can't cant cannot couldn't`,
  courtesy:
    'please pls plz kindly hi hey hello dear thanks thx sorry ok okay yes yeah yep yup oh um uh lol haha fyi btw cheers',
};
const TAGS: [RegExp, string][] = [
  [/^NNS?$/, 'noun'],
  [/^VBP?$/, 'verb'],
  [/^VBZ$/, 'verbs'],
  [/^VB[DN]$/, 'past'],
  [/^VBG$/, 'ing'],
  [/^JJ/, 'adjective'],
  [/^RB/, 'adverb'],
  [/^CD$/, 'number'],
];
const MEANINGS = ['event', 'time', 'act', 'group', 'location', 'communication', 'food', 'artifact', 'person'];

const sensesOf = (word: string): string[] =>
  senseNumbers[wordNumbers.get(word) ?? -1]?.flatMap((number) => senseNames[number] ?? []) ?? [];

function entryOf(word: string): string | undefined {
  const singulars = [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
  const senses = singulars.map(sensesOf).find(({ length }) => length > 0) ?? [];
  const listed = partsOfSpeech.get(word) ?? [];
  const count = (kind: string): number => senses.filter((sense) => sense.startsWith(kind)).length;
  const isVerb = sensesOf(word).some((sense) => sense.startsWith('verb'));
  const guess =
    count('verb') > count('noun')
      ? isVerb
        ? 'verb'
        : 'verbs'
      : count('noun') > 0
        ? 'noun'
        : count('adv') > 0
          ? 'adverb'
          : count('adj') > 0 && !/(?:ed|ing)$/.test(word)
            ? 'adjective'
            : undefined;
  const tag = TAGS.find(([code]) => code.test(listed[0] ?? ''))?.[1] ?? guess;
  if (tag !== 'noun' && tag !== 'ing' && tag !== 'adjective') return tag;
  const meaning = tag !== 'adjective' && MEANINGS.find((name) => senses.includes(`noun.${name}`));
  return [tag, isVerb && 'verb', meaning].filter(Boolean).join(' ');
}

/** Common words, those in two texts of the corpus or more, and every name of an event. */
function vocabulary(): string[] {
  const counts = new Map<string, number>();
  for (const { text } of corpusCases().filter((one) => !isHeldOut(one)))
    for (const word of new Set(text.toLowerCase().match(/[a-z]+/g))) counts.set(word, (counts.get(word) ?? 0) + 1);
  const inCorpus = [...counts].flatMap(([word, count]) => (count > 1 ? word : []));
  const events = [...wordNumbers.keys()].filter((word) => sensesOf(word).includes('noun.event'));
  return [...new Set([...partsOfSpeech.keys(), ...inCorpus, ...events])]
    .filter((word) => /^[a-z]{2,14}$/.test(word))
    .sort();
}

const lists = new Map(Object.entries(SMALL_WORDS).map(([tag, words]) => [tag, words.split(/\s+/)]));
const small = new Set([...lists.values()].flat());
for (const word of vocabulary()) {
  const entry = !small.has(word) && entryOf(word);
  if (entry) lists.set(entry, [...(lists.get(entry) ?? []), word]);
}
const lexicon = Object.fromEntries([...lists].map(([entry, words]) => [entry, words.join(' ')]));
writeFileSync(join(__dirname, '../../core/reading/learned/lexicon.json'), `${JSON.stringify(lexicon, null, 1)}\n`);
