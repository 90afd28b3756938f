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
import {getPointHistory} from '../../database/pointHistory';
import {findPointContext, type PointContext} from '../../database/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import {useStartMeasurement} from '../entry/useStartMeasurement';
import {AsyncContent} from '../shared/AsyncContent';
import {RecordScreen} from '../shared/RecordScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {PointContent} from './components/PointContent';
import {PointMenu} from './components/PointMenu';
import {RaiseActionButton} from './components/RaiseActionButton';

function PointDetail({pointContext}: {pointContext: PointContext}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startMeasurement = useStartMeasurement();
  const refresh = useSyncRefresh();
  const {point, asset, areas} = pointContext;
  const result = useLiveQuery(getPointHistory, point.id, asset.id);
  const readings = result.data?.readings ?? [];
  const latestReading = readings.find(
    reading => reading.exclusionReason === null,
  );
  const icon = TECHNIQUE_ICONS[point.technique];
  const path = [...areas, asset].map(node => node.name).join(' › ');
  return (
    <ScreenLayout
      isScrollable={readings.length === 0}
      refresh={refresh}
      header={
        <AppBar title={point.name} subtitle={path} onBack={navigation.goBack}>
          <PointMenu
            pointContext={pointContext}
            latestReading={latestReading}
          />
        </AppBar>
      }
      footer={
        <>
          <Button
            grow={!latestReading}
            variant={latestReading ? 'secondary' : 'primary'}
            icon={icon}
            label={t('point.measure')}
            onPress={() => startMeasurement(point)}
          />
          <RaiseActionButton point={point} reading={latestReading} />
        </>
      }>
      <AsyncContent result={result}>
        {history =>
          history.readings.length === 0 ? (
            <EmptyPlaceholder
              icon={icon}
              title={t('point.noReadings')}
              message={t('point.noReadingsHint')}
            />
          ) : (
            <PointContent pointContext={pointContext} history={history} />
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
