import type { AccessibilityProps, StyleProp, TextStyle, ViewStyle } from 'react-native';
import { RADIUS, SIZE, TYPE } from '@/constants/theme';
import { isDeadline } from '@/core/model/item';
import { describeThing } from '@/core/timeline/describe-when';
import type { Thing } from '@/core/timeline/things';
import { useWording, useZone } from '@/hooks/use-clock';
import { useIsFresh } from '@/hooks/use-fresh-items';
import { themedStyles } from '@/hooks/use-theme';
import { moveActions } from './move-actions';

interface Look {
  box: StyleProp<ViewStyle>;
  words: StyleProp<TextStyle>;
  spoken: AccessibilityProps;
}

/** Planned items are ink, proposals pencil, and calendar events faint print. A crowd is only counted. */
export function useLook(things: readonly Thing[]): Look {
  const styles = useStyles();
  const wording = useWording();
  const zone = useZone();
  const thing = things.length === 1 ? things[0] : undefined;
  const isFresh = useIsFresh(thing?.item?.id ?? '');
  if (!thing) {
    const label = `${things.length} more: ${things.map(({ title }) => title).join(', ')}`;
    return { box: [styles.box, styles.crowd], words: styles.crowdWords, spoken: { 'aria-label': label } };
  }
  const { title, item, event } = thing;
  const kind = item?.status ?? 'event';
  const takesNoTime = item?.status === 'planned' && !item.allDay && (item.start === null || isDeadline(item));
  return {
    box: [
      styles.box,
      styles[kind],
      takesNoTime && styles.hollow,
      event && { borderLeftColor: event.color },
      isFresh && styles.fresh,
    ],
    words: styles[`${kind}Words`],
    spoken: {
      'aria-label': `${title}, ${describeThing(thing, wording, zone)}${isFresh ? ', just added' : ''}`,
      ...(item && moveActions(item, zone)),
    },
  };
}

const useStyles = themedStyles(({ colors }) => ({
  box: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.mark, borderLeftWidth: SIZE.boldLine },
  planned: { borderLeftColor: colors.tint, backgroundColor: colors.tintWash },
  hollow: {
    borderWidth: SIZE.line,
    borderLeftWidth: SIZE.line,
    borderColor: colors.border,
    borderLeftColor: colors.border,
    backgroundColor: colors.page,
  },
  done: { borderLeftColor: colors.pencil, backgroundColor: colors.rule },
  proposal: {
    borderWidth: SIZE.line,
    borderLeftWidth: SIZE.line,
    borderStyle: 'dashed',
    borderColor: colors.pencil,
    backgroundColor: colors.page,
  },
  event: { backgroundColor: colors.desk },
  crowd: { borderLeftColor: colors.tint, backgroundColor: colors.desk },
  fresh: { borderLeftColor: colors.accent, backgroundColor: colors.highlight },
  plannedWords: { color: colors.text },
  doneWords: { color: colors.muted, textDecorationLine: 'line-through' },
  proposalWords: { fontStyle: TYPE.pencil.fontStyle },
  eventWords: { color: colors.muted },
  crowdWords: { color: colors.tint, fontWeight: TYPE.label.fontWeight },
}));
