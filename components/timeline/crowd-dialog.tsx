import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '@/core/time/day';
import { describeThing } from '@/core/timeline/describe-when';
import type { Thing } from '@/core/timeline/things';
import { useWording, useZone } from '@/hooks/use-clock';
import { showCrowd, useTimelineStore } from '@/stores/timeline-store';
import { openListed } from '../item/open-listed';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { LinkRow } from '../ui/rows';

/** One thing opens at once. Several are listed first, to choose from. */
export function openThings(day: Day, things: readonly Thing[]): void {
  const only = things.length === 1 ? things[0] : undefined;
  showCrowd(only ? null : { day, things });
  if (only) openListed(only.item ?? only.event);
}

export function CrowdDialog(): ReactNode {
  const wording = useWording();
  const zone = useZone();
  const crowd = useTimelineStore((state) => state.crowd);
  if (!crowd) return null;
  const close = (): void => showCrowd(null);
  return (
    <Dialog
      title={wording.day(crowd.day)}
      onClose={close}
      actions={<Button kind="secondary" label="Close" onPress={close} />}
    >
      <View>
        {crowd.things.map((thing) => (
          <LinkRow
            key={thing.key}
            label={thing.title}
            detail={describeThing(thing, wording, zone)}
            onPress={() => openThings(crowd.day, [thing])}
          />
        ))}
      </View>
    </Dialog>
  );
}
