import {BleManager} from 'react-native-ble-plx';
import {createBleSensorLink} from './sensorLink';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  BleErrorCode: {LocationServicesDisabled: 601},
  ScanMode: {LowLatency: 2},
  State: {PoweredOn: 'PoweredOn'},
}));

let device;
let manager;

const flushPromises = () => new Promise(resolve => setTimeout(resolve));
const notifyMonitor = (...args) =>
  device.monitorCharacteristicForService.mock.calls[0][2](...args);
const notifyScan = (...args) =>
  manager.startDeviceScan.mock.calls[0][2](...args);

beforeEach(() => {
  device = {
    requestMTU: jest.fn(async () => device),
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    onDisconnected: jest.fn(() => ({remove: jest.fn()})),
    monitorCharacteristicForService: jest.fn(() => ({remove: jest.fn()})),
    readCharacteristicForService: jest.fn(async () => ({value: 'Ug=='})),
    cancelConnection: jest.fn(async () => device),
    isConnected: jest.fn(async () => true),
  };
  manager = {
    connectToDevice: jest.fn(async () => device),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

async function connectWithListener() {
  const listener = {onData: jest.fn(), onDisconnect: jest.fn()};
  (await createBleSensorLink().connect('id')).addListener(listener);
  return listener;
}

async function startScan() {
  const listener = {onSensor: jest.fn(), onError: jest.fn()};
  createBleSensorLink().scan('vibration', listener);
  await flushPromises();
  return listener;
}

it('creates no manager before the first use', () => {
  createBleSensorLink();

  expect(BleManager).not.toHaveBeenCalled();
});

it('lists a sensor that has only a local name', async () => {
  const {onSensor} = await startScan();

  notifyScan(null, {id: 'id', name: null, localName: 'TR-1', rssi: -50});

  expect(onSensor).toHaveBeenCalledWith({
    deviceId: 'id',
    name: 'TR-1',
    rssiDbm: -50,
  });
});

it('reports that location is switched off', async () => {
  const {onError} = await startScan();

  notifyScan({errorCode: 601, message: 'off'}, null);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'locationOff'}),
  );
});

it('does not start a scan that was stopped at once', async () => {
  createBleSensorLink().scan('vibration', {})();
  await flushPromises();

  expect(manager.startDeviceScan).not.toHaveBeenCalled();
});

it('connects when the phone refuses a larger MTU', async () => {
  device.requestMTU.mockRejectedValue(new Error('refused'));

  expect((await createBleSensorLink().connect('id')).batteryPercent).toBe(82);
});

it('connects to a sensor without a battery service', async () => {
  device.readCharacteristicForService.mockRejectedValue(new Error('missing'));

  expect((await createBleSensorLink().connect('id')).batteryPercent).toBeNull();
});

it('decodes each notification from base64', async () => {
  const {onData} = await connectWithListener();

  notifyMonitor(null, {value: 'AQID'});

  expect(onData).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
});

it('reports a drop once when the library reports it three times', async () => {
  const {onDisconnect} = await connectWithListener();

  notifyMonitor({errorCode: 201}, null);
  notifyMonitor({errorCode: 2}, null);
  device.onDisconnected.mock.calls[0][0]();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('fails to connect when the link drops during the setup', async () => {
  device.readCharacteristicForService.mockImplementation(async () => {
    notifyMonitor({errorCode: 201}, null);
    throw new Error('disconnected');
  });

  await expect(createBleSensorLink().connect('id')).rejects.toMatchObject({
    code: 'disconnected',
  });
});

it('disconnects from a device that has no temperature', async () => {
  device.readCharacteristicForService.mockRejectedValue(new Error('missing'));

  await expect(
    createBleSensorLink().readTemperature('id'),
  ).rejects.toMatchObject({code: 'protocol'});

  expect(device.cancelConnection).toHaveBeenCalled();
});
