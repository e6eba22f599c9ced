import { getStringAsync } from 'expo-clipboard';
import { joinParagraphs, withText } from '@/core/capture/draft';
import { dismissNotice, showNotice } from '../notice-store';
import { changeDraft } from './draft-store';

const NOTICE_ID = 'paste';

/** Adds the clipboard's text under whatever is in the box. */
export async function pasteIntoDraft(): Promise<void> {
  // A refusal throws in a browser and looks like an empty clipboard on iOS, so one message covers both.
  const pasted = await getStringAsync().catch(() => '');
  if (!pasted.trim()) {
    showNotice({
      id: NOTICE_ID,
      tone: 'info',
      isPassing: true,
      text: 'There was no text to paste. Copy a message first, and allow pasting if you are asked.',
    });
    return;
  }
  dismissNotice(NOTICE_ID);
  changeDraft((draft) => withText(draft, joinParagraphs(draft.text, pasted)));
}
