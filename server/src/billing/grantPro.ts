import { localDateSchema } from '@hoopfed/core';
import { pino } from 'pino';
import { z } from 'zod';

import { createDatabase } from '../database/pool';
import { readDatabaseUrl } from '../settings';
import { grantPro } from './grants';

const USAGE = 'Usage: npm run grant-pro --workspace server -- <email or handle> <YYYY-MM-DD>';
const argumentsSchema = z.tuple([z.string(), localDateSchema]);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const [emailOrHandle, lastDate] = argumentsSchema.safeParse(process.argv.slice(2)).data ?? exitWithError(USAGE);
const database = createDatabase(readDatabaseUrl(), pino());
const profile = await grantPro({ database, clock: { getNow: () => new Date() } }, emailOrHandle, lastDate);
await database.end();

if (!profile) exitWithError(`No onboarded player has the e-mail address or handle "${emailOrHandle}"`);
console.log(`${profile.handle}: Pro ${profile.isPro ? 'is active until' : 'ended at'} ${profile.proUntil}`);
