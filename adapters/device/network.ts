import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/adapters/types';

// By default NetInfo polls a third party's address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
