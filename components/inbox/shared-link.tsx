import type { ReactNode } from 'react';
import type { Share } from '@/core/shares/share';
import { useProgressStore } from '@/stores/shares/progress-store';
import { readLinkedPage } from '@/stores/shares/read-page';
import { ItemLink } from '../item/item-link';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { ReadingLine } from './reading-line';

/** A share's link. Nothing opens it but a tap here. */
export function SharedLink({ share, link }: { share: Share; link: string }): ReactNode {
  const { isReading, setback } = useProgressStore((all) => all[share.id]) ?? {};
  return (
    <Column gap="sm">
      <ItemLink link={link} />
      {setback ? <Banner tone="warning" text={setback} /> : null}
      {isReading && <ReadingLine shareId={share.id} noun="page" />}
      {!isReading && share.kind === 'text' && (
        <Button kind="secondary" icon="globe" label="Read the page" onPress={() => readLinkedPage(share, link)} />
      )}
    </Column>
  );
}
