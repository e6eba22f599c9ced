import type { ReactNode } from 'react';
import { SectionTitle } from '@/components/ui/page';
import { LinkRow } from '@/components/ui/rows';
import { backUpToFile, restoreFromFile } from '@/stores/backup';

export function BackupSettings(): ReactNode {
  return (
    <>
      <SectionTitle>Backup</SectionTitle>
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
    </>
  );
}
