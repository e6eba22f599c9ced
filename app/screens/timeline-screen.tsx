import type { RouteProp } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { Timeline } from '@/components/timeline/timeline';
import { Screen } from '@/components/ui/screen';
import type { TabRoutes } from '@/services/navigation';
import { showDay } from '@/stores/timeline-store';

export default function TimelineScreen({ route: { params } }: { route: RouteProp<TabRoutes, 'Timeline'> }): ReactNode {
  useLayoutEffect(() => {
    if (params?.day) showDay(params.day);
  }, [params]);
  return (
    <Screen scrolls={false} isWide>
      <Timeline />
    </Screen>
  );
}
