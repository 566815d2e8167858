import { Component, type ReactNode } from 'react';

import { FaultScreen } from '../components/screens/FaultScreen';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Sits inside the store's provider, so a retry remounts the screens over the same records. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FaultScreen fault="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
