import { Component, type ReactNode } from 'react';
import { ErrorView } from '../components/ui';

/** Offers to restart the navigation after a screen has thrown. The store and its outbox survive. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state = { error: undefined };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <ErrorView error={this.state.error} onRetry={() => this.setState({ error: undefined })} />
    );
  }
}
