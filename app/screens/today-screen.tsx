import type { ReactNode } from 'react';
import { ComingUp } from '@/components/today/coming-up';
import { SoughtLineContext } from '@/components/today/item-section';
import { TodayPage } from '@/components/today/today-page';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useFreshItems } from '@/hooks/use-fresh-items';
import { useScrollToLine } from '@/hooks/use-scroll-to-line';

export default function TodayScreen(): ReactNode {
  const fresh = useFreshItems();
  const itemId = fresh[0]?.id;
  const { scrollRef, contentRef, lineRef } = useScrollToLine(itemId);
  return (
    <Screen scrollRef={scrollRef}>
      <SoughtLineContext value={{ itemId, attach: lineRef }}>
        <Column ref={contentRef} gap="pageGap">
          <TodayPage fresh={fresh} />
          <ComingUp fresh={fresh} />
        </Column>
      </SoughtLineContext>
    </Screen>
  );
}
