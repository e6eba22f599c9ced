import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { PreviewRow } from '@/core/capture/preview';
import { needsCheck, type RowSection, sectionsOf } from '@/core/capture/review/sections';
import type { ShownPreview } from '@/hooks/use-preview';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { PreviewContext, RowsOwnerContext, useWholePreview } from './contexts';
import { RowLine } from './row-line';

const LOOKS: Record<RowSection['kind'], { title: string; firstCount: number }> = {
  check: { title: 'To check', firstCount: 12 },
  unsure: { title: 'Meant for you?', firstCount: 12 },
  change: { title: 'Changes to your plan', firstCount: 20 },
  new: { title: 'New', firstCount: 24 },
  owner: { title: 'Actions', firstCount: 10 },
  maybe: { title: 'Maybe', firstCount: 6 },
  settled: { title: 'Nothing to do', firstCount: 4 },
};
const MORE_AT_A_TIME = 30;
/** On every line of a long list, "Fits" would say nothing. */
const MOST_ROWS_SAID_TO_FIT = 4;

function OnlyTheirs({ owner }: { owner: string }): ReactNode {
  const { editRows } = use(RowsOwnerContext);
  const owned = useWholePreview().rows.filter(({ item, effect }) => item.owner && effect.kind === 'add');
  const isTheirs = ({ item }: PreviewRow): boolean => item.owner === owner;
  if (owned.every(isTheirs)) return null;
  const isAlone = owned.every((row) => isTheirs(row) || !row.isIncluded) && owned.some((row) => row.isIncluded);
  const isWanted = (row: PreviewRow): boolean =>
    (isAlone || isTheirs(row)) && (row.isIncluded || row.match.standing === 'item');
  return (
    <Button
      kind="quiet"
      label={isAlone ? 'Everyone’s' : 'Only these'}
      aria-label={isAlone ? 'Include everyone’s actions' : `Only these: ${owner}`}
      onPress={() => editRows(owned.map((row) => [row.anchor, { included: isWanted(row) }]))}
    />
  );
}

function Section({
  section,
  isFirst,
  saysFits,
}: {
  section: RowSection;
  isFirst: boolean;
  saysFits: boolean;
}): ReactNode {
  const styles = useStyles();
  const { kind, owner, rows } = section;
  const [count, setCount] = useState(LOOKS[kind].firstCount);
  const isPressing = (kind === 'check' || kind === 'unsure') && rows.some(needsCheck);
  const title = owner ?? (kind === 'check' && !isPressing ? 'Checked' : LOOKS[kind].title);
  return (
    <View role="group" aria-label={title} style={styles.section}>
      {!(isFirst && kind === 'new') && (
        <Row style={owner ? styles.ownerHead : styles.head}>
          <Text
            variant="capitals"
            color={isPressing ? 'warning' : 'muted'}
            role="heading"
            aria-level={2}
            style={layout.fill}
          >
            {title}
          </Text>
          {owner !== null && <OnlyTheirs owner={owner} />}
        </Row>
      )}
      <View style={[styles.outline, rows.some(({ isIncluded }) => isIncluded) && styles.pencil]}>
        {rows.slice(0, count).map((row, index) => (
          <RowLine key={row.key} row={row} isFirst={index === 0} saysFits={saysFits} />
        ))}
      </View>
      {rows.length > count && (
        <Button
          kind="quiet"
          label={`Show more of the ${rows.length}`}
          onPress={() => setCount(count + MORE_AT_A_TIME)}
        />
      )}
    </View>
  );
}

export function RowList({ preview }: { preview: ShownPreview }): ReactNode {
  const sections = sectionsOf(preview.rows, preview.asRead);
  const saysFits = preview.asRead.filter(({ isIncluded }) => isIncluded).length <= MOST_ROWS_SAID_TO_FIT;
  return (
    <PreviewContext value={preview}>
      {sections.map((section) => (
        <Section
          key={`${section.kind} ${section.owner}`}
          section={section}
          isFirst={section === sections[0]}
          saysFits={saysFits}
        />
      ))}
    </PreviewContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { marginTop: SPACE.sm },
  head: { marginBottom: SPACE.xs },
  ownerHead: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs, minHeight: SIZE.target },
  outline: { borderWidth: SIZE.line, borderColor: colors.rule, borderRadius: RADIUS.control, overflow: 'hidden' },
  pencil: { borderStyle: 'dashed', borderColor: colors.pencil },
}));
