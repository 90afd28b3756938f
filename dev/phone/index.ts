/** The entry point of debug builds: native adapters, with the simulated sensors beside real ones. */
import 'react-native-get-random-values';
import {createApi} from '../../src/api/Api';
import {createNativeServices} from '../../src/platform/native';
import {registerApp} from '../../src/registerApp';
import type {SensorLink} from '../../src/sensors/SensorLink';
import {createSimulatedSensorLink} from '../sensor/simulatedSensorLink';
import {createDevControls} from '../standIns/controls';

const services = createNativeServices();
const nativeLink = services.sensorLink;
const simulatedLink = createSimulatedSensorLink(createDevControls());

function selectLink(deviceId: string): SensorLink {
  return deviceId.startsWith('simulated-') ? simulatedLink : nativeLink;
}

const sensorLink: SensorLink = {
  // An emulator has no Bluetooth, but can still use the simulated sensors.
  watchState: listener =>
    nativeLink.watchState(state =>
      listener(state === 'unsupported' ? 'on' : state),
    ),
  scan(kind, listener) {
    const stopFunctions = [
      nativeLink.scan(kind, {...listener, onError: console.warn}),
      simulatedLink.scan(kind, listener),
    ];
    return () => stopFunctions.forEach(stopScan => stopScan());
  },
  connect: deviceId => selectLink(deviceId).connect(deviceId),
  readTemperature: deviceId => selectLink(deviceId).readTemperature(deviceId),
};

registerApp({
  ...services,
  createApi,
  sensorLink,
  defaultServerUrl: 'http://localhost:8000',
});
