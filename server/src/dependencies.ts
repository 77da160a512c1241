import type { Logger } from 'pino';

import type { AppleClient } from './accounts/appleClient';
import type { Mailer } from './accounts/mailer';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { Database } from './database/pool';
import type { FoodTable } from './foods/foodTable';
import type { RateLimiter } from './http/rateLimiter';
import type { ModelServer } from './modelServer/client';
import type { PlateReader } from './reader/plateReader';

export interface Clock {
  getNow(): Date;
}

/** Every external effect of the server. An entry point supplies the implementations. */
export interface AppDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  foods: FoodTable;
  plateReader: PlateReader;
  modelServer: ModelServer | null;
  apple: AppleClient | null;
  purchaseVerifier: PurchaseVerifier | null;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
}
