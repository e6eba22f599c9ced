import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { Day } from '@/core/time/day';
import type { Strip } from '@/core/timeline/grid';
import { useToday } from '@/hooks/use-clock';
import { themedStyles } from '@/hooks/use-theme';
import { useHasRoomForGutter } from '../item/gutter-line';
import { layout } from '../ui/layout';
import { Page, PageHeader } from '../ui/page';
import { Text } from '../ui/text';
import { GRID } from './sizes';

const RINGS = 14;

export interface PagesProps {
  /** The day that the diary is open at. */
  day: Day;
  days: Day[];
  /** How many pages the window has room for. */
  pageCount: number;
  width: number;
  height: number;
}

export function roomOnPage(page: number, pageCount: number, spreadWidth: number): Strip {
  const pitch = (spreadWidth + GRID.spine) / pageCount;
  return { left: page * pitch + SIZE.pageEdge, width: pitch - GRID.spine - SIZE.pageEdge - SPACE.hair };
}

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

/** The year follows the figure if `day` is in another one. */
export function PageTitle({ title, figure, day }: { title: string; figure: string; day?: Day }): ReactNode {
  const styles = useStyles();
  const isRoomy = useHasRoomForGutter();
  const year = day?.slice(0, 4) ?? '';
  const isThisYear = useToday().startsWith(year);
  return (
    <View style={styles.title}>
      <PageHeader title={title}>
        <Text variant={isThisYear && isRoomy ? 'heading' : 'label'} color="tint">
          {isThisYear ? figure : `${figure}, ${year}`}
        </Text>
      </PageHeader>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pages: { flexDirection: 'row', gap: GRID.spine },
  content: { flex: 1, overflow: 'hidden' },
  title: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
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
