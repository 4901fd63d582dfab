import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/** "Online" means that our own server answers, whatever the rest of the internet does. */
export function watchReachability(healthUrl: string) {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // Null while a check is under way.
      if (typeof isInternetReachable === 'boolean') {
        setOnline(isInternetReachable);
      }
    }),
  );
}
