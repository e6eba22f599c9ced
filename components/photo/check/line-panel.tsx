import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { type DraftPage, pageIn } from '@/core/capture/draft/pages';
import type { Preview, PreviewRow } from '@/core/capture/preview';
import type { PlacedLine } from '@/core/model/page';
import { shifted } from '@/core/model/spans';
import { nameIn } from '@/core/photo/name-in';
import { type PartName, partsAround } from '@/core/photo/parts';
import { themedStyles } from '@/hooks/use-theme';
import { correctLine, makeItemOfLine, nameRow } from '@/stores/photo/check-page';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Input } from '../../ui/field';
import { layout, Row } from '../../ui/layout';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';

const KEEPING: Record<PartName, string> = {
  row: 'Only this row',
  column: 'Only this column',
  block: 'Only this part',
};

interface Props {
  preview: Preview;
  page: DraftPage;
  line: PlacedLine;
  /** The item that it would be the title or place of. */
  target: PreviewRow | undefined;
  onStep: (by: 1 | -1) => void;
  onKeep: (lines: PlacedLine[]) => void;
  onClose: () => void;
}

/** What can be done with a tapped line. */
export function LinePanel({ preview, page, line, target, onStep, onKeep, onClose }: Props): ReactNode {
  const styles = useStyles();
  const whole = pageIn(preview.draft.text, page);
  const words = whole.text.slice(line.start, line.end);
  const name = nameIn(preview.draft.text, shifted(line, page.start), preview.reading);
  const [typed, setTyped] = useState(words);
  const isRetyped = typed !== words;
  const correct = (): unknown => isRetyped && correctLine(page, line, typed);
  const closing = (act: () => void) => (): void => {
    act();
    onClose();
  };
  return (
    <Page role="group" aria-label="This line" style={styles.panel}>
      <Row gap="hair">
        <View style={layout.fill}>
          <Input
            aria-label="What this line says"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={correct}
            multiline
            blurOnSubmit
            returnKeyType="done"
            autoCorrect={false}
          />
        </View>
        {!isRetyped && <IconButton icon="x" color="muted" label="Done with this line" onPress={onClose} />}
      </Row>
      {isRetyped ? (
        <Row wrap>
          <Button kind="secondary" icon="check" label="Correct it" onPress={correct} />
          <Button kind="quiet" label="Leave it as it was" onPress={() => setTyped(words)} />
        </Row>
      ) : (
        <>
          <Row wrap gap="xs">
            {target && (
              <Chip
                label="Title"
                aria-label={`Title of ${target.item.title}`}
                onPress={closing(() => nameRow(target, 'title', name))}
              />
            )}
            {target && (
              <Chip
                label="Place"
                aria-label={`Place of ${target.item.title}`}
                onPress={closing(() => nameRow(target, 'place', name))}
              />
            )}
            <Chip label="New item" onPress={closing(() => makeItemOfLine(page, line))} />
            {partsAround(whole, line).map((part) => (
              <Chip key={part.name} isFaint label={KEEPING[part.name]} onPress={() => onKeep(part.lines)} />
            ))}
          </Row>
          <Row gap="hair" style={styles.foot}>
            <Text variant="caption" color="muted" numberOfLines={2} style={layout.fill}>
              {target ? `Title and Place go to “${target.item.title}”.` : 'Retype it if it was misread.'}
            </Text>
            <IconButton repeats icon="chevron-up" label="Line before" onPress={() => onStep(-1)} />
            <IconButton repeats icon="chevron-down" label="Line after" onPress={() => onStep(1)} />
          </Row>
        </>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { gap: SPACE.sm, paddingRight: SPACE.xs, borderLeftColor: colors.accent },
  foot: { marginVertical: -SPACE.sm },
}));
