import { parseArgs } from 'node:util';
import { casesIn, corpusCases, isHeldOut, type Label } from './scoring/cases';
import { summaryOf, type Verdict } from './scoring/judge';
import { readAndJudge } from './scoring/read-case';

function describe({ date, allDay, start, durationMin, title, prep }: Omit<Label, 'keys'>): string {
  return `${date} ${allDay ? 'all day' : (start ?? '--:--')} ${durationMin ?? ''} "${title}" ${prep ?? ''}`;
}

function showMiss({ of, read }: Verdict): void {
  console.log(`\n${of.id} (now ${of.now} ${of.tz} ${of.locale})\n${of.text}`);
  for (const want of of.items) console.log(`  ${want.optional ? 'may ' : 'want'} ${describe(want)}`);
  for (const got of read) console.log(`  got  ${describe(got)}`);
}

const { values, positionals: files } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });
const verdicts = (files.length > 0 ? files.flatMap(casesIn) : corpusCases().filter(isHeldOut)).map(readAndJudge);

if (values.misses) verdicts.filter((verdict) => !verdict.needsNoEdit).forEach(showMiss);
for (const kind of new Set(verdicts.map(({ of }) => of.kind))) {
  const ofKind = verdicts.filter(({ of }) => of.kind === kind);
  console.log(`${kind.padEnd(18)} ${ofKind.filter((verdict) => verdict.needsNoEdit).length}/${ofKind.length}`);
}
console.log(summaryOf(verdicts));
