import {fromByteArray, toByteArray} from 'base64-js';
import once from 'lodash/once';
import type {BleManager, Device} from 'react-native-ble-plx';
import {
  COMMAND_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  STREAM_CHARACTERISTIC_UUID,
} from '../../sensors/protocol';
import {
  SensorError,
  type ConnectionListener,
  type SensorConnection,
} from '../../sensors/SensorLink';

const CONNECT_TIMEOUT_MS = 10_000;
const REQUESTED_MTU = 247;
const BATTERY = {service: '180f', characteristic: '2a19'};
const TEMPERATURE = {service: '181a', characteristic: '2a6e'};

function throwDisconnected(error: Error): never {
  throw new SensorError('disconnected', error.message);
}

/** The library rejects if the link is already closed. */
async function closeLink(device: Device) {
  await device.cancelConnection().catch(() => {});
}

async function openLink(
  manager: BleManager,
  deviceId: string,
): Promise<Device> {
  const device = await manager
    .connectToDevice(deviceId, {timeout: CONNECT_TIMEOUT_MS})
    .catch(throwDisconnected);
  // Some phones refuse a larger MTU. The sensor then sends shorter chunks.
  await device.requestMTU(REQUESTED_MTU).catch(() => {});
  return device.discoverAllServicesAndCharacteristics().catch(async error => {
    await closeLink(device);
    return throwDisconnected(error);
  });
}

async function readValue(
  device: Device,
  {service, characteristic}: typeof BATTERY,
) {
  const {value} = await device.readCharacteristicForService(
    service,
    characteristic,
  );
  return toByteArray(value ?? '');
}

export async function connectVibrationSensor(
  manager: BleManager,
  deviceId: string,
): Promise<SensorConnection> {
  const device = await openLink(manager, deviceId);
  const listeners = new Set<ConnectionListener>();
  let isConnected = true;

  // A drop can be reported by the monitor twice and by the disconnect event.
  const handleDisconnect = once(() => {
    isConnected = false;
    subscriptions.forEach(subscription => subscription.remove());
    listeners.forEach(listener => listener.onDisconnect());
  });
  const subscriptions = [
    device.onDisconnected(() => handleDisconnect()),
    device.monitorCharacteristicForService(
      SERVICE_UUID,
      STREAM_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) {
          handleDisconnect();
        } else if (characteristic?.value) {
          const bytes = toByteArray(characteristic.value);
          listeners.forEach(listener => listener.onData?.(bytes));
        }
      },
    ),
  ];
  // The monitor never reports that it is subscribed. This read is queued behind the subscription.
  const batteryPercent = await readValue(device, BATTERY).then(
    bytes => bytes.at(0) ?? null,
    () => null,
  );
  if (!isConnected) {
    await closeLink(device);
    throw new SensorError(
      'disconnected',
      `link to ${deviceId} dropped during setup`,
    );
  }

  return {
    batteryPercent,
    async writeCommand(bytes) {
      await device
        .writeCharacteristicWithResponseForService(
          SERVICE_UUID,
          COMMAND_CHARACTERISTIC_UUID,
          fromByteArray(bytes),
        )
        .catch(throwDisconnected);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async disconnect() {
      await closeLink(device);
      handleDisconnect();
    },
  };
}

export async function readTemperature(
  manager: BleManager,
  deviceId: string,
): Promise<Uint8Array> {
  const device = await openLink(manager, deviceId);
  try {
    return await readValue(device, TEMPERATURE);
  } catch (error) {
    const code = (await device.isConnected()) ? 'protocol' : 'disconnected';
    throw new SensorError(code, `reading characteristic 2a6e failed: ${error}`);
  } finally {
    await closeLink(device);
  }
}
