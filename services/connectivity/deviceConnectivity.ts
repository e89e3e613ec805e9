import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(): Connectivity {
  // The default reachability check polls a Google address; the app calls only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
