import type { ReactNode } from 'react';
import { TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Field } from '../ui/field';
import { GrowingInput } from '../ui/growing-input';
import { Column } from '../ui/layout';
import { errorProps, type FormProps } from './form-props';
import { PrepField } from './prep-field';
import { QuickTimes } from './quick-times';
import { WhenFields } from './when-fields';

interface Props extends FormProps {
  /** Of an item that is in the plan: its prep can be ticked, and its own time counts as free. */
  itemId?: string;
  /** Shown under the title. */
  children?: ReactNode;
}

/** What, when, where and prep. */
export function ItemFields({ itemId, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { form, onChange } = props;
  return (
    <Column>
      <Field label="Title" {...errorProps(props, 'title')}>
        <GrowingInput
          isOneLine
          aria-label="Title"
          value={form.title}
          autoFocus={!form.title}
          onChangeText={(title) => onChange({ title })}
          style={styles.title}
        />
      </Field>
      {children}
      <WhenFields {...props} />
      <QuickTimes form={form} itemId={itemId} onChange={onChange} />
      <Field label="Place" {...errorProps(props, 'place')}>
        <GrowingInput
          isOneLine
          aria-label="Place"
          placeholder="A name or address"
          value={form.place}
          onChangeText={(place) => onChange({ place })}
        />
      </Field>
      <PrepField {...props} canTick={itemId !== undefined} />
    </Column>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  title: { fontSize: TYPE.subtitle.fontSize * textScale, fontWeight: TYPE.strong.fontWeight },
}));
