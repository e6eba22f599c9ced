import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { Item } from '@/core/model/records';
import { doubtsAbout } from '@/core/shares/share';
import { themedStyles } from '@/hooks/use-theme';
import { useInboxStore } from '@/stores/shares/inbox-store';
import { Icon } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';

/** What was unclear in the share that a proposal came from. */
export function ProposalDoubts({ item }: { item: Item }): ReactNode {
  const styles = useStyles();
  const doubts = useInboxStore(({ shares }) => doubtsAbout(item, shares).join(' '));
  if (!doubts) return null;
  return (
    <Row style={styles.doubts}>
      <Icon name="help-circle" color="warning" size={SIZE.smallIcon} />
      <Text variant="small" style={layout.fill}>
        {doubts}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  doubts: {
    alignItems: 'flex-start',
    marginVertical: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.mark,
    backgroundColor: colors.warningWash,
  },
}));
