import type { ReactNode } from 'react';
import { SIZE } from '@/constants/theme';
import { useTextGrowth } from '@/hooks/use-theme';
import { Input } from './field';
import { layout, Row } from './layout';
import { Text } from './text';

interface Props {
  /** For screen readers. */
  label: string;
  before: string;
  after: string;
  value: string;
  onChange: (typed: string) => void;
}

/** A number that is typed into the middle of a phrase: "Every 2 weeks". */
export function NumberInWords({ label, before, after, value, onChange }: Props): ReactNode {
  const width = 1.5 * SIZE.target * useTextGrowth();
  return (
    <Row>
      <Text>{before}</Text>
      <Input
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        style={[layout.centredText, { width }]}
      />
      <Text>{after}</Text>
    </Row>
  );
}
