import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Button,
  DetailGrid,
  EmptyPlaceholder,
  ScreenLayout,
  SectionHeader,
  SegmentedControl,
  Surface,
} from '../../components/ui';
import {findRouteDetails, type RouteDetails} from '../../database/routes';
import {groupByAsset} from '../../domain/routes';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePermission, useSession} from '../../hooks/useSession';
import {useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {PointRow} from '../shared/PointRow';
import {RecordScreen} from '../shared/RecordScreen';
import {GroupedList} from './components/GroupedList';
import {PastRunRow} from './components/PastRunRow';
import {RouteMenu} from './components/RouteMenu';
import {describeRoute, formatDueDate} from './routeText';
import {scheduleRoute} from './useSiteRoutes';
import {useStartRun} from './useStartRun';

const VIEWS = ['points', 'pastRuns'] as const;

function RouteFacts({details}: {details: RouteDetails}) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {clock} = useSession();
  const {daysUntilDue, lastFinishedAt} = scheduleRoute(
    details,
    clock.getTime(),
  );
  return (
    <Surface>
      <DetailGrid
        details={[
          daysUntilDue !== null && {
            label: t('routes.detail.nextRun'),
            value: formatDueDate(daysUntilDue, t),
            color: daysUntilDue < 0 ? 'warning' : 'text',
          },
          {
            label: t('routes.detail.lastRun'),
            value: lastFinishedAt
              ? formatRelativeDay(lastFinishedAt)
              : t('routes.neverWalked'),
          },
        ]}
      />
    </Surface>
  );
}

function RouteOverview({details}: {details: RouteDetails}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useSession();
  const canEdit = usePermission('editRoutes');
  const startRun = useStartRun();
  const [view, setView] = useState<(typeof VIEWS)[number]>('points');
  const {route, points, runs} = details;
  const hasActiveRun = runs.some(
    ({run}) => run.userId === userId && run.finishedAt === null,
  );
  const listHeader = (
    <>
      <RouteFacts details={details} />
      <SegmentedControl
        label={t('routes.detail.view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`routes.detail.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <AppBar
          title={route.name}
          subtitle={describeRoute(details, t)}
          onBack={navigation.goBack}>
          {canEdit && <RouteMenu route={route} />}
        </AppBar>
      }
      footer={
        <Button
          grow
          icon={Play}
          label={t(
            hasActiveRun ? 'routes.detail.resume' : 'routes.detail.start',
          )}
          disabled={points.length === 0 && !hasActiveRun}
          onPress={() => startRun(route.id)}
        />
      }>
      {view === 'points' ? (
        <GroupedList
          header={listHeader}
          groups={groupByAsset(points).map(group => ({
            header: <SectionHeader title={group.asset.name} />,
            items: group.points,
          }))}
          getKey={({point}) => point.id}
          renderItem={treePoint => (
            <PointRow
              treePoint={treePoint}
              onPress={() =>
                navigation.navigate('PointDetail', {
                  pointId: treePoint.point.id,
                })
              }
            />
          )}
          placeholder={
            <EmptyPlaceholder
              icon={RouteOff}
              tone="neutral"
              title={t('routes.detail.noPoints')}
              message={t('routes.detail.noPointsHint')}
            />
          }
        />
      ) : (
        <GroupedList
          header={listHeader}
          groups={[{items: runs}]}
          getKey={({run}) => run.id}
          renderItem={entry => <PastRunRow {...entry} />}
          placeholder={
            <EmptyPlaceholder
              icon={Flag}
              title={t('routes.detail.noRuns')}
              message={t('routes.detail.noRunsHint')}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}

export function RouteDetailScreen({
  route,
}: RootScreenProps<'RouteDetail'>): ReactElement {
  const {t} = useTranslation();
  return (
    <RecordScreen
      result={useLiveQuery(findRouteDetails, route.params.routeId)}
      missingTitle={t('routes.missing')}
      missingMessage={t('routes.missingHint')}>
      {details => <RouteOverview details={details} />}
    </RecordScreen>
  );
}
