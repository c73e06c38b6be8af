import NetInfo from '@react-native-community/netinfo';

// By default NetInfo proves the connection by polling a web address. The app makes no request of its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online: trying the store costs nothing. */
export const isOnline = async (): Promise<boolean> => (await NetInfo.refresh()).isConnected !== false;
