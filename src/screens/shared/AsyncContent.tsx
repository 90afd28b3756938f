import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, LoadingPlaceholder} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AsyncResult} from '../../hooks/useLiveQuery';

interface Props<T> {
  result: AsyncResult<T>;
  errorTitle?: string;
  children: (data: T) => ReactNode;
}

/** Shows a placeholder while `result` loads, and its error with Retry if it fails. */
export function AsyncContent<T>({
  result,
  errorTitle,
  children,
}: Props<T>): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (result.error) {
    return (
      <EmptyPlaceholder
        icon={CloudAlert}
        tone="neutral"
        title={errorTitle ?? t('common.loadFailed')}
        message={getErrorMessage(result.error)}
        action={{label: t('common.retry'), onPress: result.retry}}
      />
    );
  }
  return result.data === undefined ? (
    <LoadingPlaceholder />
  ) : (
    <>{children(result.data)}</>
  );
}
