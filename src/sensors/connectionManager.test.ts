import {createSimulatedSensorLink} from '../../dev/sensor/simulatedSensorLink';
import {createDevControls} from '../../dev/standIns/controls';
import {createConnectionManager, RECONNECT_DELAY_MS} from './connectionManager';
import {SensorError} from './SensorLink';

let link;
let manager;

beforeEach(() => {
  jest.useFakeTimers();
  link = createSimulatedSensorLink(createDevControls());
  jest.spyOn(link, 'connect');
  manager = createConnectionManager(link);
});

afterEach(() => jest.useRealTimers());

async function dropConnection() {
  await jest.advanceTimersByTimeAsync(0);
  await manager.getConnectedSensor().connection.disconnect();
}

it('keeps the connection open while one retainer is left', async () => {
  manager.retain();
  const release = manager.retain();
  await manager.connect('first');

  release();
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.getConnectedSensor()).not.toBeNull();
});

it('closes the connection when the last retainer releases it', async () => {
  const release = manager.retain();
  await manager.connect('first');

  release();
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.getConnectedSensor()).toBeNull();
});

describe('keepConnected', () => {
  it('reconnects after a drop', async () => {
    manager.keepConnected('first');
    await dropConnection();

    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    expect(manager.getConnectedSensor().deviceId).toBe('first');
  });

  it('retries a failed connection attempt', async () => {
    link.connect.mockRejectedValueOnce(
      new SensorError('disconnected', 'connect timed out'),
    );
    manager.keepConnected('first');

    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    expect(manager.getConnectedSensor().deviceId).toBe('first');
  });

  it('does not replace a connection to another sensor', async () => {
    manager.keepConnected('first');
    await dropConnection();
    await manager.connect('second');

    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    expect(manager.getConnectedSensor().deviceId).toBe('second');
  });

  it('does not reconnect after it is stopped', async () => {
    const stop = manager.keepConnected('first');
    await dropConnection();

    stop();
    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    expect(link.connect).toHaveBeenCalledTimes(1);
  });
});
