import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../ports/network';

export function createNativeNetwork(): Network {
  // The app's own requests show whether the server is reachable, so NetInfo need not probe a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (input, init) => fetch(input, init),
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
