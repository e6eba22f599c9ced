import { type ReactElement, type ReactNode, Suspense } from 'react';
import { MishapBoundary } from '@/components/ui/mishap';
import { ShownPlanContext } from '@/hooks/use-plan';
import { useWhileVisible } from '@/hooks/use-while-visible';
import { useLaunchStore } from '@/stores/features';
import { usePlanStore } from '@/stores/plan/plan-store';
import { HiddenBehind } from './hidden-behind';

const planStore = usePlanStore;

function ShownPlan({ children }: { children: ReactNode }): ReactNode {
  return <ShownPlanContext value={useWhileVisible(planStore, ({ plan }) => plan)}>{children}</ShownPlanContext>;
}

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  // Nothing that one person typed or looked at stays on screen for the next.
  const profileId = useLaunchStore((state) => state.shownProfileId);
  return (
    <HiddenBehind>
      <MishapBoundary key={profileId}>
        <ShownPlan>
          <Suspense>{children}</Suspense>
        </ShownPlan>
      </MishapBoundary>
    </HiddenBehind>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
