import { type ComponentProps, type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Input } from './field';

interface Props extends ComponentProps<typeof Input> {
  /** It wraps, but Return ends the typing. */
  isOneLine?: boolean;
}

/** A phone's does, and so does a newer browser's, by the rule in public/index.html. */
const GROWS_BY_ITSELF = Platform.OS !== 'web' || CSS.supports('field-sizing', 'content');

/** A text box as tall as its text. Give it an `aria-label`. */
export function GrowingInput({ isOneLine, style, ...props }: Props): ReactNode {
  const [height, setHeight] = useState<number>();
  const grow: Props['onContentSizeChange'] = ({ nativeEvent: { contentSize } }) =>
    setHeight((known = 0) => (contentSize.height > known ? contentSize.height + 2 * SIZE.line : known));
  const onWeb: Props = Platform.select({
    web: {
      numberOfLines: 1,
      blurOnSubmit: isOneLine,
      onContentSizeChange: GROWS_BY_ITSELF ? undefined : grow,
    } satisfies Props,
    default: {},
  });
  return (
    <Input
      multiline
      scrollEnabled={false}
      {...(isOneLine && { submitBehavior: 'blurAndSubmit', returnKeyType: 'done' })}
      {...onWeb}
      {...props}
      style={[styles.box, { height }, style]}
    />
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: SPACE.md - SIZE.line, textAlignVertical: 'top' } });
