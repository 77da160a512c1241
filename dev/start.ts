import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { pino } from 'pino';

import { createSmtpMailer } from '../server/src/accounts/mailer';
import { loadFoodTable } from '../server/src/foods/foodTable';
import { createBuiltInReader } from '../server/src/reader/builtInReader';
import { DEFAULT_API_PORT, DEFAULT_EXPO_PORT } from './ports';
import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './server/database';
import { createDevDependencies, startDevServer } from './server/devServer';
import { createFakePlateReader } from './server/fakePlateReader';
import { startMailbox } from './server/mailbox';

const { values: options } = parseArgs({
  options: {
    'api-port': { type: 'string', default: String(DEFAULT_API_PORT) },
    'app-port': { type: 'string', default: String(DEFAULT_EXPO_PORT) },
    'dev-client': { type: 'boolean', default: false },
    'fake-reader': { type: 'boolean', default: false },
  },
});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(optionName: 'api-port' | 'app-port'): Promise<number> {
  const port = Number(options[optionName]);
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is in use: stop the program that holds it, or run "npm run dev -- --${optionName} ${port + 1}".`,
    ),
  );
  await once(probe.close(), 'close');
  return port;
}

async function requireDatabase(): Promise<string> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgresql://user:password@host/database.`,
    ),
  );
  return databaseUrl;
}

function startExpo(appPort: number, apiPort: number): ChildProcess {
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(appPort), options['dev-client'] ? '--dev-client' : '--go'],
    {
      cwd: fileURLToPath(new URL('.', import.meta.url)),
      stdio: 'inherit',
      // Offline mode needs no Expo account or internet access. EXPO_OFFLINE=0 turns it off.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    },
  );
}

function printInstructions(appPort: number, apiPort: number): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  console.log(`
Hoopfed is starting. Press Ctrl-C to stop it.
  Browser  http://localhost:${appPort}
  Phone    exp://${lanAddress ?? '<this computer>'}:${appPort} in Expo Go, on the same network
           (if it asks you to sign in: npx expo login, then EXPO_OFFLINE=0 npm run dev)
  API      http://localhost:${apiPort}/openapi.json

Sign-up codes are printed here. Test logins, with the password ${TEST_PASSWORD}:
${TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(20)}${description}`).join('\n')}
`);
}

const apiPort = await requireFreePort('api-port');
const appPort = await requireFreePort('app-port');
const databaseUrl = await requireDatabase();
console.log('Preparing the database and the test logins…');
const mailbox = await startMailbox(({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`));
const dependencies = await createDevDependencies(databaseUrl, {
  logger: pino({ level: 'warn' }),
  mailer: createSmtpMailer(mailbox.smtpUrl, 'Hoopfed <codes@hoopfed.test>'),
  plateReader: options['fake-reader']
    ? createFakePlateReader()
    : createBuiltInReader({ foods: loadFoodTable(), workerCount: 1 }),
});
await seedTestLogins(dependencies);
await startDevServer(dependencies, { port: apiPort });
printInstructions(appPort, apiPort);

const expo = startExpo(appPort, apiPort);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
process.on('exit', () => expo.kill());
// The API, the mailbox and the reader run in this process and end with it.
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
