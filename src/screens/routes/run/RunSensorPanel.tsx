import Zap from 'lucide-react-native/icons/zap';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, SwitchRow} from '../../../components/ui';
import {useBluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useServices} from '../../../hooks/useServices';
import {updateSettings} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {SensorSheet} from '../../capture/components/SensorSheet';
import {SensorStatusRow} from '../../capture/components/SensorStatusRow';

/** Keeps the chosen sensor connected while mounted, also below the screen of a point. */
export function RunSensorPanel(): ReactElement {
  const {t} = useTranslation();
  const {connectionManager} = useServices();
  const dispatch = useAppDispatch();
  const access = useBluetoothAccess();
  const {lastVibrationSensor, savesGoodCaptures} = useAppSelector(
    state => state.settings,
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const deviceId = access === 'ready' ? lastVibrationSensor?.deviceId : null;

  useEffect(() => connectionManager.retain(), [connectionManager]);
  useEffect(
    () => (deviceId ? connectionManager.keepConnected(deviceId) : undefined),
    [connectionManager, deviceId],
  );

  return (
    <>
      <ListGroup>
        <SensorStatusRow
          access={access}
          sensor={lastVibrationSensor}
          onChange={() => setIsChoosing(true)}
        />
        <SwitchRow
          icon={Zap}
          title={t('routes.run.autoSave')}
          subtitle={t('routes.run.autoSaveHint')}
          value={savesGoodCaptures}
          onChange={value =>
            dispatch(updateSettings({savesGoodCaptures: value}))
          }
        />
      </ListGroup>
      {isChoosing && (
        <SensorSheet access={access} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
