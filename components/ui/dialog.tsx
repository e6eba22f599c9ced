import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { layout } from './layout';
import { SecondTapShield } from './second-tap-shield';
import { Text } from './text';

interface Props {
  title: string;
  /** The system's Back, or Escape. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  actions: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Open for as long as it is rendered. iOS shows one at a time, so close it before opening another. */
export function Dialog({ title, onClose, children, actions, scrollRef }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.centre}>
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
        </SafeAreaView>
      </KeyboardAvoidingView>
      <SecondTapShield />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.page,
    boxShadow: SHADOW.floating,
  },
  body: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.lg },
  actions: { gap: SPACE.sm, padding: SPACE.xl, paddingTop: 0 },
}));
