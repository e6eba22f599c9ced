import { getStringAsync } from 'expo-clipboard';
import { joinParagraphs } from '@/core/capture/draft/draft';
import { copyText } from '@/services/clipboard';
import { logged } from '@/services/log';
import { dismissNotice, showNotice } from '../notice-store';
import { setDraftText, useDraftStore } from './draft-store';

const NOTICE = { id: 'clipboard', tone: 'info', isPassing: true } as const;

/** Adds the clipboard's text under whatever is in the box. */
export async function pasteIntoDraft(): Promise<void> {
  // A refusal throws in a browser and looks like an empty clipboard on iOS, so one message covers both.
  const pasted = await getStringAsync().catch(logged('reading the clipboard'));
  if (!pasted?.trim()) {
    const text = 'There was no text to paste. Copy a message first, and allow pasting if you are asked.';
    return showNotice({ ...NOTICE, text });
  }
  dismissNotice(NOTICE.id);
  setDraftText(joinParagraphs(useDraftStore.getState().text, pasted));
}

/** Returns whether it was copied. */
export async function copyReply(reply: string): Promise<boolean> {
  const isCopied = await copyText(reply);
  if (!isCopied)
    showNotice({ ...NOTICE, text: 'The reply couldn’t be copied. Select its words and copy them instead.' });
  return isCopied;
}
