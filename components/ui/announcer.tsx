import type { ReactNode } from 'react';
import { useNoticeStore } from '@/stores/notice-store';
import { useUndoStore } from '@/stores/undo-store';
import { Announcement } from './announcement';

/** Speaks for the notices and Undo, which every screen draws anew as it comes to the front. */
export function Announcer(): ReactNode {
  const notices = useNoticeStore((state) => state.notices);
  const offer = useUndoStore((state) => state.offer);
  return (
    <>
      {notices.map((notice) => (
        // Each tap gets its answer, even the same one.
        <Announcement key={notice.id} occasion={notice.isPassing && notice}>
          {notice.text}
        </Announcement>
      ))}
      {offer && <Announcement occasion={offer}>{offer.message}. Undo is available.</Announcement>}
    </>
  );
}
