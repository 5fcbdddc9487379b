import { Component, type ReactNode } from 'react';

import { ErrorPage } from './error-page';

/** Keeps a fault in one screen from closing the app, and with it any save in progress. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <ErrorPage kind="crash" onRetry={() => this.setState({ crashed: false })} />;
  }
}
