import i18next from 'i18next';
import { Component, type ReactElement, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, SPACING } from '../theme';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        artwork={{ icon: 'construct', palette: 'rust' }}
        title={i18next.t('common.crashTitle')}
        message={i18next.t('common.crashMessage')}
        action={{ title: i18next.t('common.tryAgain'), onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

type ErrorBoundaryProps = {
  children: ReactNode;
  /** Replaces the crash screen, for a section that may fail on its own. */
  fallback?: ReactNode;
  onError?: () => void;
};

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: colors.background },
}));
