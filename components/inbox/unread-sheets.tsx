import type { ReactNode } from 'react';
import { LIMITS } from '@/core/model/limits';
import { listInWords } from '@/core/model/text';
import type { Share } from '@/core/shares/share';
import { useProgressStore } from '@/stores/shares/progress-store';
import { signInAndRead } from '@/stores/shares/read-share';
import { Banner } from '../ui/banner';
import { ReadingLine } from './reading-line';

/** The pages of a PDF whose pictures gave nothing, with the offer to read those that were skipped. */
export function UnreadSheets({ share }: { share: Share }): ReactNode {
  const { isReading, setback } = useProgressStore((all) => all[share.id]) ?? {};
  const [first, ...others] = share.unread;
  if (!first) return null;
  if (isReading) return <ReadingLine shareId={share.id} noun="PDF" />;

  const numbers = listInWords(share.unread.map(({ sheet }) => String(sheet + 1)));
  const [pages, them] =
    others.length > 0 ? [`Pages ${numbers} have pictures`, 'them'] : [`Page ${numbers} has a picture`, 'it'];
  if (first.why === 'illegible')
    return <Banner tone="warning" text={`${pages}, and no writing could be made out in ${them}.`} />;
  const canRead = share.unread.length <= LIMITS.pdfScannedPages;
  const advice = canRead ? (setback ?? '') : 'Share a screenshot of any that you need.';
  const action = canRead ? { label: `Read ${them} too, for 1 run`, run: () => void signInAndRead(share) } : undefined;
  return <Banner tone="warning" text={`${pages}, and only typed words were read. ${advice}`.trim()} action={action} />;
}
