import uniqBy from 'lodash/uniqBy';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import {joinParts, useFormat} from '../../../i18n/format';
import type {RememberedSensor} from '../../../redux/settings/slice';
import type {DiscoveredSensor} from '../../../sensors/SensorLink';

function getSignalIcon(rssiDbm: number) {
  if (rssiDbm >= -65) {
    return SignalHigh;
  }
  return rssiDbm >= -80 ? SignalMedium : SignalLow;
}

interface Props {
  sensors: DiscoveredSensor[];
  /** Listed even if it is not found, since a connected sensor does not advertise. */
  lastSensor: RememberedSensor | null;
  selectedId: string | undefined;
  onSelect: (sensor: RememberedSensor) => void;
}

export function SensorList({
  sensors,
  lastSensor,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const listedSensors = uniqBy(
    [...(lastSensor ? [lastSensor] : []), ...sensors],
    'deviceId',
  );
  return (
    <>
      <SectionHeader
        title={t('capture.sensorsNearby')}
        detail={t('capture.scanning')}
      />
      <ListGroup>
        {listedSensors.length === 0 && (
          <ListRow
            icon={BluetoothSearching}
            title={t('capture.searching')}
            subtitle={t('capture.searchingHint')}
          />
        )}
        {listedSensors.map(({deviceId, name}) => {
          const rssiDbm = sensors.find(
            sensor => sensor.deviceId === deviceId,
          )?.rssiDbm;
          return (
            <ListRow
              key={deviceId}
              icon={Bluetooth}
              title={name}
              subtitle={joinParts([
                deviceId === lastSensor?.deviceId && t('capture.lastUsed'),
                rssiDbm !== undefined &&
                  t('capture.signal', {rssi: formatNumber(rssiDbm)}),
              ])}
              trailing={
                rssiDbm !== undefined && (
                  <Icon icon={getSignalIcon(rssiDbm)} color="textSecondary" />
                )
              }
              isSelected={deviceId === selectedId}
              onPress={() => onSelect({deviceId, name})}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
