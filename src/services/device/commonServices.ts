import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

import { createAxiosApi } from '../axiosApi';
import type { Services } from '../services';
import { createConnectivity } from './connectivity';

const TIME_ZONE_MAX_AGE_MS = 1000;

/** Caches the time zone briefly, because `getCalendars` is a blocking native call and every render asks for it. */
function createTimeZoneReader(): () => string {
  let timeZone = 'UTC';
  let readAtMs = -Infinity;
  return () => {
    if (Math.abs(Date.now() - readAtMs) > TIME_ZONE_MAX_AGE_MS) {
      timeZone = getCalendars()[0].timeZone ?? 'UTC';
      readAtMs = Date.now();
    }
    return timeZone;
  };
}

/** The services whose libraries work on every platform. */
export function createCommonServices(apiUrl: string): Pick<Services, 'api' | 'clock' | 'createId' | 'connectivity'> {
  return {
    api: createAxiosApi(apiUrl),
    clock: { getNow: () => new Date(), getTimeZone: createTimeZoneReader() },
    createId: randomUUID,
    connectivity: createConnectivity(apiUrl),
  };
}
