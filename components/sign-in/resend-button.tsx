import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { Instant } from '@/core/time/zone';
import { sendCode } from '@/stores/account/sign-in';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const TICK_MS = 250;

const secondsUntil = (instant: Instant): number => Math.max(0, Math.ceil((instant - Date.now()) / 1000));

/** Counts down by the clock, so time spent in the mail app counts too. */
export function ResendButton({ resendAt, isBusy }: { resendAt: Instant; isBusy: boolean }): ReactNode {
  const [secondsLeft, setSecondsLeft] = useState(() => secondsUntil(resendAt));
  const isWaiting = secondsLeft > 0;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSecondsLeft(secondsUntil(resendAt)), TICK_MS);
    return () => clearInterval(timer);
  }, [isWaiting, resendAt]);

  if (!isWaiting) return <Button kind="quiet" label="Send a new code" isBusy={isBusy} onPress={sendCode} />;
  return (
    <View role="timer" style={styles.wait}>
      <Text variant="small" color="muted" style={styles.figures}>
        Send a new code in {secondsLeft} s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { minHeight: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
