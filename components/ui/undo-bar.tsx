import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { takeUndo, useUndoStore } from '@/stores/undo-store';
import { Tappable } from './tappable';
import { Text } from './text';

export function UndoBar(): ReactNode {
  const styles = useStyles();
  const message = useUndoStore((state) => state.offer?.message);
  if (!message) return null;
  return (
    <View role="status" style={styles.bar}>
      <Text variant="small" color="onSnackbar" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Tappable onPress={takeUndo} style={styles.action}>
        <Text variant="strong" color="snackbarAction">
          Undo
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.snackbar,
    boxShadow: SHADOW.page,
  },
  message: { flex: 1, marginLeft: SPACE.lg, marginVertical: SPACE.sm },
  action: { paddingHorizontal: SPACE.lg },
}));
