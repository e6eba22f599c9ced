import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { countOf } from '@/core/model/text';
import { type Day, daysFrom, dayToDate, mondayOf, weekdayOf } from '@/core/time/day';
import { describeMinutes } from '@/core/time/time-wording';
import type { PlanWeek } from '@/core/weekly/plan-week';
import { useToday } from '@/hooks/use-clock';
import { logSession, suggestSlots } from '@/stores/schedule/weekly-plans';
import { ProposalCard } from '../timeline/proposal-card';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { layout, Row } from '../ui/layout';

/** Why "Suggest slots" gave fewer proposals than the user may expect, if it did. */
function shortfallOf({ weeklyPlan, unplaced }: PlanWeek, proposed: number): string | null {
  if (unplaced === 0) return 'This week’s sessions are all done or planned.';
  if (proposed >= unplaced) return null;
  const room = proposed === 0 ? 'no gap' : `room for only ${countOf(proposed, 'session')}`;
  return `The rest of this week has ${room} of ${describeMinutes(weeklyPlan.minutesPerSession)}. Shorter sessions may fit.`;
}

export function NextSteps({ week }: { week: PlanWeek }): ReactNode {
  const today = useToday();
  const { weeklyPlan, sessions, unplaced, items } = week;
  const [showsDays, setShowsDays] = useState(false);
  // It shows only for as long as what it speaks of stays the same.
  const [shortfall, setShortfall] = useState<{ text: string | null; standing: string } | null>(null);
  const standing = [today, unplaced, weeklyPlan.updatedAt].join();
  const earlierDays = daysFrom(mondayOf(today), weekdayOf(today) - 1);
  const isMet = sessions.length >= weeklyPlan.sessionsPerWeek;

  const log = (day: Day): void => {
    setShowsDays(false);
    void logSession(weeklyPlan, day);
  };
  const suggest = async (): Promise<void> => {
    const proposed = await suggestSlots(weeklyPlan);
    setShortfall(proposed === null ? null : { text: shortfallOf(week, proposed), standing });
  };

  return (
    <>
      <Row wrap>
        <Button
          kind={isMet ? 'secondary' : 'primary'}
          label="Log session"
          onPress={() => log(today)}
          style={layout.grow}
        />
        <Button kind="secondary" label="Suggest slots" onPress={suggest} style={layout.grow} />
      </Row>
      {earlierDays.length > 0 && (
        <Button
          kind="quiet"
          icon={showsDays ? 'chevron-up' : 'chevron-down'}
          label="Log an earlier day"
          aria-expanded={showsDays}
          onPress={() => setShowsDays(!showsDays)}
          style={layout.start}
        />
      )}
      {showsDays && (
        <Row wrap>
          {earlierDays.map((day) => (
            <Chip key={day} label={format(dayToDate(day), 'EEEE')} onPress={() => log(day)} />
          ))}
        </Row>
      )}
      {shortfall?.text && shortfall.standing === standing && (
        <Banner tone="info" text={shortfall.text} onDismiss={() => setShortfall(null)} />
      )}
      {items
        .filter(({ status }) => status === 'proposal')
        .map((item) => (
          <ProposalCard key={item.id} item={item} isBrief />
        ))}
    </>
  );
}
