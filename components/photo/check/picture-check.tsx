import { type ReactNode, type RefObject, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import type { DraftPage } from '@/core/capture/draft/pages';
import type { Frame, PlacedLine } from '@/core/model/page';
import { chosenMarks, frameOfLines, linesOfRows, linesOn, marksOf, rowFor } from '@/core/photo/marks';
import { isCentredIn, lineNear } from '@/core/photo/outlines';
import type { ShownPreview } from '@/hooks/use-preview';
import { showRows, useReviewStore } from '@/stores/capture/review-store';
import { keepPart } from '@/stores/photo/check-page';
import type { Pictured } from '@/stores/photo/pictures-store';
import { RunsLine } from '../../cloud/runs-line';
import { Review } from '../../review/review';
import { layout } from '../../ui/layout';
import { Page } from '../../ui/page';
import { PictureStage } from '../picture-stage';
import { LinePanel } from './line-panel';
import { Marks, Spotlight } from './overlays';
import { FramingTools, NextSheet, PictureTools } from './picture-bar';

const UNDRAWN: Frame = { left: 0, top: 0, width: 0, height: 0 };

interface Props {
  preview: ShownPreview;
  page: DraftPage;
  pictured: Pictured;
  scrollRef: RefObject<ScrollView | null>;
}

/** A picture with its items' words outlined, above their rows or beside them. */
export function PictureCheck({ preview, page, pictured, scrollRef }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const { rows, draft } = preview;
  const { pictures, cut, noun } = pictured;
  const openKey = useReviewStore(({ open }) => (open?.scope === null ? open.key : undefined));
  const [turns, setTurns] = useState(0);
  const [lineStart, setLineStart] = useState<number>();
  const [frame, setFrame] = useState<Frame>();

  // The picture follows the row that is being corrected.
  const openLines = linesOfRows(
    rows.filter(({ key }) => key === openKey),
    page,
  );
  const picture = pictures.find(({ sheet }) => sheet === openLines.at(-1)?.sheet) ?? pictures[turns % pictures.length];
  if (!picture) return null;
  const lines = linesOn(page, picture);
  const inView = (some: PlacedLine[]): Frame | null => frameOfLines(some.filter((one) => lines.includes(one)));
  const line = lines.find(({ start }) => start === lineStart);
  const framed = frame ? lines.filter((one) => isCentredIn(one, frame)) : [];
  const lit = frame ?? (cut?.sheet === picture.sheet ? cut.frame : undefined);

  const choose = (chosen?: PlacedLine): void => {
    setLineStart(chosen?.start);
    setFrame(undefined);
    if (chosen) scrollRef.current?.scrollTo({ y: 0 });
  };
  const keep = (chosen: PlacedLine[]): void => {
    keepPart(pictured, preview, page, chosen);
    choose();
  };
  const showNextSheet = (): void => {
    showRows();
    setTurns(pictures.indexOf(picture) + 1);
  };
  const startFraming = (): void => {
    choose();
    setFrame(UNDRAWN);
  };

  return (
    <View style={[styles.halves, (width >= SIZE.spread || width > height) && styles.sideBySide]}>
      <View style={[styles.picture, frame && styles.enlarged]}>
        <View style={layout.fill}>
          <PictureStage
            key={picture.sheet}
            picture={picture}
            label={`Your ${noun}, with the words of each item outlined`}
            focus={(!frame && inView(openLines)) || inView(lines)}
            onTap={frame ? undefined : (at, reach) => choose(lineNear(lines, picture, at, reach))}
            onFrame={frame && setFrame}
          >
            {lit && lit !== UNDRAWN && <Spotlight frame={lit} />}
            <Marks picture={picture} marks={marksOf(rows, line ? undefined : openKey, page, picture)} />
            <Marks picture={picture} marks={chosenMarks(line ? [line] : framed, picture)} />
          </PictureStage>
          {pictures.length > 1 && <NextSheet sheet={picture.sheet} onPress={showNextSheet} />}
        </View>
        {frame ? (
          <FramingTools count={framed.length} onKeep={() => keep(framed)} onCancel={() => choose()} />
        ) : (
          <PictureTools
            pictured={pictured}
            onChooseLine={() => choose(openLines.findLast((one) => lines.includes(one)) ?? lines[0])}
            onFrame={startFraming}
          />
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.pages}
      >
        {line && (
          <LinePanel
            key={draft.text.slice(page.start + line.start, page.start + line.end)}
            preview={preview}
            page={page}
            line={line}
            target={rowFor(line, rows, openKey, page, picture)}
            onStep={(by) => choose(lines.at((lines.indexOf(line) + by) % lines.length))}
            onKeep={keep}
            onClose={() => choose()}
          />
        )}
        <Page style={styles.review}>
          <Review preview={preview} />
        </Page>
        <RunsLine namesCost={false} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, marginBottom: -SPACE.sm },
  sideBySide: { flexDirection: 'row', gap: SPACE.pageGap },
  picture: { flex: 1, gap: SPACE.xs, paddingBottom: SPACE.xs },
  enlarged: { flex: 3 },
  pages: { gap: SPACE.md, paddingBottom: SPACE.md },
  review: { paddingTop: SPACE.hair },
});
