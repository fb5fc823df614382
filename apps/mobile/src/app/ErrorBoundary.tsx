import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/controls/Button';
import { FailureScreen } from './FailureScreen';

/** Restarting mounts the children again, which reopens the account from its database. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="triangle-alert"
      title={t('start.crashTitle')}
      message={t('start.crashMessage')}
      footer={<Button label={t('start.restart')} onPress={onRestart} />}
    />
  );
}
