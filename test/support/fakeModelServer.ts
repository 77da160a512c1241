import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { onTestFinished } from 'vitest';

import { createModelServer } from '../../server/src/modelServer/client';

/**
 * Starts a chat-completions server on loopback for the current test. `createReply(requestBody)` returns
 * the model's output: a string is sent verbatim, a Response replaces the HTTP response, and any other
 * value is serialized as JSON.
 */
export async function startFakeModelServer(createReply, { timeoutMs = 30_000 } = {}) {
  const requests = [];
  const app = new Hono().post('/v1/chat/completions', async (context) => {
    const requestBody = await context.req.json();
    requests.push(requestBody);
    const reply = await createReply(requestBody);
    if (reply instanceof Response) return reply;
    const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
    return context.json({ choices: [{ message: { role: 'assistant', content } }] });
  });
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { requests, baseUrl, modelServer: createModelServer({ baseUrl, model: 'test-model', timeoutMs }) };
}
