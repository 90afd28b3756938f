import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, useSnackbar} from '../../components/ui';
import {findRunDetails} from '../../database/routeRuns';
import {findPointContext, type PointContext} from '../../database/tree';
import type {Reading} from '../../domain/records';
import {
  findNextPoint,
  findTypedRpm,
  listPendingPoints,
  type RunPoint,
  type RunProgress,
} from '../../domain/routeRuns';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useSession} from '../../hooks/useSession';
import {joinParts} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import type {Session} from '../../sync/session';
import {PointCapture} from '../capture/PointCapture';
import {ManualEntryForm} from '../entry/ManualEntryForm';
import {RecordScreen} from '../shared/RecordScreen';
import {useOperation} from '../shared/useOperation';
import {SkipButton} from './run/SkipButton';

interface RunStep {
  progress: RunProgress;
  runPoint: RunPoint;
  pointContext: PointContext;
}

function loadRunStep(
  {database}: Session,
  routeRunId: string,
  pointId: string,
): Promise<RunStep | null> {
  return database.read(async connection => {
    const progress = await findRunDetails(connection, routeRunId);
    const runPoint = progress?.points.find(({point}) => point.id === pointId);
    const pointContext = await findPointContext(connection, pointId);
    return progress && runPoint && pointContext
      ? {progress, runPoint, pointContext}
      : null;
  });
}

function RunStepView({
  step: {progress, runPoint, pointContext},
  route,
  navigation,
}: RootScreenProps<'RunPoint'> & {step: RunStep}) {
  const {t} = useTranslation();
  const {formatReading} = useMeasurementFormat();
  const {database, clock} = useSession();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();
  const {routeRunId, startsCapture} = route.params;
  const {point, asset, index, state} = runPoint;
  const advances =
    state === 'pending' && listPendingPoints(progress.points).length > 1;

  async function leavePoint() {
    const latest = await database.read(connection =>
      findRunDetails(connection, routeRunId),
    );
    const nextPoint = advances && findNextPoint(latest?.points ?? [], index);
    if (!navigation.isFocused()) {
      return;
    }
    if (nextPoint) {
      // The sensor has to be moved first, so the next capture waits for a tap.
      navigation.setParams({pointId: nextPoint.point.id, startsCapture: false});
    } else {
      navigation.goBack();
    }
  }

  function handleSaved(reading: Reading) {
    const value = formatReading(reading, point);
    showSnackbar(t('capture.savedValue', {point: point.name, value}));
    run(leavePoint);
  }

  const sharedProps = {
    routeRunId,
    subtitle: joinParts([
      asset.name,
      t('routes.run.position', {
        position: index + 1,
        total: progress.counts.total,
      }),
    ]),
    submitLabel: t(advances ? 'routes.run.saveAndNext' : 'common.save'),
  };
  const skipButton = state === 'pending' && (
    <SkipButton
      progress={progress}
      runPoint={runPoint}
      onSkipped={leavePoint}
    />
  );
  if (point.technique !== 'vibration') {
    return (
      <ManualEntryForm
        {...sharedProps}
        pointContext={pointContext}
        secondaryButton={skipButton}
        onSaved={handleSaved}
      />
    );
  }
  const actionButton = (
    <IconButton
      icon={ClipboardPlus}
      label={t('routes.run.raiseAction')}
      onPress={() =>
        navigation.navigate('ActionForm', {
          assetId: asset.id,
          pointId: point.id,
        })
      }
    />
  );
  return (
    <PointCapture
      pointContext={pointContext}
      run={{
        ...sharedProps,
        startsCapture,
        skipButton,
        headerButton: actionButton,
        typedRpm: findTypedRpm(progress.points, runPoint, clock.getTime()),
      }}
      onSaved={handleSaved}
    />
  );
}

/** The capture or entry screen of one point of a run. It moves on to the next point in place. */
export function RunPointScreen(
  props: RootScreenProps<'RunPoint'>,
): ReactElement {
  const {t} = useTranslation();
  const {routeRunId, pointId} = props.route.params;
  // The step is read once, so that a change on another phone cannot discard a measurement.
  const result = useSessionLoad(loadRunStep, routeRunId, pointId);
  return (
    <RecordScreen
      result={result}
      missingTitle={t('point.missing')}
      missingMessage={t('point.missingHint')}>
      {step => <RunStepView key={pointId} step={step} {...props} />}
    </RecordScreen>
  );
}
