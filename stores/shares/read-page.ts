import { Platform } from 'react-native';
import { wasEditedSinceCreation } from '@/core/model/change';
import { siteOf } from '@/core/shares/links';
import { newShare, type Share } from '@/core/shares/share';
import { newId } from '@/services/ids';
import { fetchPage, MAX_PAGE_BYTES, type PageProblem } from '@/services/shares/fetch-page';
import { readingContext } from '../clock-store';
import { save } from '../plan/save';
import { removeItem } from '@/core/series/edit-item';
import { keepShare, useInboxStore } from './inbox-store';
import { attempt, setProgress } from './progress-store';
import { readShare } from './read-share';

const WAY_ROUND = 'Open the link, and share its words or a screenshot.';

const SETBACKS: Record<PageProblem | 'no-words', string> = {
  unreachable: Platform.select({
    web: `That page couldn’t be reached. Most sites don’t let another site read them. ${WAY_ROUND}`,
    default: 'That page couldn’t be reached. Check your connection and try again.',
  }),
  refused: `That page is gone, or needs you to log in. ${WAY_ROUND}`,
  'not-a-page': 'That link leads to a file. Open it, and share the file itself.',
  'too-large': `That page is over the limit of ${MAX_PAGE_BYTES / 1e6} MB. ${WAY_ROUND}`,
  'no-words': `That page shows its words only in a browser. ${WAY_ROUND}`,
};

/** "Look at" a link has done its job once the page has given proposals of its own. */
async function retireBareLink({ text, link, proposed }: Share, pageId: string): Promise<void> {
  const page = useInboxStore.getState().shares.find(({ id }) => id === pageId);
  if (text !== link || !page?.proposed?.length) return;
  await save((plan) =>
    plan
      .proposals()
      .filter((item) => item.id === proposed?.[0]?.itemId && !wasEditedSinceCreation(item))
      .flatMap(({ id }) => removeItem(plan, id)),
  );
}

/** The page behind a share's link becomes a share of its own, and each of its proposals keeps the link. */
export function readLinkedPage(share: Share, link: string): Promise<void> {
  return attempt(share.id, async (signal) => {
    setProgress(share.id, { isReading: true });
    const [fetched, { decodePage, webPageOf }] = await Promise.all([
      fetchPage(link, signal),
      import('@/core/shares/web-page'),
    ]);
    if ('problem' in fetched) return { setback: SETBACKS[fetched.problem] };
    const words = webPageOf(decodePage(fetched.bytes, fetched.charset), readingContext());
    if (!words.text) return { setback: SETBACKS['no-words'] };

    const earlier = useInboxStore.getState().shares.find((other) => other.kind === 'page' && other.link === link);
    const page = newShare({
      id: earlier?.id ?? newId(),
      receivedAt: Date.now(),
      kind: 'page',
      name: siteOf(link),
      link,
      ...words,
    });
    await keepShare(page);
    await readShare(page);
    return retireBareLink(share, page.id);
  });
}
