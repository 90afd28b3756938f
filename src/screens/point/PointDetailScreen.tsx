import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Button,
  EmptyPlaceholder,
  ScreenLayout,
  TECHNIQUE_ICONS,
} from '../../components/ui';
import {listCountedReadings} from '../../database/readings';
import {findPointContext, type PointContext} from '../../database/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import {AsyncContent} from '../shared/AsyncContent';
import {RecordScreen} from '../shared/RecordScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {ReadingView} from './components/ReadingView';
import {TrendPanel} from './components/TrendPanel';

const MAX_TREND_READING_COUNT = 200;

function PointDetail({pointContext}: {pointContext: PointContext}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {point, asset, areas} = pointContext;
  const result = useLiveQuery(
    listCountedReadings,
    point.id,
    MAX_TREND_READING_COUNT,
  );
  const refresh = useSyncRefresh();
  const icon = TECHNIQUE_ICONS[point.technique];
  const path = [...areas, asset].map(node => node.name).join(' › ');
  return (
    <ScreenLayout
      header={
        <AppBar title={point.name} subtitle={path} onBack={navigation.goBack} />
      }
      refresh={refresh}
      footer={
        point.technique === 'vibration' && (
          <Button
            grow
            icon={icon}
            label={t('point.measure')}
            onPress={() => navigation.navigate('Capture', {pointId: point.id})}
          />
        )
      }>
      <AsyncContent result={result}>
        {readings =>
          readings.length === 0 ? (
            <EmptyPlaceholder
              icon={icon}
              title={t('point.noReadings')}
              message={t('point.noReadingsHint')}
            />
          ) : (
            <>
              <ReadingView pointContext={pointContext} reading={readings[0]} />
              <TrendPanel point={point} readings={readings} />
            </>
          )
        }
      </AsyncContent>
    </ScreenLayout>
  );
}

export function PointDetailScreen({
  route,
}: RootScreenProps<'PointDetail'>): ReactElement {
  const {t} = useTranslation();
  const result = useLiveQuery(findPointContext, route.params.pointId);
  return (
    <RecordScreen
      result={result}
      missingTitle={t('point.missing')}
      missingMessage={t('point.missingHint')}>
      {pointContext => <PointDetail pointContext={pointContext} />}
    </RecordScreen>
  );
}
