import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNetwork(netInfo: typeof NetInfo): Network {
  // Left alone, the library polls a Google server on iOS. Configuring drops listeners, so it comes first.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: listener =>
      netInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
