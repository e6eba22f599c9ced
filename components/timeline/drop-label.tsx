import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from '../ui/text';

/** Says where what is being dragged would land. */
export function DropLabel({ top, children }: { top: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Text testID="drop-label" variant="label" color="onSnackbar" numberOfLines={1} style={[styles.label, { top }]}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.snackbar,
    pointerEvents: 'none',
  },
}));
