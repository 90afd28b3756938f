import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe calls a third party, and fails on a plant network without internet.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
