import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Button } from './button';
import { Dialog } from './dialog';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Line } from './page';
import { Detail } from './rows';
import { Tappable } from './tappable';
import { Text } from './text';

interface RowProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  onPress: () => void;
}

/** A setting and what it is set to, on one ruled line. A tap opens its choices. */
export function ChoiceRow({ icon, label, value, detail, onPress }: RowProps): ReactNode {
  return (
    <Line>
      <Tappable aria-label={`${label}: ${value}${detail ? `. ${detail}` : ''}`} onPress={onPress} style={styles.row}>
        <Icon name={icon} />
        <View style={layout.fill}>
          <View style={styles.words}>
            <Text>{label}</Text>
            <Text color="tint" style={layout.shrink}>
              {value}
            </Text>
          </View>
          <Detail text={detail} />
        </View>
        <Icon name="chevron-right" color="muted" size={SIZE.smallIcon} />
      </Tappable>
    </Line>
  );
}

interface ListProps<Value> {
  title: string;
  /** An option shows its label, or its `content` instead. */
  options: readonly { label: string; value: Value; content?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value>({ title, options, value, onChange }: ListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <Line key={String(option.value)}>
          <Tappable
            role="radio"
            aria-checked={option.value === value}
            style={styles.option}
            onPress={() => onChange(option.value)}
          >
            {option.content ?? <Text style={styles.label}>{option.label}</Text>}
            {option.value === value && <Icon name="check" />}
          </Tappable>
        </Line>
      ))}
    </View>
  );
}

export function ChoiceDialog<Value>({
  onChange,
  onClose,
  ...list
}: ListProps<Value> & { onClose: () => void }): ReactNode {
  const choose = (value: Value): void => {
    onClose();
    onChange(value);
  };
  return (
    <Dialog title={list.title} onClose={onClose} actions={<Button kind="secondary" label="Cancel" onPress={onClose} />}>
      <ChoiceList {...list} onChange={choose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  label: { flex: 1, paddingVertical: SPACE.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
