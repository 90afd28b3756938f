import type {DevicePermission} from '../../src/platform/Permissions';
import type {Services} from '../../src/platform/Services';
import {createSimulatedSensorLink} from '../sensor/simulatedSensorLink';
import type {DevControls} from './controls';

/** The radio, network and permission stand-ins that `controls` switches. */
export function createDeviceServices(
  controls: DevControls,
): Pick<Services, 'clock' | 'sensorLink' | 'networkMonitor' | 'permissions'> {
  async function checkPermission(permission: DevicePermission) {
    const {isCameraAllowed, isBluetoothAllowed} = controls.getState();
    return permission === 'camera' ? isCameraAllowed : isBluetoothAllowed;
  }

  return {
    clock: {getTime: () => new Date()},
    sensorLink: createSimulatedSensorLink(controls),
    networkMonitor: {
      watchConnection: listener =>
        controls.watch(state => state.isOnline, listener),
    },
    permissions: {
      checkPermission,
      requestPermission: checkPermission,
      openSettings: async () =>
        controls.setState({isBluetoothAllowed: true, isCameraAllowed: true}),
    },
  };
}
