import {getBytes} from '../../src/domain/binary';
import type {Waveform} from '../../src/domain/capture';
import type {CaptureRequest} from '../../src/sensors/protocol';
import type {
  ConnectionListener,
  DiscoveredSensor,
  SensorConnection,
  SensorKind,
  SensorLink,
} from '../../src/sensors/SensorLink';
import type {DevControls, DevState} from '../standIns/controls';
import {createNotifications, decodeStartCommand} from './firmware';
import {
  DEFAULT_BEARING,
  SINE_FREQUENCY_HZ,
  synthesizeMachine,
  synthesizeTones,
} from './signals';

const SIMULATED_SENSORS: Record<SensorKind, DiscoveredSensor[]> = {
  vibration: [
    {deviceId: 'simulated-2041', name: 'TR-2041', rssiDbm: -48},
    {deviceId: 'simulated-1877', name: 'TR-1877', rssiDbm: -79},
  ],
  temperature: [{deviceId: 'simulated-probe', name: 'Probe 12', rssiDbm: -55}],
};

const UNKNOWN_TEMPERATURE = -0x8000;

function createWaveform({signal}: DevState, request: CaptureRequest): Waveform {
  switch (signal.kind) {
    case 'tones':
      return synthesizeTones(signal.tones, request);
    case 'sine':
      return synthesizeTones(
        [{frequencyHz: SINE_FREQUENCY_HZ, velocity: signal.velocity}],
        request,
      );
    case 'machine':
      return synthesizeMachine(
        {
          bearing: DEFAULT_BEARING,
          ...signal,
          axis: request.axis,
          seed: String(request.captureId),
        },
        request,
      );
    case 'recording':
      return {...signal, samples: Int16Array.from(signal.samples)};
  }
}

function createConnection(
  controls: DevControls,
  sensorId: string,
): SensorConnection {
  const listeners = new Set<ConnectionListener>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNotifications([bytes, ...remainder]: Uint8Array[]) {
    if (bytes) {
      timer = setTimeout(() => {
        listeners.forEach(listener => listener.onData?.(bytes));
        sendNotifications(remainder);
      }, controls.getState().chunkIntervalMs);
    }
  }

  return {
    batteryPercent: 82,
    async writeCommand(bytes) {
      clearTimeout(timer);
      const state = controls.getState();
      const request = decodeStartCommand(bytes);
      const notifications = createNotifications(
        request,
        createWaveform(state, request),
        sensorId,
      );
      sendNotifications(
        state.isSensorStalled
          ? notifications.slice(0, notifications.length / 2)
          : notifications,
      );
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async disconnect() {
      clearTimeout(timer);
      listeners.forEach(listener => listener.onDisconnect());
    },
  };
}

export function createSimulatedSensorLink(controls: DevControls): SensorLink {
  return {
    watchState: listener =>
      controls.watch(
        state => state.isBluetoothOn,
        isOn => listener(isOn ? 'on' : 'off'),
      ),
    scan(kind, {onSensor}) {
      const timer = setTimeout(() =>
        SIMULATED_SENSORS[kind].forEach(sensor => onSensor(sensor)),
      );
      return () => clearTimeout(timer);
    },
    connect: async deviceId =>
      createConnection(controls, deviceId.replace('simulated', 'TR')),
    async readTemperature() {
      const {temperatureCelsius} = controls.getState();
      return getBytes(
        Int16Array.of(
          temperatureCelsius === null
            ? UNKNOWN_TEMPERATURE
            : Math.round(temperatureCelsius * 100),
        ),
      );
    },
  };
}
