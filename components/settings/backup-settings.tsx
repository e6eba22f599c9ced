import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { backUpToFile, restoreFromFile } from '@/stores/backup';
import { ignoringRepeats } from '@/stores/second-tap';

const backUp = ignoringRepeats(backUpToFile);
const restore = ignoringRepeats(restoreFromFile);

export function BackupSettings(): ReactNode {
  return (
    <Section title="Backup">
      <LinkRow
        icon="download"
        label="Back up to a file"
        detail="Your items, weekly plans and settings"
        onPress={backUp}
      />
      <LinkRow
        icon="rotate-ccw"
        label="Restore from a file"
        detail="Adds what is missing, and removes nothing"
        onPress={restore}
      />
    </Section>
  );
}
