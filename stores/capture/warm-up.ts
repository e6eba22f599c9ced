import { EMPTY_DRAFT } from '@/core/capture/draft/draft';
import { forEachWithPauses } from '@/services/queue';
import { previewDraft } from './previews';

const LETTER =
  'Hi Sam,\n\nThe school play is on Friday 3 May at 6pm. Please bring a cake, and pay by Tuesday.\n\nThanks';
/** Each wakes a little more of the reader, so that a phone answers taps and keys between them. */
const WARM_UP_TEXTS = [
  '.',
  'Hi Sam,',
  'Buy a cake',
  '6pm',
  'Friday',
  'Pay on 3 May',
  LETTER,
  `${LETTER}\nIt ends at 7:30, in room 4.`,
];

/** The first previews compile the reader's patterns and open the coming months, so they should not be the user's. */
export function warmUpPreviews(): Promise<void> {
  return forEachWithPauses(WARM_UP_TEXTS, (text) => previewDraft({ ...EMPTY_DRAFT, text }), 1);
}
