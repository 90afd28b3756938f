import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, useSnackbar} from '../../components/ui';
import {findPointContext, type PointContext} from '../../database/tree';
import {getCaptureSettings, getMachineData} from '../../domain/capture';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {useVibrationCapture} from '../../hooks/useVibrationCapture';
import {joinParts, useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import type {VibrationDraft} from '../../operations/prepareVibrationReading';
import {saveVibrationReading} from '../../operations/saveVibrationReading';
import type {Session} from '../../sync/session';
import {RecordScreen} from '../shared/RecordScreen';
import {useDiscardConfirmation} from '../shared/useDiscardConfirmation';
import {CaptureProgress} from './components/CaptureProgress';
import {CaptureReview} from './components/CaptureReview';
import type {CaptureOptions} from './components/CaptureSettingsPanel';
import {CaptureSetup} from './components/CaptureSetup';

function PointCapture({pointContext}: {pointContext: PointContext}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const {point, asset} = pointContext;
  const {rpm} = getMachineData(point, asset);
  const [options, setOptions] = useState<CaptureOptions>({
    ...getCaptureSettings(point, rpm),
    typedRpm: null,
  });
  const {state, start, reset} = useVibrationCapture(pointContext, null);
  const allowLeaving = useDiscardConfirmation(state.phase === 'review', {
    title: t('capture.discardTitle'),
    message: t('capture.discardMessage'),
    cancelLabel: t('capture.keep'),
  });

  async function saveDraft(draft: VibrationDraft) {
    await saveVibrationReading(session, draft);
    showSnackbar(t('capture.saved'));
    allowLeaving();
    navigation.goBack();
  }

  const subtitle = joinParts([
    asset.name,
    rpm !== null && t('common.rpm', {value: formatNumber(rpm)}),
  ]);
  const header = (
    <AppBar
      title={point.name}
      subtitle={subtitle}
      onClose={navigation.goBack}
    />
  );
  switch (state.phase) {
    case 'setup':
      return (
        <CaptureSetup
          header={header}
          errorCode={state.errorCode}
          nominalRpm={rpm}
          options={options}
          onChangeOptions={setOptions}
          onCapture={sensor => start({...options, sensor})}
        />
      );
    case 'connecting':
      return (
        <CaptureProgress
          header={header}
          title={t('capture.connecting', {sensor: state.sensor.name})}
          progress={0}
          onCancel={reset}
        />
      );
    case 'measuring':
      return (
        <CaptureProgress
          header={header}
          title={t('capture.measuring')}
          progress={state.progress}
          onCancel={reset}
        />
      );
    case 'review':
      return (
        <CaptureReview
          header={header}
          pointContext={pointContext}
          draft={state.draft}
          onRetake={reset}
          onSave={() => saveDraft(state.draft)}
        />
      );
  }
}

function loadPointContext({database}: Session, pointId: string) {
  return database.read(connection => findPointContext(connection, pointId));
}

export function CaptureScreen({
  route,
}: RootScreenProps<'Capture'>): ReactElement {
  const {t} = useTranslation();
  // The point is read once, so that its deletion on another phone cannot discard a capture.
  const result = useSessionLoad(loadPointContext, route.params.pointId);
  return (
    <RecordScreen
      result={result}
      missingTitle={t('point.missing')}
      missingMessage={t('point.missingHint')}>
      {pointContext => <PointCapture pointContext={pointContext} />}
    </RecordScreen>
  );
}
