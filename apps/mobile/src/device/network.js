import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a Google address. Only our own server's answer matters here.
NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });

/** Calls back with whether the device has a network at all, now and on each change. */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
