import { type ReactNode, useMemo } from 'react';
import { mainActionOf } from '@/core/capture/review/tally';
import { draftOfShare, type Share } from '@/core/shares/share';
import { usePreview } from '@/hooks/use-preview';
import { acceptShareRows, bookSharedSlot, closeShareRows, editShareRows } from '@/stores/shares/share-rows';
import { type RowsOwner, RowsOwnerContext } from '../review/contexts';
import { QuestionCard } from '../review/question-card';
import { RowList } from '../review/row-list';
import { Button } from '../ui/button';

/** What a share holds besides proposals: changes to the plan, questions and maybes, in the capture box's own rows. */
export function ShareRows({ share, keys }: { share: Share; keys: string[] }): ReactNode {
  // Each new draft is read, and each reading draws this again.
  const draft = useMemo(() => draftOfShare(share), [share]);
  const preview = usePreview(draft, { onlyKeys: keys });
  const { id } = share;
  const owner: RowsOwner = { scope: id, editRows: (changes) => editShareRows(id, changes) };
  if (!preview) return null;
  const action = mainActionOf(preview);
  return (
    <RowsOwnerContext value={owner}>
      {preview.questions.map((row) => (
        <QuestionCard
          key={row.key}
          row={row}
          diary={preview.diary}
          onBook={(start) => bookSharedSlot(share, preview, row, start)}
        />
      ))}
      <RowList preview={preview} />
      {preview.rows.some(({ isIncluded }) => isIncluded) && (
        <Button kind="secondary" label={action} onPress={() => acceptShareRows(share, preview)} />
      )}
      {action === 'Done' && keys.length > 0 && (
        <Button kind="secondary" label={action} onPress={() => closeShareRows(share)} />
      )}
    </RowsOwnerContext>
  );
}
