import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { layout } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  actions: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Open for as long as it is rendered, once any earlier one has closed. */
export function Dialog({ title, onClose, children, actions, scrollRef }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} ground="scrim" onClose={onClose}>
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView
            ref={scrollRef}
            style={layout.shrink}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
          >
            <Text variant="subtitle" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.page,
    boxShadow: SHADOW.floating,
  },
  body: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.sm },
  actions: { gap: SPACE.sm, padding: SPACE.xl, paddingTop: SPACE.sm },
}));
