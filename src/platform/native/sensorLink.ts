import once from 'lodash/once';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import {SERVICE_UUID} from '../../sensors/protocol';
import {
  SensorError,
  type BluetoothState,
  type SensorLink,
} from '../../sensors/SensorLink';
import {connectVibrationSensor, readTemperature} from './bleConnection';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

function convertScanError(error: BleError): SensorError {
  const isLocationOff =
    error.errorCode === BleErrorCode.LocationServicesDisabled;
  return new SensorError(
    isLocationOff ? 'locationOff' : 'scanFailed',
    error.message,
  );
}

export function createBleSensorLink(): SensorLink {
  // Creating the manager shows the permission prompt on iOS, so it waits for the first use.
  const getManager = once(() => new BleManager());

  return {
    watchState(listener) {
      const subscription = getManager().onStateChange(
        state => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },
    scan(kind, {onSensor, onError}) {
      const manager = getManager();
      let isActive = true;

      function handleResult(error: BleError | null, device: Device | null) {
        const name = device?.localName ?? device?.name;
        if (error) {
          onError(convertScanError(error));
        } else if (device && name && device.rssi !== null) {
          onSensor({deviceId: device.id, name, rssiDbm: device.rssi});
        }
      }

      async function startScan() {
        // Starting does not end an earlier scan.
        await manager.stopDeviceScan();
        if (isActive) {
          // Many thermometers do not advertise their service, so that scan is not filtered.
          const serviceUuids = kind === 'vibration' ? [SERVICE_UUID] : [];
          const options = {
            scanMode: ScanMode.LowLatency,
            allowDuplicates: true,
          };
          await manager.startDeviceScan(serviceUuids, options, handleResult);
        }
      }

      startScan().catch(error => onError(convertScanError(error)));
      return () => {
        isActive = false;
        manager.stopDeviceScan().catch(() => {});
      };
    },
    connect: deviceId => connectVibrationSensor(getManager(), deviceId),
    readTemperature: deviceId => readTemperature(getManager(), deviceId),
  };
}
