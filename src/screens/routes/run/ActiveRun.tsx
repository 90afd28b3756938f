import {useIsFocused, useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Button,
  ScreenLayout,
  SectionHeader,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import type {RunDetails} from '../../../database/routeRuns';
import type {Node} from '../../../domain/records';
import {
  findNextPoint,
  listPendingAssetPoints,
  listPendingPoints,
  type RunPoint,
  type SkipReason,
} from '../../../domain/routeRuns';
import {
  getPointIds,
  groupByAsset,
  type AssetGroup,
} from '../../../domain/routes';
import {useConnectedSensor} from '../../../hooks/useConnectedSensor';
import {useSession} from '../../../hooks/useSession';
import {finishRun, skipPoints} from '../../../operations/routeRuns';
import {useOperation} from '../../shared/useOperation';
import {GroupedList} from '../components/GroupedList';
import {describeRunCounts} from '../routeText';
import {DeletedPointsBanner} from './DeletedPointsBanner';
import {MeasuredPointMenu} from './MeasuredPointMenu';
import {RunMenu} from './RunMenu';
import {RunPointRow} from './RunPointRow';
import {RunProgressBar} from './RunProgressBar';
import {RunSensorPanel} from './RunSensorPanel';
import {SkipButton} from './SkipButton';
import {SkipSheet} from './SkipSheet';

export function ActiveRun({details}: {details: RunDetails}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSession();
  const operation = useOperation();
  const isSensorConnected = useConnectedSensor() !== null;
  const [skippedAsset, setSkippedAsset] = useState<Node | null>(null);
  const [menuPoint, setMenuPoint] = useState<RunPoint | null>(null);
  const {run, route, points, counts} = details;
  const nextPoint = findNextPoint(points);

  function openPoint({point}: RunPoint, startsCapture = false) {
    navigation.navigate('RunPoint', {
      routeRunId: run.id,
      pointId: point.id,
      startsCapture,
    });
  }

  function skipAsset(asset: Node, reason: SkipReason) {
    const pointIds = getPointIds(listPendingAssetPoints(points, asset.id));
    operation.run(() => skipPoints(session, run.id, pointIds, reason));
  }

  function renderAssetHeader(group: AssetGroup<RunPoint>) {
    const total = group.points.length;
    return listPendingPoints(group.points).length > 0 ? (
      <SectionHeader
        title={group.asset.name}
        action={{
          label: t('routes.skip.skipAsset'),
          onPress: () => setSkippedAsset(group.asset),
        }}
      />
    ) : (
      <SectionHeader
        title={group.asset.name}
        detail={t('routes.run.assetProgress', {
          done: group.points.filter(({state}) => state === 'done').length,
          total,
        })}
      />
    );
  }

  const footer = nextPoint ? (
    <>
      <SkipButton progress={details} runPoint={nextPoint} />
      <Button
        grow
        icon={TECHNIQUE_ICONS[nextPoint.point.technique]}
        label={t(
          nextPoint.point.technique === 'vibration'
            ? 'routes.run.capturePoint'
            : 'routes.run.enterPoint',
          {name: nextPoint.point.name},
        )}
        onPress={() => openPoint(nextPoint, isSensorConnected)}
      />
    </>
  ) : (
    <Button
      grow
      icon={Flag}
      label={t('routes.run.finish')}
      isBusy={operation.isRunning}
      onPress={() => operation.run(() => finishRun(session, run.id))}
    />
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          <AppBar
            title={route.name}
            subtitle={describeRunCounts(counts, t)}
            onBack={navigation.goBack}>
            <RunMenu details={details} />
          </AppBar>
          <RunProgressBar counts={counts} />
        </>
      }
      footer={footer}>
      <GroupedList
        header={
          <>
            {points.some(({point}) => point.technique === 'vibration') && (
              <RunSensorPanel />
            )}
            <DeletedPointsBanner progress={details} />
          </>
        }
        groups={groupByAsset(points).map(group => ({
          header: renderAssetHeader(group),
          items: group.points,
        }))}
        revealedKey={isFocused ? nextPoint?.point.id : undefined}
        getKey={({point}) => point.id}
        renderItem={runPoint => (
          <RunPointRow
            runPoint={runPoint}
            isNext={runPoint === nextPoint}
            onPress={() =>
              runPoint.state === 'done'
                ? setMenuPoint(runPoint)
                : openPoint(runPoint)
            }
          />
        )}
      />
      {skippedAsset && (
        <SkipSheet
          title={t('routes.skip.title', {name: skippedAsset.name})}
          onSelect={reason => skipAsset(skippedAsset, reason)}
          onClose={() => setSkippedAsset(null)}
        />
      )}
      {menuPoint && (
        <MeasuredPointMenu
          runPoint={menuPoint}
          onMeasure={() => openPoint(menuPoint)}
          onClose={() => setMenuPoint(null)}
        />
      )}
    </ScreenLayout>
  );
}
