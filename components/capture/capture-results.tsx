import { type ReactNode, useLayoutEffect } from 'react';
import type { PreviewRow } from '@/core/capture/preview';
import { isCalendarText } from '@/core/ics/calendar-text';
import { type ShownPreview, useBoxPreview } from '@/hooks/use-preview';
import { bookSlot } from '@/stores/capture/add-capture';
import { CloudChoice } from '../cloud/cloud-choice';
import { QuestionCard, ReplyCard } from '../review/question-card';
import { Review } from '../review/review';
import { SEQUELS } from './add-bar';

/** Reads the box and shows what is in it. The rest of the screen follows through `onPreview`. */
export function CaptureResults({ onPreview }: { onPreview: (preview: ShownPreview | null) => void }): ReactNode {
  const preview = useBoxPreview();
  useLayoutEffect(() => onPreview(preview), [preview, onPreview]);
  if (!preview) return null;
  const isRow = ({ match }: PreviewRow): boolean => match.standing === 'none';
  const isAdding = preview.rows.some(({ effect }) => effect.kind === 'add');
  return (
    <>
      {preview.questions
        .filter((row) => !isRow(row))
        .map((row) => (
          <QuestionCard
            key={row.key}
            row={row}
            diary={preview.diary}
            onBook={(start) => bookSlot(preview, row, start, SEQUELS)}
          />
        ))}
      <Review preview={preview} />
      {isAdding && preview.questions.filter(isRow).map((row) => <ReplyCard key={row.key} row={row} />)}
      {!preview.refusal && !isCalendarText(preview.draft.text) && <CloudChoice />}
    </>
  );
}
