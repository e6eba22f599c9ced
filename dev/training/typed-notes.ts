// The corpus is mostly long texts. These notes put its titles into the short forms that people type or dictate.
import { format } from 'date-fns/format';
import { capitalised } from '@/core/model/text';
import { mentionFinder } from '@/core/reading/dates/find-mentions';
import { minutesToClock } from '@/core/time/clock';
import { dayToDate, shiftDay } from '@/core/time/day';
import type { Label, LabelledCase } from '../scoring/cases';
import { Random } from './random';
import {
  BARE_FRAMES,
  EVENT_FRAMES,
  EVENTS,
  GOODS,
  PLACES,
  PREP,
  SCENES,
  STATEMENTS,
  TASK_FRAMES,
  TASKS,
} from './typed-parts';

const COUNT = 2400;
const TODAY = '2027-03-09';

interface Said {
  words: string;
  label: Partial<Label>;
}

/** Some text, and the item that it states. Its quotes are counted from its own start. */
interface Piece {
  text: string;
  label?: Label;
}

function anyDay(random: Random, lead: string): Said {
  const isNear = random.next() < 0.65;
  const ahead = isNear ? random.below(7) : 1 + random.below(random.pick([20, 90, 330]));
  const date = shiftDay(TODAY, ahead);
  const spelled = format(
    dayToDate(date),
    random.pick(isNear ? ['EEEE', 'EEEE', 'EEE'] : ['d MMM', 'MMMM do', 'EEE d MMMM', 'd/M', 'MMM d', 'd MMMM yyyy']),
  );
  const words = ahead === 0 ? 'today' : ahead === 1 && isNear ? 'tomorrow' : random.pick(['', '', lead]) + spelled;
  return random.next() < 0.04
    ? { words: 'next week', label: { date: shiftDay(TODAY, 6) } }
    : { words, label: { date } };
}

function anyTime(random: Random): Said {
  const [hour, minute] = [9 + random.below(9), random.pick([0, 0, 30, 15])];
  const dial = (of: number): string => `${of % 12 || 12}${minute ? `:${minute}` : ''}`;
  const half = hour < 12 ? 'am' : 'pm';
  const start = minutesToClock(hour * 60 + minute);
  const [words, durationMin] = random.pick<[string, number?]>([
    [`at ${dial(hour)}`],
    [`at ${dial(hour)} ${half}`],
    [`${dial(hour)}${half}`],
    [`${dial(hour)}${half}`],
    [start],
    random.pick<[string, number]>([
      [`${dial(hour)}${half}-${dial(hour + 3)}pm`, 180],
      [`at ${dial(hour)} for 45 min`, 45],
    ]),
  ]);
  return { words, label: { start, durationMin } };
}

function labelOf(title: string, task: boolean, day?: Said, time?: Said): Label {
  const quotes: Label['quotes'] = { title: [title, 0], day: day && [day.words, 0], time: time && [time.words, 0] };
  return { title, keys: [title], date: TODAY, task, quotes, ...day?.label, ...time?.label };
}

/** A day named in a sentence governs the later timed things in it. */
function withDaysCarriedOn(pieces: Piece[]): Piece[] {
  let dated: Label | undefined;
  return pieces.map(({ text, label }) => {
    if (label?.quotes?.day) dated = label;
    else if (label?.start && dated)
      return { text, label: { ...label, date: dated.date, quotes: { ...label.quotes, day: dated.quotes?.day } } };
    return { text, label };
  });
}

class Writer {
  constructor(
    private readonly random: Random,
    private readonly titles: Label[],
  ) {}

  private chance(share: number): boolean {
    return this.random.next() < share;
  }

  private titleOf(task: boolean): string {
    const goods = this.random.shuffled(GOODS).slice(-3 - this.random.below(2));
    if (task && this.chance(0.06))
      return `${this.random.pick(['buy', 'get', 'pick up', 'order'])} ${goods.slice(1).join(', ')} and ${goods[0]}`;
    if (this.chance(0.55)) return this.random.pick(task ? TASKS : EVENTS);
    const { title } = this.random.pick(this.titles.filter((label) => label.task === task));
    return task || this.chance(0.5) ? title.toLowerCase() : title;
  }

