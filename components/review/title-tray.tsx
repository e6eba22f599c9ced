import { type ReactNode, useState } from 'react';
import type { PreviewRow } from '@/core/capture/preview';
import { LIMITS } from '@/core/model/limits';
import type { TextSpan } from '@/core/model/reading';
import { shorten } from '@/core/model/text';
import { Button } from '../ui/button';
import { useRowEditor } from './contexts';
import { Options, TrayLinks } from './tray-parts';
import { WordPicker } from './word-picker';

/** A title or prep without the keyboard: one of the reader's other titles, or words of the message. */
export function TitleTray({ row }: { row: PreviewRow }): ReactNode {
  const edit = useRowEditor(row);
  const [picked, setPicked] = useState<TextSpan[]>([]);
  /** While words are picked for a prep task: the tasks that there were before it. */
  const [earlierPrep, setEarlierPrep] = useState<string[] | null>(null);
  const { item, match } = row;
  const titles = [...new Set([match.item.title, ...match.item.otherTitles])];
  const preps = [...new Set([...match.item.prep, ...item.prep])];
  const hasWords = item.uid === null;

  const pickAfresh = (prep: string[] | null): void => {
    setPicked([]);
    setEarlierPrep(prep);
  };
  const retitle = (title: string): void => {
    pickAfresh(null);
    edit({ patch: { title }, included: true });
  };
  const pick = (spans: TextSpan[], words: string): void => {
    const chosen = spans.length > 0 ? [words] : [];
    const prep = earlierPrep && [...earlierPrep, ...chosen.map((task) => shorten(task, LIMITS.prepChars))];
    setPicked(spans);
    edit({ patch: prep ? { prep } : { title: chosen[0] ?? match.item.title }, included: true });
  };
  const togglePrep = (task: string): void => {
    const prep = preps.filter((other) => item.prep.includes(other) !== (other === task));
    if (earlierPrep) pickAfresh(prep);
    edit({ patch: { prep } });
  };

  return (
    <>
      {titles.length > 1 && (
        <Options
          label="Call it"
          options={titles.map((title) => ({
            label: title,
            isChosen: title === item.title,
            choose: () => retitle(title),
          }))}
        />
      )}
      {hasWords && (
        <WordPicker
          item={match.item}
          label={earlierPrep ? 'Pick a prep task' : 'Pick a title'}
          picked={picked}
          onPick={pick}
        />
      )}
      {preps.length > 0 && (
        <Options
          role="checkbox"
          label="Prep to keep"
          options={preps.map((task) => ({
            label: task,
            isChosen: item.prep.includes(task),
            choose: () => togglePrep(task),
          }))}
        />
      )}
      <TrayLinks row={row}>
        {hasWords && (
          <Button
            kind="quiet"
            label="Add prep"
            aria-label="Add prep from the message"
            onPress={() => pickAfresh(item.prep)}
          />
        )}
      </TrayLinks>
    </>
  );
}
