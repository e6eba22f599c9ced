import * as Linking from 'expo-linking';
import type { WidgetTimelineEntry } from 'expo-widgets';
import { PALETTES } from '@/constants/theme';
import type { Countdown } from '@/core/alerts/countdowns';
import type { Instant } from '@/core/time/zone';
import type { CountdownDisplay } from '@/services/notifier';
import type { CountdownWidgetProps } from '@/widgets/countdown-widget';

const ITEM_LINK = 'dayleaf://item/';
const tint = { light: PALETTES.light.tint, dark: PALETTES.dark.tint };
const page = { light: PALETTES.light.page, dark: PALETTES.dark.page };

/** The item whose Live Activity this launch started. */
let liveItemId: string | undefined;

/** Each countdown in turn, with the next item named in between. */
function timelineOf(countdowns: readonly Countdown[], now: Instant): WidgetTimelineEntry<CountdownWidgetProps>[] {
  const entry = (at: Instant, props: CountdownWidgetProps) => ({
    date: new Date(Math.max(at, now)),
    props: { ...props, tint, page },
  });
  let freeFrom = now;
  const entries = countdowns.flatMap(({ from, until, itemId, title, date, hours, period, countsTo }) => {
    const item = { title, hours, url: ITEM_LINK + itemId };
    const waiting = from > freeFrom ? [entry(freeFrom, { item, caption: date })] : [];
    const caption = countsTo === 'start' ? 'Starts in' : 'Ends in';
    freeFrom = until;
    return [...waiting, entry(from, { item, caption, timer: { from, to: period[countsTo] } })];
  });
  return [...entries, entry(freeFrom, {})];
}

async function showLive(countdown: Countdown | undefined): Promise<void> {
  const { countdownActivity } = await import('@/widgets/countdown-activity');
  // An activity's link is fixed when it starts, so each item gets its own.
  const running = countdownActivity.getInstances();
  const kept = countdown && countdown.itemId === liveItemId ? running.shift() : undefined;
  await Promise.all(running.map((activity) => activity.end('immediate')));
  if (!countdown) return;

  const { from, itemId, title, hours, period, countsTo } = countdown;
  const props = { from, title, hours, period, countsTo, tint };
  // Going stale is the one change that an activity makes while the app sleeps.
  const staleDate = new Date(period[countsTo]);
  if (kept) await kept.update(props, staleDate);
  else countdownActivity.start(props, ITEM_LINK + itemId, staleDate);
  liveItemId = itemId;
}

/** For iOS: a widget that follows a timeline by itself, and a Live Activity. */
export const countdownDisplay: CountdownDisplay = {
  isNotification: false,

  async show(countdowns, { lockCountdown, liveCountdown }) {
    // The layouts bring all of @expo/ui with them, which the first screen should not wait for.
    const { countdownWidget } = await import('@/widgets/countdown-widget');
    const now = Date.now();
    countdownWidget.updateTimeline(timelineOf(lockCountdown ? countdowns : [], now));
    await showLive(liveCountdown ? countdowns.find(({ from }) => from <= now) : undefined);
  },

  onTap(listener) {
    const report = (url: string | null): void => {
      if (url?.startsWith(ITEM_LINK)) listener(url.slice(ITEM_LINK.length));
    };
    Linking.addEventListener('url', ({ url }) => report(url));
    report(Linking.getLinkingURL());
  },
};
