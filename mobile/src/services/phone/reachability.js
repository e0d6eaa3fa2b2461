import NetInfo from "@react-native-community/netinfo";

/**
 * Gives `subscribe(listener)`, which reports whether the school's server seems to be in reach. On
 * Android, NetInfo mixes the system's own verdict in, whatever `useNativeReachability` says.
 */
export function reachability(serverUrl) {
  // Left alone, NetInfo would ask a Google address.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, useNativeReachability: false });

  return (listener) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
    });
}
