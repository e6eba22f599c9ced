import { type RefObject, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { errorsIn, type ItemForm } from '@/core/editor/item-form';
import { useScrollToLine } from '@/hooks/use-scroll-to-line';
import type { FormProps } from './form-props';

interface FormCheck extends Omit<ReturnType<typeof useScrollToLine>, 'lineRef'> {
  scrollRef: RefObject<ScrollView | null>;
  fields: FormProps;
  /** If the form has errors, it shows them from then on, and scrolls to the first. */
  passes(): boolean;
}

export function useFormCheck(form: ItemForm, onChange: FormProps['onChange']): FormCheck {
  const [refusals, setRefusals] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const { lineRef, contentRef } = useScrollToLine(scrollRef, String(refusals));
  const passes = (): boolean => {
    const isSound = Object.keys(errorsIn(form)).length === 0;
    if (!isSound) setRefusals(refusals + 1);
    return isSound;
  };
  return { scrollRef, contentRef, passes, fields: { form, onChange, showsErrors: refusals > 0, attachError: lineRef } };
}
