import { addEventListener } from '@react-native-community/netinfo';

/** Calls `listener(isConnected)` on each network change, and returns the function that unsubscribes. */
export function subscribeToConnectivity(listener) {
  // isConnected is null while unknown.
  return addEventListener((state) => listener(state.isConnected !== false));
}
