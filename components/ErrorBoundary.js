// Shows `renderFallback(error, clearError)` once rendering `children` has thrown.
import { Component } from 'react';

export class ErrorBoundary extends Component {
  state = { error: undefined };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return this.props.renderFallback(this.state.error, () => this.setState({ error: undefined }));
  }
}
