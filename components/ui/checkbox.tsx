import type { ReactNode } from 'react';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** `tint` where a tick means chosen, and not done. */
  tone?: 'done' | 'tint';
  /** Words beside a smaller box, which tick it too. */
  children?: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, tone = 'done', children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <BouncyCheckbox
      TouchableComponent={Tappable}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      onPress={() => onChange(!isChecked)}
      disableText={!children}
      textComponent={children}
      size={children ? SIZE.smallIcon + SIZE.boldLine : SIZE.checkbox}
      fillColor={isChecked ? colors[tone] : colors.pencil}
      iconComponent={isChecked ? <Icon name="check" color="page" size={SIZE.smallIcon} /> : undefined}
      style={children ? styles.worded : styles.target}
      iconStyle={styles.box}
      innerIconStyle={styles.outline}
    />
  );
}

const useStyles = themedStyles(() => ({
  target: { width: SIZE.target, height: SIZE.target, justifyContent: 'center' },
  worded: { minHeight: SIZE.target, justifyContent: 'flex-start', gap: SPACE.sm, paddingRight: SPACE.xs },
  box: { borderRadius: RADIUS.mark },
  outline: { borderRadius: RADIUS.mark, borderWidth: SIZE.boldLine },
}));
