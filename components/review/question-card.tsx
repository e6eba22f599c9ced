import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { describeSlot } from '@/core/capture/review/describe-row';
import { isFree, type Offer, offersFor, replyOf, startsOf } from '@/core/capture/review/free-times';
import { DEFAULT_DURATION_MIN } from '@/core/model/limits';
import type { Diary } from '@/core/schedule/diary';
import { describeMinutes } from '@/core/time/time-wording';
import { dayOf, type Instant } from '@/core/time/zone';
import { useNow, useWording, useZone } from '@/hooks/use-clock';
import { useDiary } from '@/hooks/use-plan';
import { themedStyles } from '@/hooks/use-theme';
import { copyReply } from '@/stores/capture/clipboard';
import { FitBadge } from '../item/fit-badge';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Column, layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

const MIN_WORDS_WIDTH = 160;

interface Props {
  row: PreviewRow;
  diary: Diary;
  onBook: (start: Instant) => void;
}

function OfferLine({ offer, onBook }: { offer: Offer } & Pick<Props, 'onBook'>): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { period, gap, fit } = offer;
  const day = wording.date(dayOf(period.start, useZone()));
  return (
    <Row wrap style={styles.line}>
      <Column gap="hair" style={styles.words}>
        <Text variant="label">
          {day}, {wording.period(gap ?? period)}
        </Text>
        <FitBadge fit={fit} />
      </Column>
      {fit?.kind !== 'past' && (
        <Row wrap gap="xs" style={layout.shrink}>
          {startsOf(offer).map((start, index) => (
            <Button
              key={start}
              kind={isFree(offer) && index === 0 ? 'secondary' : 'quiet'}
              label={
                gap ? `${index === 0 ? 'Book ' : ''}${wording.time(start)}` : isFree(offer) ? 'Book' : 'Book anyway'
              }
              aria-label={`Book ${isFree(offer) ? '' : 'anyway, '}${wording.time(start)} on ${day}`}
              onPress={() => onBook(start)}
            />
          ))}
        </Row>
      )}
    </Row>
  );
}

function Reply({ reply }: { reply: string }): ReactNode {
  const styles = useStyles();
  const [copied, setCopied] = useState('');
  return (
    <Row wrap style={[styles.line, styles.reply]}>
      <Text variant="small" selectable style={styles.words}>
        {reply}
      </Text>
      <Button
        kind="quiet"
        icon={copied === reply ? 'check' : 'copy'}
        label={copied === reply ? 'Copied' : 'Copy reply'}
        onPress={async () => (await copyReply(reply)) && setCopied(reply)}
      />
    </Row>
  );
}

/** For a question whose one time is a row already. */
export function ReplyCard({ row: { match } }: Pick<Props, 'row'>): ReactNode {
  const styles = useStyles();
  const [diary, now, wording] = [useDiary(), useNow(), useWording()];
  if (!match.question) return null;
  return (
    <View role="group" aria-label="Your reply" style={styles.card}>
      <Reply reply={replyOf(offersFor(match.question, diary, now), wording, diary.zone)} />
    </View>
  );
}

/** "Are you free…?": which of its times are, a tap to book one, and a reply to copy. */
export function QuestionCard({ row: { item, effect, match }, diary, onBook }: Props): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const now = useNow();
  if (!match.question) return null;
  const booked = effect.kind === 'known' && describeSlot(effect, wording);
  const offers = offersFor(match.question, diary, now);
  const lines = (list: Offer[]): ReactNode =>
    list.map((offer, index) => <OfferLine key={index} offer={offer} onBook={onBook} />);
  return (
    <View role="group" aria-label={`Are you free? ${item.title}`} style={[styles.card, !booked && styles.pencil]}>
      <Column gap="hair" style={styles.head}>
        <Text variant="capitals" color="muted" role="heading" aria-level={2}>
          Are you free?
        </Text>
        <Text variant={booked ? 'body' : 'pencil'}>
          {item.title} · {describeMinutes(item.durationMin ?? DEFAULT_DURATION_MIN)}
        </Text>
        {booked !== false && <Badge icon="check" tone="done" label={`Booked for ${booked}`} />}
      </Column>
      {!booked && lines(offers.asked)}
      {!booked && !offers.asked.some(isFree) && (
        <Text variant="small" color="muted" style={styles.line}>
          You have no room then.{offers.instead.length > 0 && ' The nearest free times are:'}
        </Text>
      )}
      {!booked && lines(offers.instead)}
      <Reply reply={booked ? `${booked} works for me.` : replyOf(offers, wording, diary.zone)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  card: { borderWidth: SIZE.line, borderColor: colors.border, borderRadius: RADIUS.control, overflow: 'hidden' },
  pencil: { borderStyle: 'dashed', borderColor: colors.pencil },
  head: { padding: SPACE.md },
  line: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: SIZE.line,
    borderTopColor: colors.rule,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_WORDS_WIDTH * textScale },
  reply: { backgroundColor: colors.field },
}));
