import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow} from '../../../components/ui';
import type {BluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useConnectedSensor} from '../../../hooks/useConnectedSensor';
import {joinParts} from '../../../i18n/format';
import type {RememberedSensor} from '../../../redux/settings/slice';

interface Props {
  access: BluetoothAccess;
  sensor: RememberedSensor | null;
  onChange: () => void;
}

/** The chosen sensor and the state of its connection. */
export function SensorStatusRow({
  access,
  sensor,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const connectedSensor = useConnectedSensor();

  if (access !== 'ready' && access !== 'checking') {
    return (
      <ListRow
        hasChevron
        icon={BluetoothOff}
        iconTone="neutral"
        title={t(`capture.access.${access}.title`)}
        subtitle={t('capture.noSensorHint')}
        onPress={onChange}
      />
    );
  }

  const isConnected =
    connectedSensor !== null && connectedSensor.deviceId === sensor?.deviceId;
  const percent = connectedSensor?.connection.batteryPercent ?? null;
  const connectionText = isConnected
    ? joinParts([
        t('capture.connected'),
        percent !== null && t('capture.battery', {percent}),
      ])
    : t('capture.notConnected');
  const label = t(sensor ? 'capture.changeSensor' : 'capture.chooseSensor');
  return (
    <ListRow
      icon={isConnected ? Bluetooth : BluetoothSearching}
      iconTone={isConnected ? 'brand' : 'neutral'}
      title={sensor?.name ?? t('capture.noSensor')}
      subtitle={sensor ? connectionText : t('capture.noSensorHint')}
      trailing={
        <AppText variant="control" color="brand">
          {label}
        </AppText>
      }
      trailingLabel={label}
      onPress={onChange}
    />
  );
}
