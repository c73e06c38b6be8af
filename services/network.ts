import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** An unknown state counts as online: trying the store costs nothing. */
  isOnline(): Promise<boolean>;
  /** Fires when a lost connection comes back, until the returned function is called. */
  onReconnect(listener: () => void): () => void;
}

let isConfigured = false;

/** By default NetInfo proves the connection by polling a web address. The app makes no request of its own. */
function netInfo(): typeof NetInfo {
  if (!isConfigured) NetInfo.configure({ reachabilityShouldRun: () => false });
  isConfigured = true;
  return NetInfo;
}

export const network: Network = {
  isOnline: async () => (await netInfo().refresh()).isConnected !== false,

  onReconnect(listener) {
    let wasOffline = false;
    return netInfo().addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected) listener();
      wasOffline = isConnected === false;
    });
  },
};
