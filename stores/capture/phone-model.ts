import type { Draft } from '@/core/capture/draft/draft';
import { isCalendarText } from '@/core/ics/calendar-text';
import { MODEL_TEXT_CHARS, readWithModel } from '@/core/language-model/read-with-model';
import { logged } from '@/services/log';
import { builtInModel } from '@/services/phone-model';
import { createQueue } from '@/services/queue';
import { readingContext } from '../clock-store';
import { useQuestionStore } from '../question-store';
import { changeDraft, supplyReading, useDraftStore } from './draft-store';

const TYPING_PAUSE_MS = 700;
/** By now the user has checked the preview, and it must not change under their thumb. */
const TOO_LATE_MS = 8000;

/** A run can't be cancelled, and a second beside it would slow both. */
const inTurn = createQueue();

/** Not once the cloud has read it, or the user has begun to correct or add its preview. */
function isOpenToModel({ text, edits, picks, pages, supplied }: Draft): boolean {
  const isRead = isCalendarText(text) || pages.length > 0 || (supplied !== null && text.includes(supplied.text));
  const isAsking = useQuestionStore.getState().questions.length > 0;
  return (
    text.trim() !== '' && text.length <= MODEL_TEXT_CHARS && edits.length + picks.length === 0 && !isRead && !isAsking
  );
}

async function organise(isWanted: () => boolean): Promise<void> {
  const model = isWanted() && (await builtInModel());
  if (!model || !isWanted()) return;
  const { text } = useDraftStore.getState();
  const reading = await readWithModel(model, text, readingContext());
  if (reading?.items.length && isWanted()) supplyReading({ text, reading, parser: 'on_device_model' });
}

/** Has the built-in model organise the box at each pause in typing. Returns a function that stops it. */
export function organiseAtPauses(): () => void {
  let latest: ReturnType<typeof setTimeout> | undefined;

  function awaitPause(): void {
    clearTimeout(latest);
    const deadline = Date.now() + TOO_LATE_MS;
    const isWanted = (): boolean =>
      latest === pause && Date.now() <= deadline && isOpenToModel(useDraftStore.getState());
    // Whatever goes wrong, the rule reader's preview stands.
    const pause = setTimeout(
      () => inTurn(() => organise(isWanted)).catch(logged('running the built-in model')),
      TYPING_PAUSE_MS,
    );
    latest = pause;
  }

  const unsubscribe = useDraftStore.subscribe(({ text, edits, supplied }, previous) => {
    if (text === previous.text) return;
    // A new line may correct an earlier one, so the whole is read afresh.
    if (supplied?.parser === 'on_device_model' && supplied.text !== text && edits.length === 0) {
      changeDraft((draft) => ({ ...draft, supplied: null }));
    }
    awaitPause();
  });
  awaitPause();
  return () => {
    unsubscribe();
    clearTimeout(latest);
    latest = undefined;
  };
}
