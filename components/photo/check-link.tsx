import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { picturedAs, usePicturesStore } from '@/stores/photo/pictures-store';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { Print } from './thumbnail';

/** The way to the picture that a page was read from, for as long as the app has it. */
export function CheckLink({ pageId, onPress }: { pageId: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { pictures: [picture] = [], noun } = usePicturesStore(picturedAs(pageId)) ?? {};
  if (!picture) return null;
  const label = `Check against the ${noun}`;
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.link}>
      <Print photo={picture} longSide={SIZE.target} />
      <View style={layout.fill}>
        <Text variant="label" color="tint">
          {label}
        </Text>
        <Text variant="caption" color="muted">
          Correct it, or keep just a part
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" size={SIZE.smallIcon} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.desk,
  },
}));
