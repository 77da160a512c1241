import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { createAxiosApi } from '../axiosApi';
import type { Services } from '../services';
import { createConnectivity } from './connectivity';

/** The services whose libraries work on every platform. */
export function createCommonServices(apiUrl: string): Pick<Services, 'api' | 'clock' | 'createId' | 'connectivity'> {
  return {
    api: createAxiosApi(apiUrl),
    clock: { getNow: () => new Date(), getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC' },
    createId: randomUUID,
    connectivity: createConnectivity(apiUrl),
  };
}
