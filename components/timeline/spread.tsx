import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { layout } from '../ui/layout';
import { Page } from '../ui/page';
import { GRID } from './sizes';

const RINGS = 14;

/** One page, or two on a spiral spine. The paper lies behind the content, which can run across both pages. */
export function Spread({ pageCount, children }: { pageCount: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <View style={[StyleSheet.absoluteFill, styles.pages]}>
        <Page style={layout.fill} />
        {pageCount > 1 && <Page style={[layout.fill, styles.facingPage]} />}
      </View>
      <View style={styles.content}>{children}</View>
      {pageCount > 1 && (
        <View style={[StyleSheet.absoluteFill, styles.spine]} testID="spine">
          {Array.from({ length: RINGS }, (_, ring) => (
            <View key={ring} style={styles.ring} />
          ))}
        </View>
      )}
    </View>
  );
}

/** A band across a spread, with one child on each page. */
export function AcrossPages({ children, shrinks }: { children: ReactNode[]; shrinks?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pages, shrinks && layout.shrink]}>
      {children.map((child, page) => (
        <View key={page} style={styles.onPage}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pages: { flexDirection: 'row', gap: GRID.spine },
  content: { flex: 1, overflow: 'hidden' },
  facingPage: { borderLeftColor: colors.page },
  onPage: { flex: 1, paddingLeft: SIZE.pageEdge },
  spine: { alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'none' },
  ring: {
    width: GRID.spine + SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.boldLine,
    borderColor: colors.pencil,
    backgroundColor: colors.rule,
  },
}));
