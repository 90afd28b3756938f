import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ScreenLayout} from '../../components/ui';
import {findReadingContext} from '../../database/readingContext';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import {RecordScreen} from '../shared/RecordScreen';
import {ReadingView} from './components/ReadingView';

export function ReadingDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ReadingDetail'>): ReactElement {
  const {t} = useTranslation();
  const result = useLiveQuery(findReadingContext, route.params.readingId);
  return (
    <RecordScreen
      result={result}
      missingTitle={t('point.readingMissing')}
      missingMessage={t('point.readingMissingHint')}>
      {({pointContext, reading}) => (
        <ScreenLayout
          header={
            <AppBar
              title={pointContext.point.name}
              subtitle={pointContext.asset.name}
              onBack={navigation.goBack}
            />
          }>
          <ReadingView pointContext={pointContext} reading={reading} />
        </ScreenLayout>
      )}
    </RecordScreen>
  );
}
