import type { ReactNode } from 'react';
import { type Details, shortcutsOf } from '@/core/links/shortcuts';
import { openLink, openMap } from '@/stores/open-link';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

/** Join, Map and Call, for those of them that an item or event has. */
export function ShortcutButtons({ details }: { details: Details }): ReactNode {
  const { join, map, call } = shortcutsOf(details);
  if (!join && !map && !call) return null;
  return (
    <Row wrap>
      {join ? <Button kind="secondary" icon="video" label="Join" onPress={() => openLink(join)} /> : null}
      {map ? <Button kind="secondary" icon="map-pin" label="Map" onPress={() => openMap(map)} /> : null}
      {call ? <Button kind="secondary" icon="phone" label="Call" onPress={() => openLink(call)} /> : null}
    </Row>
  );
}
