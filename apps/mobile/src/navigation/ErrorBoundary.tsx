import { Component, type ReactNode } from 'react';

import { ErrorState, Screen } from '../design';
import { i18n } from '../i18n';

/** Replaces a screen that failed to render. Retry starts the navigation again with the same data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen testID="crash-screen">
        <ErrorState
          message={i18n.t('errors.unknown')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
