import {useSyncExternalStore} from 'react';
import type {ConnectedSensor} from '../sensors/connectionManager';
import {useServices} from './useServices';

export function useConnectedSensor(): ConnectedSensor | null {
  const {connectionManager} = useServices();
  return useSyncExternalStore(
    connectionManager.subscribe,
    connectionManager.getConnectedSensor,
  );
}
