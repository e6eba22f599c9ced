import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMicrophone } from '@/services/speech/microphone';
import { dictate, finishDictation, useDictationStore } from '@/stores/capture/dictation-store';
import { Button, IconButton } from '../ui/button';

const finishOnLeaving = (): (() => void) => finishDictation;

export function MicButton(): ReactNode {
  const microphone = useMicrophone();
  const { stage, seconds } = useDictationStore();
  useFocusEffect(finishOnLeaving);
  if (stage === 'writing') return <Button kind="secondary" isBusy label="Writing…" />;
  if (stage === 'listening') {
    const elapsed = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
      <Button
        kind="danger"
        icon="stop-circle"
        label={`Stop ${elapsed}`}
        aria-label="Stop listening"
        onPress={finishDictation}
      />
    );
  }
  return <IconButton kind="secondary" icon="mic" label="Speak" onPress={() => dictate(microphone)} />;
}
