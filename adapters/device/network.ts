import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '@/adapters/types';

// By default NetInfo polls a third party's address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS delivers no network events to a suspended app.
    const resumption = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      resumption.remove();
    };
  },
};
