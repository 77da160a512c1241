import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { createAxiosApi } from './axiosApi';

async function sendToServer(handleRequest, request = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createAxiosApi(`http://127.0.0.1:${server.address().port}`).sendRequest({
    method: 'GET',
    path: '/',
    ...request,
  });
}

function replyWith(status, body, headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

test('the token is sent as a bearer header', async () => {
  const echoHeaders = (request, response) => response.end(JSON.stringify(request.headers));
  expect(await sendToServer(echoHeaders, { token: 'abc' })).toMatchObject({ authorization: 'Bearer abc' });
});

test('an error body becomes an ApiError with its Retry-After', async () => {
  const reply = replyWith(503, '{"code":"unavailable","message":"Busy."}', { 'Retry-After': '5' });
  await expect(sendToServer(reply)).rejects.toMatchObject({ message: 'Busy.', retryAfterMs: 5000, isRetryable: true });
});

test('Huge photo: a proxy’s HTML 413 gives a readable error that is not retried', async () => {
  await expect(sendToServer(replyWith(413, '<html>nginx</html>'))).rejects.toMatchObject({
    message: 'That upload is too large to send.',
    isRetryable: false,
  });
});

test('a captive portal’s HTML 200 counts as a network error', async () => {
  await expect(sendToServer(replyWith(200, '<html>Gym Wi-Fi</html>'))).rejects.toMatchObject({ isNetworkError: true });
});

test('a dropped connection is a network error', async () => {
  await expect(sendToServer((request) => request.socket.destroy())).rejects.toMatchObject({ isNetworkError: true });
});
