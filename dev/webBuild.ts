import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'dist');

export interface WebBuildServer {
  url: string;
  close(): void;
}

/** Exports the dev entry as an optimized web bundle and serves it on a free loopback port. */
export async function serveWebBuild(): Promise<WebBuildServer> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const app = new Hono()
    .use(serveStatic({ root: OUTPUT_DIRECTORY }))
    .use(serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => void server.close() };
}
