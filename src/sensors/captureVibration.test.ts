import {createSimulatedSensorLink} from '../../dev/sensor/simulatedSensorLink';
import {createDevControls} from '../../dev/standIns/controls';
import {captureVibration} from './captureVibration';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startCapture(state, options) {
  const connection = await createSimulatedSensorLink(
    createDevControls(state),
  ).connect('simulated-2041');
  const onSettled = jest.fn();
  captureVibration(
    connection,
    {fmax: 1000, lines: 400, axis: 'H'},
    options,
  ).then(onSettled, onSettled);
  return {connection, onSettled};
}

it('completes a transfer whose chunks are 4.9 s apart', async () => {
  const {onSettled} = await startCapture({chunkIntervalMs: 4900});

  await jest.runAllTimersAsync();

  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({sensorId: 'TR-2041'}),
  );
});

it('fails 5 s after the last chunk', async () => {
  const {onSettled} = await startCapture({
    chunkIntervalMs: 100,
    isSensorStalled: true,
  });
  const lastChunkMs = 500;

  await jest.advanceTimersByTimeAsync(lastChunkMs + 4999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({code: 'disconnected'}),
  );
});

it('fails at once when the link drops', async () => {
  const {connection, onSettled} = await startCapture({});

  await connection.disconnect();

  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({code: 'disconnected'}),
  );
});

it('fails as cancelled when it is aborted', async () => {
  const controller = new AbortController();
  const {onSettled} = await startCapture({}, {signal: controller.signal});

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({code: 'cancelled'}),
  );
});
