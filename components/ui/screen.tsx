import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { closeScreen, openScreen } from '@/services/navigation';
import { useFirstOpenStore } from '@/stores/first-open-store';
import { dismissNotice, type Notice, useNoticeStore } from '@/stores/notice-store';
import { Banner } from './banner';
import { layout } from './layout';
import { QuestionDialog } from './question-dialog';
import { TitleBar } from './title-bar';
import { UndoBar } from './undo-bar';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

interface Props {
  /** For a screen that opens over the tabs: it gets a bar with this title and a Close button. */
  title?: string;
  /** False when the content fills the screen and scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Uses the whole of a wide window, not one column. */
  isWide?: boolean;
  /** For a form, where Undo would seem to be about the typing. */
  hidesUndo?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The desk that pages lie on. The screen in front also shows the notices, Undo and any question. */
export function Screen({ title, scrolls = true, scrollRef, isWide, hidesUndo, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const isFirstOpen = useFirstOpenStore((state) => state.isFirstOpen);
  const column = [styles.column, !isWide && styles.narrow];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.desk}>
      <SafeAreaView edges={title || isFirstOpen ? undefined : EDGES_ABOVE_TAB_BAR} style={layout.fill} role="main">
        <View style={column}>
          {title ? <TitleBar title={title} onClose={closeScreen} style={styles.bar} /> : null}
          <InFront>
            <Notices />
          </InFront>
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.pages]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fixed]}>{children}</View>
        )}
        <View style={column}>
          <InFront>{!hidesUndo && <UndoBar />}</InFront>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <InFront>
          <QuestionDialog />
        </InFront>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

function InFront({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

function actionOf({ id, action, leadsTo }: Notice): Notice['action'] {
  if (!leadsTo) return action;
  const run = (): void => {
    dismissNotice(id);
    openScreen(leadsTo);
  };
  return { label: `Open ${leadsTo}`, run };
}

function Notices(): ReactNode {
  const styles = useStyles();
  return useNoticeStore((state) => state.notices).map((notice) => (
    <View key={notice.id} style={styles.notice}>
      <Banner {...notice} action={actionOf(notice)} isSilent onDismiss={() => dismissNotice(notice.id)} />
    </View>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  desk: { flex: 1, backgroundColor: colors.desk },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.md },
  narrow: { maxWidth: SIZE.column },
  bar: { paddingTop: SPACE.sm, paddingLeft: SPACE.xs },
  notice: { marginTop: SPACE.sm },
  pages: { gap: SPACE.pageGap, paddingVertical: SPACE.md },
  fixed: { flex: 1, gap: SPACE.sm, paddingVertical: SPACE.sm },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.sm },
}));
