import maxBy from 'lodash/maxBy';
import Activity from 'lucide-react-native/icons/activity';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ScreenLayout, TextButton} from '../../../components/ui';
import {RPM_RANGE} from '../../../domain/fieldLimits';
import {useBluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useSensorScan} from '../../../hooks/useSensorScan';
import type {RememberedSensor} from '../../../redux/settings/slice';
import {useAppSelector} from '../../../redux/store';
import type {SensorErrorCode} from '../../../sensors/SensorLink';
import {useNumberValidator} from '../../shared/form/NumberField';
import {BluetoothNotice} from './BluetoothNotice';
import {
  CaptureSettingsPanel,
  type CaptureOptions,
} from './CaptureSettingsPanel';
import {SensorList} from './SensorList';

interface Props {
  header: ReactNode;
  errorCode: SensorErrorCode | null;
  nominalRpm: number | null;
  options: CaptureOptions;
  onChangeOptions: (options: CaptureOptions) => void;
  onCapture: (sensor: RememberedSensor) => void;
}

export function CaptureSetup({
  header,
  errorCode,
  nominalRpm,
  options,
  onChangeOptions,
  onCapture,
}: Props): ReactElement {
  const {t} = useTranslation();
  const access = useBluetoothAccess();
  const scan = useSensorScan('vibration', access === 'ready');
  const lastSensor = useAppSelector(
    state => state.settings.lastVibrationSensor,
  );
  const [chosenSensor, setChosenSensor] = useState<RememberedSensor | null>(
    null,
  );
  const rpmError = useNumberValidator({range: RPM_RANGE, isOptional: true})(
    options.typedRpm,
  );
  const sensor = chosenSensor ?? lastSensor ?? maxBy(scan.sensors, 'rssiDbm');
  const shownErrorCode = errorCode ?? scan.error?.code;

  if (access !== 'ready') {
    return (
      <ScreenLayout header={header}>
        <BluetoothNotice access={access} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          grow
          icon={errorCode ? RotateCw : Activity}
          label={t(errorCode ? 'common.retry' : 'capture.capture')}
          disabled={!sensor || rpmError !== undefined}
          onPress={() =>
            sensor && onCapture({deviceId: sensor.deviceId, name: sensor.name})
          }
        />
      }>
      {shownErrorCode && (
        <Banner
          tone="alarm"
          icon={BluetoothOff}
          title={t(`capture.error.${shownErrorCode}.title`)}
          message={t(`capture.error.${shownErrorCode}.hint`)}>
          {!errorCode && (
            <TextButton label={t('common.retry')} onPress={scan.restart} />
          )}
        </Banner>
      )}
      <SensorList
        sensors={scan.sensors}
        lastSensor={lastSensor}
        selectedId={sensor?.deviceId}
        onSelect={setChosenSensor}
      />
      <CaptureSettingsPanel
        options={options}
        onChange={onChangeOptions}
        nominalRpm={nominalRpm}
        rpmError={rpmError}
      />
    </ScreenLayout>
  );
}
