import type { ReactNode } from 'react';
import { copyErrorLog } from '@/stores/error-log';
import { LinkRow } from '../ui/rows';
import { Section } from '../ui/section';

export function HelpSettings(): ReactNode {
  return (
    <Section title="Help">
      <LinkRow
        icon="copy"
        label="Copy error log"
        detail="What went wrong and when, with none of your text"
        onPress={copyErrorLog}
      />
    </Section>
  );
}
