import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services';

/** Points NetInfo's reachability probe at `apiUrl`. By default it probes a Google address on iOS. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return { subscribe: (listener) => NetInfo.addEventListener(() => listener()) };
}
