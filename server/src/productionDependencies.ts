import type { Logger } from 'pino';

import { createAppleClient } from './accounts/appleClient';
import { createSmtpMailer } from './accounts/mailer';
import { createDatabase } from './database/pool';
import type { AppDependencies } from './dependencies';
import { loadFoodTable } from './foods/foodTable';
import { createRateLimiter } from './http/rateLimiter';
import { createModelServer } from './modelServer/client';
import { createBuiltInReader } from './reader/builtInReader';
import { createModelServerReader } from './reader/modelServerReader';
import type { Settings } from './settings';

const APPLE_BASE_URL = 'https://appleid.apple.com';

export function createProductionDependencies(settings: Settings, logger: Logger): AppDependencies {
  const database = createDatabase(settings.DATABASE_URL, logger);
  const foods = loadFoodTable();
  // The first search builds the index, which would otherwise block a player's request.
  foods.searchFoods('rice', 1);

  const modelServer =
    settings.modelServer &&
    createModelServer(
      {
        baseUrl: settings.modelServer.MODEL_SERVER_URL,
        model: settings.modelServer.MODEL_SERVER_MODEL,
        apiKey: settings.modelServer.MODEL_SERVER_API_KEY,
        timeoutMs: settings.modelServer.MODEL_SERVER_TIMEOUT_MS,
      },
      (error) => logger.warn({ reason: String(error) }, 'Model server request failed'),
    );
  const builtInReader = createBuiltInReader({
    foods,
    workerCount: settings.READER_WORKER_COUNT,
    onFailure: (error) => logger.error({ reason: String(error) }, 'Plate reader failed; scans stay pending'),
  });
  const apple =
    settings.apple &&
    createAppleClient({
      baseUrl: APPLE_BASE_URL,
      clientId: settings.apple.APPLE_CLIENT_ID,
      teamId: settings.apple.APPLE_TEAM_ID,
      keyId: settings.apple.APPLE_KEY_ID,
      privateKey: settings.apple.APPLE_PRIVATE_KEY,
      encryptionKey: settings.apple.APPLE_ENCRYPTION_KEY,
    });

  return {
    database,
    clock: { getNow: () => new Date() },
    logger,
    rateLimiter: createRateLimiter(database),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    foods,
    plateReader: modelServer ? createModelServerReader({ modelServer, foods, fallback: builtInReader }) : builtInReader,
    modelServer,
    apple,
    purchaseVerifier: null,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  };
}