  /** One thing. With `heading`, its day was given before it. */
  thing(framedShare: number, heading?: Said, mustBeTimed = false, bare = BARE_FRAMES): Piece {
    const { random } = this;
    const task = this.chance(0.5);
    const statement = !task && this.chance(framedShare / 5) ? /(.*)\[(.*)\](.*)/.exec(random.pick(STATEMENTS)) : null;
    const title = statement?.[2] ?? this.titleOf(task);
    const day =
      !heading && this.chance(task ? 0.6 : 0.85)
        ? anyDay(random, task ? random.pick(['by ', 'on ']) : 'on ')
        : undefined;
    const time = mustBeTimed || this.chance(task ? 0.3 : 0.75) ? anyTime(random) : undefined;
    const place = !task && !statement && this.chance(0.12) ? random.pick(PLACES) : null;
    const prep = !task && (day ?? time) && this.chance(0.12) ? random.shuffled(PREP).slice(random.pick([-1, -2])) : [];
    const when = [day?.words, time?.words].filter(Boolean);
    const parts: Record<string, string | undefined> = {
      T: title,
      D: day?.words,
      H: time?.words,
      W: (this.chance(0.8) ? when : when.reverse()).join(' '),
    };
    const frame = statement
      ? `${statement[1]}T${statement[3]}`
      : random.pick(this.chance(framedShare) ? (task ? TASK_FRAMES : EVENT_FRAMES) : bare);
    const text = (when.length > 0 ? frame : frame.replace(/(?:for |is |[-,:] )?W(?:[,:]| -| as)?/, ''))
      .replace(/\b[TDHW]\b/g, (name) => parts[name] ?? '')
      .replace(/ +(?=[ ,?]|$)|^ +/g, '');
    const prepWords =
      prep.length > 0
        ? random.pick([
            ', bring ',
            ' - bring ',
            ' and bring ',
            '. Bring ',
            '\nBring ',
            ' and I need to bring ',
            ', pack ',
            " don't forget ",
            ', take ',
            ', need ',
          ]) + prep.join(' and ')
        : '';
    const company =
      !task && frame === 'T W' && when.length > 0 && !title.includes(' w') && this.chance(0.12)
        ? random.pick([' with Dr Shah', ' w Kim', ' with the team', ' w/ Bo'])
        : '';
    return {
      text: (text + company).replace(/\??$/, place ? ` at ${place}$&` : '$&') + prepWords,
      label: {
        ...labelOf(title, task, heading ?? day, time),
        title: title + company,
        prep,
        place: place?.replace('the ', '') ?? null,
      },
    };
  }

  private several(make: (index: number) => Piece[]): Piece[] {
    return Array.from({ length: 2 + this.random.below(3) }, (_, index) => make(index)).flat();
  }

  line(): Piece[] {
    const joint = this.random.pick(['; ', '; ', ', ', ', ', ' and ', '. ', ', also ', ' + ']);
    const bare = [this.random.pick(BARE_FRAMES)];
    const pieces = this.several((index) => [
      { text: index ? joint : '' },
      this.thing(index ? 0.02 : 0.15, undefined, false, bare),
    ]);
    return joint === '. ' ? pieces : withDaysCarriedOn(pieces);
  }

  /** A day, then several timed things on it. */
  day(): Piece[] {
    const heading = anyDay(this.random, 'on ');
    const joint = this.random.pick([', ', ', then ', ' then ', ' and ', ' and then ', '; ']);
    const bare = [this.random.pick(BARE_FRAMES)];
    const opening = heading.words + this.random.pick([' ', ': ', ' - ', ' I have ']);
    return this.several((index) => [
      { text: index ? joint : opening },
      this.thing(0, heading, !opening.includes(':'), bare),
    ]);
  }

