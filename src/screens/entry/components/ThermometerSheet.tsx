import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Column,
  ModalSheet,
  type CloseSheet,
} from '../../../components/ui';
import {useBluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useSensorScan} from '../../../hooks/useSensorScan';
import {useServices} from '../../../hooks/useServices';
import {
  updateSettings,
  type RememberedSensor,
} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {SensorError} from '../../../sensors/SensorLink';
import {decodeTemperature} from '../../../sensors/temperature';
import {BluetoothNotice} from '../../capture/components/BluetoothNotice';
import {SensorErrorBanner} from '../../capture/components/SensorErrorBanner';
import {SensorList} from '../../capture/components/SensorList';

type Problem = 'disconnected' | 'unsupported' | 'unknownValue';

interface Props {
  onRead: (probe: {name: string; value: number}) => void;
  onClose: () => void;
}

export function ThermometerSheet({onRead, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {sensorLink} = useServices();
  const dispatch = useAppDispatch();
  const access = useBluetoothAccess();
  const scan = useSensorScan('temperature', access === 'ready');
  const lastThermometer = useAppSelector(
    state => state.settings.lastThermometer,
  );
  const [activeSensor, setActiveSensor] = useState<RememberedSensor | null>(
    null,
  );
  const [problem, setProblem] = useState<Problem | null>(null);

  async function readSensor(sensor: RememberedSensor, closeSheet: CloseSheet) {
    setActiveSensor(sensor);
    setProblem(null);
    try {
      const value = decodeTemperature(
        await sensorLink.readTemperature(sensor.deviceId),
      );
      if (value === null) {
        setProblem('unknownValue');
      } else {
        dispatch(updateSettings({lastThermometer: sensor}));
        closeSheet(() => onRead({name: sensor.name, value}));
      }
    } catch (error) {
      setProblem(
        error instanceof SensorError && error.code === 'protocol'
          ? 'unsupported'
          : 'disconnected',
      );
    } finally {
      setActiveSensor(null);
    }
  }

  return (
    <ModalSheet title={t('entry.readThermometer')} onClose={onClose}>
      {closeSheet =>
        access === 'ready' ? (
          <Column>
            {activeSensor && (
              <Banner title={t('entry.reading', {sensor: activeSensor.name})} />
            )}
            {problem && (
              <Banner
                tone="alarm"
                title={t(`entry.problem.${problem}.title`)}
                message={t(`entry.problem.${problem}.hint`)}
              />
            )}
            {scan.error && (
              <SensorErrorBanner
                code={scan.error.code}
                onRetry={scan.restart}
              />
            )}
            <SensorList
              sensors={scan.sensors}
              lastSensor={lastThermometer}
              selectedId={activeSensor?.deviceId}
              onSelect={sensor =>
                activeSensor ?? readSensor(sensor, closeSheet)
              }
            />
          </Column>
        ) : (
          <BluetoothNotice access={access} />
        )
      }
    </ModalSheet>
  );
}
