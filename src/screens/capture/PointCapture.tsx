import {useNavigation} from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppBar, Badge} from '../../components/ui';
import type {PointContext} from '../../database/tree';
import {getCaptureSettings, getMachineData} from '../../domain/capture';
import type {Reading} from '../../domain/records';
import {useVibrationCapture} from '../../hooks/useVibrationCapture';
import {joinParts, useFormat} from '../../i18n/format';
import {useAppSelector} from '../../redux/store';
import {CaptureProgress} from './components/CaptureProgress';
import {CaptureReview} from './components/CaptureReview';
import type {CaptureOptions} from './components/CaptureSettingsPanel';
import {CaptureSetup} from './components/CaptureSetup';
import {useDraftSaving} from './useDraftSaving';

/** What a route run adds to a capture. */
export interface RunCaptureProps {
  routeRunId: string;
  subtitle: string;
  submitLabel: string;
  /** The speed typed for an earlier point of the asset. */
  typedRpm: number | null;
  /** True if the tap that opened the screen was a request to capture. */
  startsCapture: boolean;
  skipButton: ReactNode;
  headerButton: ReactNode;
}

interface Props {
  pointContext: PointContext;
  run?: RunCaptureProps;
  onSaved: (reading: Reading) => void;
}

/** The whole capture screen of one point: setup, progress and review. */
export function PointCapture({
  pointContext,
  run,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const navigation = useNavigation();
  const {lastVibrationSensor, savesGoodCaptures} = useAppSelector(
    state => state.settings,
  );
  const {point, asset} = pointContext;
  const {rpm} = getMachineData(point, asset);
  const [options, setOptions] = useState<CaptureOptions>({
    ...getCaptureSettings(point, rpm),
    typedRpm: run?.typedRpm ?? null,
  });
  const {state, start, reset} = useVibrationCapture(
    pointContext,
    run?.routeRunId ?? null,
  );
  const draft = state.phase === 'review' ? state.draft : null;
  const saving = useDraftSaving(
    draft,
    run !== undefined && savesGoodCaptures,
    onSaved,
  );

  const startRequestedCapture = useEffectEvent(() => {
    if (run?.startsCapture && lastVibrationSensor) {
      void start({...options, sensor: lastVibrationSensor});
    }
  });
  useEffect(() => startRequestedCapture(), []);

  const subtitle =
    run?.subtitle ??
    joinParts([
      asset.name,
      rpm !== null && t('common.rpm', {value: formatNumber(rpm)}),
    ]);
  const header = (
    <AppBar title={point.name} subtitle={subtitle} onClose={navigation.goBack}>
      {state.phase === 'setup' && run?.headerButton}
      {draft && (
        <View style={styles.sensorBadge}>
          <Badge tone="brand" icon={Bluetooth} label={draft.capture.sensorId} />
        </View>
      )}
    </AppBar>
  );
  switch (state.phase) {
    case 'setup':
      return (
        <CaptureSetup
          header={header}
          point={point}
          errorCode={state.errorCode}
          nominalRpm={rpm}
          options={options}
          secondaryButton={run?.skipButton}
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
      return saving.isAutomatic ? (
        <CaptureProgress
          header={header}
          title={t('capture.saving')}
          progress={1}
        />
      ) : (
        <CaptureReview
          header={header}
          pointContext={pointContext}
          draft={state.draft}
          saving={saving}
          submitLabel={run?.submitLabel ?? t('common.save')}
          onRetake={reset}
        />
      );
  }
}

const styles = StyleSheet.create({sensorBadge: {maxWidth: '32%'}});
