import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, ScreenLayout} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';

function CrashScreen({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ScreenLayout>
      <EmptyPlaceholder
        icon={TriangleAlert}
        tone="neutral"
        title={t('common.crashTitle')}
        message={`${getErrorMessage(error)}\n\n${t('common.crashMessage')}`}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </ScreenLayout>
  );
}

interface State {
  error: unknown;
}

export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {error: null};

  static getDerivedStateFromError(error: unknown): State {
    return {error};
  }

  render(): ReactNode {
    const {error} = this.state;
    return error ? (
      <CrashScreen error={error} onRetry={() => this.setState({error: null})} />
    ) : (
      this.props.children
    );
  }
}
