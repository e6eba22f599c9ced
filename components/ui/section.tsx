import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from './page';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
