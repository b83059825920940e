import { Component } from 'react';
import { i18n } from '../../utils/i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps a fault in one screen from taking the app down. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title={i18n.t('common.appName')}>
        <EmptyState
          icon="bandage-outline"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashHelp')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ failed: false }),
          }}
        />
      </Screen>
    );
  }
}
