import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {DevicePermission, Permissions} from '../Permissions';

const FIRST_BLUETOOTH_PERMISSION_API_LEVEL = 31;

function listSystemPermissions(permission: DevicePermission): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [permission === 'camera' ? IOS.CAMERA : IOS.BLUETOOTH];
  }
  if (permission === 'camera') {
    return [ANDROID.CAMERA];
  }
  return Platform.Version >= FIRST_BLUETOOTH_PERMISSION_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

async function checkPermission(permission: DevicePermission): Promise<boolean> {
  const statuses = await checkMultiple(listSystemPermissions(permission));
  // A device without Bluetooth has nothing to grant, and the sensor link reports it as unsupported.
  const isAccepted = (status: PermissionStatus) =>
    status === RESULTS.GRANTED ||
    (permission === 'bluetooth' && status === RESULTS.UNAVAILABLE);
  return Object.values(statuses).every(isAccepted);
}

export const permissions: Permissions = {
  checkPermission,
  async requestPermission(permission) {
    // On iOS the request answers "unavailable" while Bluetooth is off, so the check decides.
    await requestMultiple(listSystemPermissions(permission));
    return checkPermission(permission);
  },
  openSettings: () => openSettings('application'),
};
