import maxBy from 'lodash/maxBy';
import Activity from 'lucide-react-native/icons/activity';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListGroup, ScreenLayout} from '../../../components/ui';
import {RPM_RANGE} from '../../../domain/fieldLimits';
import type {Point} from '../../../domain/records';
import {useBluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useConnectedSensor} from '../../../hooks/useConnectedSensor';
import {useSensorScan} from '../../../hooks/useSensorScan';
import type {RememberedSensor} from '../../../redux/settings/slice';
import {useAppSelector} from '../../../redux/store';
import type {SensorErrorCode} from '../../../sensors/SensorLink';
import {useNumberValidator} from '../../shared/form/NumberField';
import {PointFacts} from '../../shared/PointFacts';
import {BluetoothNotice} from './BluetoothNotice';
import {
  CaptureSettingsPanel,
  type CaptureOptions,
} from './CaptureSettingsPanel';
import {SensorErrorBanner} from './SensorErrorBanner';
import {SensorList} from './SensorList';
import {SensorStatusRow} from './SensorStatusRow';

interface Props {
  header: ReactNode;
  point: Point;
  errorCode: SensorErrorCode | null;
  nominalRpm: number | null;
  options: CaptureOptions;
  /** A button before Capture. It stays when Bluetooth is unavailable. */
  secondaryButton?: ReactNode;
  onChangeOptions: (options: CaptureOptions) => void;
  onCapture: (sensor: RememberedSensor) => void;
}

export function CaptureSetup({
  header,
  point,
  errorCode,
  nominalRpm,
  options,
  secondaryButton,
  onChangeOptions,
  onCapture,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isConnected = useConnectedSensor() !== null;
  const access = useBluetoothAccess();
  // Android refuses a sixth scan within 30 s, so a connected sensor starts none.
  const [isChoosing, setIsChoosing] = useState(
    !isConnected || errorCode !== null,
  );
  const scan = useSensorScan('vibration', access === 'ready' && isChoosing);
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

  if (access !== 'ready' && !(access === 'checking' && isConnected)) {
    return (
      <ScreenLayout header={header} footer={secondaryButton}>
        <BluetoothNotice access={access} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          {secondaryButton}
          <Button
            grow
            icon={errorCode ? RotateCw : Activity}
            label={t(errorCode ? 'common.retry' : 'capture.capture')}
            disabled={!sensor || rpmError !== undefined}
            onPress={() =>
              sensor &&
              onCapture({deviceId: sensor.deviceId, name: sensor.name})
            }
          />
        </>
      }>
      {errorCode && <SensorErrorBanner code={errorCode} />}
      {!errorCode && scan.error && (
        <SensorErrorBanner code={scan.error.code} onRetry={scan.restart} />
      )}
      <PointFacts point={point} />
      {isChoosing ? (
        <SensorList
          sensors={scan.sensors}
          lastSensor={lastSensor}
          selectedId={sensor?.deviceId}
          onSelect={setChosenSensor}
        />
      ) : (
        <ListGroup>
          <SensorStatusRow
            access={access}
            sensor={lastSensor}
            onChange={() => setIsChoosing(true)}
          />
        </ListGroup>
      )}
      <CaptureSettingsPanel
        options={options}
        onChange={onChangeOptions}
        nominalRpm={nominalRpm}
        rpmError={rpmError}
      />
    </ScreenLayout>
  );
}
