import type NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import type { NetworkType } from '../../domain/types';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

/** A connection of unknown cost counts as cellular, so that the app asks before it downloads. */
function getNetworkType({ type, isConnected, details }: NetInfoState): NetworkType {
  if (isConnected === false) {
    return 'offline';
  }
  return type !== 'cellular' && details?.isConnectionExpensive === false ? 'wifi' : 'cellular';
}

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure' | 'fetch'>,
): NetworkMonitor {
  // By default NetInfo requests a Google URL every minute on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getNetworkType: async () => getNetworkType(await netInfo.fetch()),
    subscribe: listener => {
      let previousType: NetworkType | null = null;
      // NetInfo also reports the current state to a new listener, and each change of signal strength.
      return netInfo.addEventListener(state => {
        const networkType = getNetworkType(state);
        const hasChanged = previousType !== null && networkType !== previousType;
        previousType = networkType;
        if (hasChanged) {
          listener(networkType);
        }
      });
    },
  };
}
