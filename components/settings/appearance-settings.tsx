import type { ReactNode } from 'react';
import { ChoiceChips } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useSettings } from '@/hooks/use-plan';
import { saveSettings } from '@/stores/plan/save';

const THEMES = [
  { label: 'System', value: 'system' },
  { label: 'Light', value: 'light' },
  { label: 'Dark', value: 'dark' },
] as const;

const TEXT_SIZES = [
  { label: 'Small', value: 'small' },
  { label: 'Regular', value: 'regular' },
  { label: 'Large', value: 'large' },
  { label: 'Largest', value: 'largest' },
] as const;

export function AppearanceSettings(): ReactNode {
  const settings = useSettings();
  return (
    <Section title="Appearance">
      <Column>
        <ChoiceChips
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
        <ChoiceChips
          label="Text size"
          options={TEXT_SIZES}
          value={settings.textSize}
          onChange={(textSize) => saveSettings({ textSize })}
        />
      </Column>
    </Section>
  );
}
