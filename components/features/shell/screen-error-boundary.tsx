import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';

import { ActionButton, EmptyState, ScreenFrame } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

/** Confines a render error to its screen. The stores, and any unsaved edits in them, are preserved. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ScreenFailure onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ScreenFailure({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <ScreenFrame layout="fill">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        {navigation.canGoBack() && (
          <ActionButton label={t('common.crash.goBack')} onPress={navigation.goBack} />
        )}
        <ActionButton kind="secondary" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScreenFrame>
  );
}
