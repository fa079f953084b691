import NetInfo from '@react-native-community/netinfo';

// The default probe calls Google. Our socket already shows whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Also fires when the phone moves between Wi-Fi and mobile data. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
