import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '@/adapters/device/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('reads the network state again when the app resumes', () => {
  network.subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
