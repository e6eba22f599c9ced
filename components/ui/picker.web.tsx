import { type ReactNode, useState } from 'react';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { clockSchema, daySchema } from '@/core/model/fields';
import { useTheme } from '@/hooks/use-theme';
import type { PickerProps } from './picker';

const SCHEMAS = { date: daySchema, time: clockSchema };

export function Picker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const { colors, scheme, textScale } = useTheme();
  // A date passes through years such as 0002 while it is typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ?? value ?? ''}
      onChange={({ target }) => {
        const isValid = SCHEMAS[mode].safeParse(target.value).success;
        setUnfinished(isValid ? null : target.value);
        if (isValid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: SIZE.target,
        paddingInline: SPACE.md,
        border: `${SIZE.line}px solid ${colors.border}`,
        borderRadius: RADIUS.control,
        background: colors.field,
        color: colors.text,
        colorScheme: scheme,
        font: `${TYPE.body.fontSize * textScale}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif`,
      }}
    />
  );
}
