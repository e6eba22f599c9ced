import { type ReactNode, use } from 'react';
import type { PreviewRow } from '@/core/capture/preview';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { RowsOwnerContext } from './contexts';

/** "All" takes the maybes too, but never doubles what is planned already. */
export function AllOrNone({ rows }: { rows: PreviewRow[] }): ReactNode {
  const { editRows } = use(RowsOwnerContext);
  const choosable = rows.filter(({ effect }) => effect.kind !== 'known' && effect.kind !== 'absent');
  if (choosable.length < 2) return null;
  return (
    <Row gap="hair">
      {[true, false].map((included) => {
        const others = choosable.filter(({ isIncluded }) => isIncluded !== included);
        return (
          <Button
            key={String(included)}
            kind="quiet"
            label={included ? 'All' : 'None'}
            aria-label={included ? 'Include all' : 'Include none'}
            disabled={others.length === 0}
            onPress={() => editRows(others.map(({ anchor }) => [anchor, { included }]))}
          />
        );
      })}
    </Row>
  );
}
