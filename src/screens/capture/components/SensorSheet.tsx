import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ModalSheet} from '../../../components/ui';
import type {BluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useSensorScan} from '../../../hooks/useSensorScan';
import {updateSettings} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {BluetoothNotice} from './BluetoothNotice';
import {SensorErrorBanner} from './SensorErrorBanner';
import {SensorList} from './SensorList';

interface Props {
  access: BluetoothAccess;
  onClose: () => void;
}

/** Scans for vibration sensors and remembers the chosen one. */
export function SensorSheet({access, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const scan = useSensorScan('vibration', access === 'ready');
  const lastSensor = useAppSelector(
    state => state.settings.lastVibrationSensor,
  );
  return (
    <ModalSheet title={t('capture.sensorSheet')} onClose={onClose}>
      {closeSheet =>
        access === 'ready' ? (
          <Column>
            {scan.error && (
              <SensorErrorBanner
                code={scan.error.code}
                onRetry={scan.restart}
              />
            )}
            <SensorList
              sensors={scan.sensors}
              lastSensor={lastSensor}
              selectedId={lastSensor?.deviceId}
              onSelect={sensor =>
                closeSheet(() =>
                  dispatch(updateSettings({lastVibrationSensor: sensor})),
                )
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
