import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <ScrollArea>
        <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
      </ScrollArea>
    </Screen>
  );
}
