// The reader doesn't know the plan, so beside a change it may give a new item the changed thing's name, or the reverse.
import type { ReadItem } from '../../../model/reading';
import { says } from '../../../model/remark';
import { titleFrom } from '../../title-from';
import { isGeneral, nameWordsOf } from '../names';
import { gives } from './fit';
import { clausesBehind } from './guess';
import type { Hearing } from './hearing';
import type { Clause } from './message';
import type { Verdict } from './verdicts';

/** What is to be brought goes with the nearest change that leaves something to bring it to, unless a new item has it. */
export function prepOf(verdict: Verdict, verdicts: Verdict[], news: ReadItem[], { message, items }: Hearing): string[] {
  const distance = (clause: Clause, { suspect }: Verdict): number => Math.abs(suspect.clause.index - clause.index);
  const isNearest = (clause: Clause): boolean =>
    verdicts.every((other) => other.kind === 'cancelled' || distance(clause, other) >= distance(clause, verdict));
  const isIn = (some: ReadItem[], task: string): boolean => some.some(({ prep }) => prep.includes(task));
  const tasksIn = (clause: Clause): string[] => {
    if (verdict.kind === 'amended' && clause === verdict.suspect.clause) return clause.prep;
    if (says(clause, 'not', 'none', 'supposed')) return [];
    return clause.prep.filter((task) => !isIn(news, task) && (isIn(items, task) || says(clause, 'bring')));
  };
  return [...new Set(message.around(verdict.suspect.clause).filter(isNearest).flatMap(tasksIn))];
}

/** A new item with the name in its own clause, and with what is to be brought straight after it. */
export function apartFrom(verdicts: Verdict[], item: ReadItem, { message, items, clausesOf }: Hearing): ReadItem {
  const used = verdicts.flatMap(clausesBehind);
  const own = clausesOf(item).find(({ mentions }) => mentions.some((one) => one.date && gives(one, item)));
  if (!own || used.length === 0 || used.includes(own)) return item;

  const name = nameWordsOf(item.title).filter((word) => !isGeneral(word));
  const isNamedBy = (clause: Clause): boolean =>
    message.sentenceOf(clause).some((one) => name.some((word) => message.has(one, word)));
  const isBorrowed = own.subject !== '' && !isNamedBy(own) && used.some(isNamedBy);

  const later = message.around(own).filter(({ index, sentence }) => index > own.index && sentence <= own.sentence + 1);
  const end = later.findIndex((one) => used.includes(one) || one.mentions.some(({ date }) => date));
  const ofChanged = items.filter((other) => other !== item && clausesOf(other).some((one) => used.includes(one)));
  const prep = later
    .slice(0, end < 0 ? undefined : end)
    .flatMap((one) => one.prep.filter((task) => item.start && ofChanged.some((other) => other.prep.includes(task))));
  return {
    ...item,
    title: isBorrowed ? titleFrom(own.subject) : item.title,
    prep: [...new Set([...item.prep, ...prep])],
  };
}