  scene(): Piece[] {
    const { random } = this;
    const [day, time, place, prep] = [
      anyDay(random, ''),
      anyTime(random),
      random.pick(PLACES),
      random.shuffled(PREP).slice(-2),
    ];
    const title = this.titleOf(false);
    const frame = random.pick(SCENES).replace(/\{(.*?)\}/g, (_, choices: string) => random.pick(choices.split('|')));
    const parts: Record<string, string> = {
      T: title,
      D: day.words,
      H: time.words,
      W: `${day.words} ${time.words}`,
      X: anyDay(random, '').words,
      Y: anyTime(random).words,
      P: capitalised(place),
      B: prep.join('\n- '),
    };
    const text = frame
      .replace(/^!/, '')
      .replace(/\b[TDHWXYPB]\b/g, (name) => parts[name] ?? '')
      .replaceAll('⏎', '\n');
    const details = {
      place: frame.includes('⏎P') ? place.replace('the ', '') : null,
      prep: frame.endsWith('B') ? prep : [],
    };
    return [{ text, label: frame.startsWith('!') ? undefined : { ...labelOf(title, false, day, time), ...details } }];
  }

  list(): Piece[] {
    const { random } = this;
    const bullet = random.pick(['', '', '- ', '• ', '☐ ']);
    const entries = (heading?: Said): Piece[] =>
      this.several(() => [{ text: bullet }, this.thing(0.03, heading), { text: '\n' }]);
    const title = {
      text: this.chance(0.3)
        ? `${random.pick(['To do', 'House jobs', 'todo:', 'Errands', 'Things to sort:', 'My list', 'Action items', 'reminders'])}\n`
        : '',
    };
    if (this.chance(0.6)) return [title, ...entries()];
    const headings = [anyDay(random, ''), anyDay(random, '')].slice(random.below(2));
    return [
      title,
      ...headings.flatMap((heading) => [{ text: `${heading.words}${random.pick(['', ':'])}\n` }, ...entries(heading)]),
    ];
  }
}

function caseOf(pieces: Piece[], index: number): LabelledCase {
  let text = '';
  const items = pieces.flatMap(({ text: words, label }) => {
    text += words;
    const latest = (quote?: [string, number] | null): [string, number] | undefined =>
      quote ? [quote[0], text.split(quote[0]).length - 2] : undefined;
    return label
      ? {
          ...label,
          quotes: {
            title: latest(label.quotes?.title),
            day: latest(label.quotes?.day),
            time: latest(label.quotes?.time),
          },
        }
      : [];
  });
  return {
    id: `made-${index}`,
    kind: 'made',
    now: `${TODAY}T07:30`,
    tz: 'Europe/London',
    locale: 'en-GB',
    text,
    items,
  };
}

export function typedNotes(corpus: LabelledCase[]): LabelledCase[] {
  const random = new Random(1);
  const isPlain = ({ title }: Label): boolean =>
    /^[\w' &£$-]{3,45}$/.test(title) && mentionFinder('en-GB')(title).length === 0;
  const titles = new Map(corpus.flatMap(({ items }) => items.map((label) => [label.title, label] as const)));
  const writer = new Writer(random, [...titles.values()].filter(isPlain));
  const forms = [
    () => [writer.thing(0.75)],
    () => [writer.thing(0.75)],
    () => [writer.thing(0.75)],
    () => writer.line(),
    () => writer.scene(),
    () => (random.next() < 0.4 ? writer.day() : writer.list()),
  ];
  return Array.from({ length: COUNT }, (_, index) => {
    const hasCapitals = random.next() < 0.5;
    const pieces = random.pick(forms)();
    return caseOf(
      pieces.map((piece, nth) =>
        hasCapitals && !/[^\n.•☐-] $/.test(pieces[nth - 1]?.text ?? '') ? withCapital(piece) : piece,
      ),
      index,
    );
  });
}

function withCapital({ text, label }: Piece): Piece {
  if (
    !label?.quotes?.title ||
    [label.quotes.day, label.quotes.time].some((quote) => quote && text.startsWith(quote[0]))
  )
    return { text, label };
  const [title] = label.quotes.title;
  return {
    text: capitalised(text),
    label: { ...label, quotes: { ...label.quotes, title: [text.startsWith(title) ? capitalised(title) : title, 0] } },
  };
}
