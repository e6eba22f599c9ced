import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { TodayAndNext } from '@/components/today/today-and-next';
import { Screen } from '@/components/ui/screen';

export default function TodayScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Screen scrollRef={scrollRef}>
      <TodayAndNext scrollRef={scrollRef} />
    </Screen>
  );
}
