import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { backUpToFile, restoreFromFile } from '@/stores/backup';

export function BackupSettings(): ReactNode {
  return (
    <Section title="Backup">
      <LinkRow
        icon="download"
        label="Back up to a file"
        detail="Your items, weekly plans and settings"
        onPress={backUpToFile}
      />
      <LinkRow
        icon="rotate-ccw"
        label="Restore from a file"
        detail="Adds what is missing, and removes nothing"
        onPress={restoreFromFile}
      />
    </Section>
  );
}
