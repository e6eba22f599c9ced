import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/use-theme';
import { logError } from '@/services/log';
import { Announcement } from './announcement';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface Props {
  title: string;
  detail: string;
  onRetry: () => void;
}

export function Mishap({ title, detail, onRetry }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.desk}>
      <EmptyState icon="alert-circle" title={title} detail={detail}>
        <Button label="Try again" onPress={() => onRetry()} />
      </EmptyState>
      <Announcement>{title}</Announcement>
    </View>
  );
}

/** Shows a way back, in place of a blank screen, when what is inside fails to load or draw. */
export class MishapBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    logError('drawing a screen', error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Mishap
        title="This page couldn’t be shown"
        detail="Your plan and your draft are safe."
        onRetry={reloadAppAsync}
      />
    );
  }
}

const useStyles = themedStyles(({ colors }) => ({
  desk: { flex: 1, justifyContent: 'center', backgroundColor: colors.desk },
}));
