import { createInterface } from 'node:readline';

import { z } from 'zod';

/** Maps each line of standard input to one JSON value. */
export interface TryCommand {
  processLine(line: string): unknown;
  close?(): Promise<void>;
}

interface TryCommandModule {
  createCommand(): TryCommand | Promise<TryCommand>;
}

const COMMAND_LOADERS = new Map<string, () => Promise<TryCommandModule>>([
  ['scan', () => import('./scan')],
  ['foods', () => import('./foods')],
  ['train', () => import('./train')],
  ['fuel', () => import('./fuel')],
]);

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function runCommand(commandName: string): Promise<void> {
  const loadCommand = COMMAND_LOADERS.get(commandName);
  if (!loadCommand) {
    console.error(`Usage: npm run -s try -- <${[...COMMAND_LOADERS.keys()].join('|')}> < input`);
    process.exitCode = 2;
    return;
  }
  const command = await (await loadCommand()).createCommand();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await command.processLine(line.trim())));
    } catch (error) {
      console.log(JSON.stringify({ error: describeError(error) }));
      process.exitCode = 1;
    }
  }
  await command.close?.();
}

void runCommand(process.argv[2]);
