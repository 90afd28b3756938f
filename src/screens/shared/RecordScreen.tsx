import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {AppBar, EmptyPlaceholder, ScreenLayout} from '../../components/ui';
import type {AsyncResult} from '../../hooks/useLiveQuery';
import {AsyncContent} from './AsyncContent';

interface Props<T> {
  /** Its data is null if the record was deleted or is not on the phone. */
  result: AsyncResult<T | null>;
  missingTitle: string;
  missingMessage: string;
  children: (record: T) => ReactElement;
}

/** The loading, failed and deleted-elsewhere states of a screen about one record. */
export function RecordScreen<T>({
  result,
  missingTitle,
  missingMessage,
  children,
}: Props<T>): ReactElement {
  const navigation = useNavigation();
  if (result.data) {
    return children(result.data);
  }
  return (
    <ScreenLayout header={<AppBar title="" onBack={navigation.goBack} />}>
      <AsyncContent result={result}>
        {() => (
          <EmptyPlaceholder
            icon={SearchX}
            tone="neutral"
            title={missingTitle}
            message={missingMessage}
          />
        )}
      </AsyncContent>
    </ScreenLayout>
  );
}
