import type { Ref } from 'react';
import type { View } from 'react-native';
import { errorsIn, type FormErrors, type ItemForm } from '@/core/editor/item-form';

export interface FormProps {
  form: ItemForm;
  onChange: (patch: Partial<ItemForm>) => void;
  showsErrors?: boolean;
  /** Given the first field that has an error, to scroll to. */
  attachError?: Ref<View>;
}

/** What a `Field` needs to show its error. */
export function errorProps(
  { form, showsErrors, attachError }: FormProps,
  name: keyof FormErrors,
): { error?: string; frameRef?: Ref<View> } {
  const errors = showsErrors ? errorsIn(form) : {};
  return { error: errors[name], frameRef: Object.keys(errors)[0] === name ? attachError : undefined };
}
