import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { oneLine, shorten } from '@/core/model/text';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const OPENING_CHARS = 160;
const CHARS_AT_A_TIME = 4000;

/** The words that were shared, or read from a file. A long text shows its opening, so the proposals stay in view. */
export function SharedText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const [count, setCount] = useState(OPENING_CHARS);
  const isCut = text.length > count;
  const shown = shorten(text, count);
  return (
    <View role="group" aria-label="Its text" style={styles.quote}>
      <Text variant="small" selectable>
        {isCut && count === OPENING_CHARS ? oneLine(shown) : shown}
      </Text>
      {text.length > OPENING_CHARS && (
        <Button
          kind="quiet"
          label={isCut ? 'Show more' : 'Show less'}
          onPress={() => setCount(isCut ? count + CHARS_AT_A_TIME : OPENING_CHARS)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quote: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.desk },
  more: { alignSelf: 'flex-start', marginLeft: -SPACE.sm, marginBottom: -SPACE.md },
}));
