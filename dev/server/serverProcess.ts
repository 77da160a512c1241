import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { omitBy } from 'es-toolkit';

const PRODUCTION_ENTRY_URL = new URL('../../server/src/main.ts', import.meta.url);
/** These variables are not inherited, so that the child calls no outside host and always logs its address. */
const EXCLUDED_VARIABLE_PATTERN = /^(APPLE_|MODEL_SERVER_|LOG_LEVEL$)/;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  logLines: string[];
  /** Resolves with the exit code, or null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `entryUrl` in its own process on a free loopback port, and resolves once it logs its address. */
export async function startServerProcess(
  variables: Record<string, string>,
  entryUrl = PRODUCTION_ENTRY_URL,
): Promise<ServerProcess> {
  const inheritedVariables = omitBy(process.env, (_value, name) => EXCLUDED_VARIABLE_PATTERN.test(String(name)));
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entryUrl)], {
    env: { ...inheritedVariables, HOST: '127.0.0.1', PORT: '0', MAIL_FROM: 'codes@hoopfed.test', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`Server exited with code ${exitCode} before listening`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      const { address } = JSON.parse(line);
      if (address) resolve(address.port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}
