import { runInNewContext } from 'node:vm';

const fresh = () => ({ layouts: {}, timeline: [], activities: [], allowsActivities: true });

/** Stands in for the native side of expo-widgets. It is global, so that it outlasts a relaunch of the app. */
export const widgetKit = (globalThis.widgetKit ??= { ...fresh(), reset: () => Object.assign(widgetKit, fresh()) });

function refuseNulls(key, value) {
  if (value === null || value === undefined) throw new Error(`A property list can't hold ${key}: ${value}`);
  return value;
}

export const nativeModule = {
  Widget: class {
    constructor(name, layout) {
      widgetKit.layouts[name] = layout;
    }
    updateTimeline(entries) {
      widgetKit.timeline = JSON.parse(JSON.stringify(entries, refuseNulls));
    }
  },
  LiveActivityFactory: class {
    constructor(name, layout) {
      widgetKit.layouts[name] = layout;
    }
    getInstances() {
      return [...widgetKit.activities];
    }
    start(firstProps, url, firstStaleDate) {
      if (!widgetKit.allowsActivities) throw new Error('Live Activities are not supported');
      const activity = {
        url,
        update: async (props, staleDate) => Object.assign(activity, { props: JSON.parse(props), staleDate }),
        end: async () => (widgetKit.activities = widgetKit.activities.filter((other) => other !== activity)),
      };
      void activity.update(firstProps, firstStaleDate);
      widgetKit.activities.push(activity);
      return activity;
    }
  },
};

/**
 * Runs a stored layout as the widget's process does, with nothing in reach but @expo/ui.
 * Each view comes back as the list of its texts, with a timer as the instant that it counts to.
 */
export function drawLayout(name, props, environment) {
  const draw = (_view, { children = [], timerInterval }) =>
    timerInterval ? [timerInterval.upper.getTime()] : [children].flat(Infinity).filter(Boolean);
  const inReach = { ...require('@expo/ui/swift-ui'), ...require('@expo/ui/swift-ui/modifiers') };
  const layout = runInNewContext(`(${widgetKit.layouts[name]})`, { ...inReach, _jsx: draw, _jsxs: draw });
  return layout(props, { colorScheme: 'light', ...environment });
}
