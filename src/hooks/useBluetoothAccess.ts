import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {BluetoothState} from '../sensors/SensorLink';
import {useServices} from './useServices';

export type BluetoothAccess =
  'checking' | 'ready' | 'denied' | 'off' | 'unsupported';

const ACCESS_BY_STATE: Record<BluetoothState, BluetoothAccess> = {
  unknown: 'checking',
  on: 'ready',
  off: 'off',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

/** Asks for the permission, and checks it again when the user returns from the settings. */
export function useBluetoothAccess(): BluetoothAccess {
  const {permissions, sensorLink} = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [state, setState] = useState<BluetoothState>('unknown');

  useEffect(() => {
    const handleError = () => setIsGranted(false);
    permissions.requestPermission('bluetooth').then(setIsGranted, handleError);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        permissions
          .checkPermission('bluetooth')
          .then(setIsGranted, handleError);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  useEffect(
    () => (isGranted ? sensorLink.watchState(setState) : undefined),
    [sensorLink, isGranted],
  );

  return isGranted === false ? 'denied' : ACCESS_BY_STATE[state];
}
