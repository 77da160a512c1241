import { once } from 'node:events';

import { pino } from 'pino';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createSmtpMailer } from '../../../server/src/accounts/mailer';
import { startRealBackend } from '../../support/realBackend';
import { setUpBackend } from '../../support/suites';
import { createAuthClient, generateEmail, PASSWORD } from './authClient';

const GREETING_TIMEOUT_MS = 3000;

/** `mode` is one of 'accept', 'refuseConnection', 'rejectRecipient' and 'hang'. */
const smtp = { mode: 'accept', messages: [] };
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onConnect(_session, callback) {
    if (smtp.mode === 'hang') return;
    callback(smtp.mode === 'refuseConnection' ? new Error('Service unavailable') : null);
  },
  onRcptTo({ address }, _session, callback) {
    callback(smtp.mode === 'rejectRecipient' ? new Error(`No mailbox for ${address}`) : null);
  },
  async onData(stream, _session, callback) {
    smtp.messages.push(await PostalMime.parse(Buffer.concat(await stream.toArray())));
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');

const logLines = [];
const backend = setUpBackend(() =>
  startRealBackend({
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${listener.address().port}?greetingTimeout=${GREETING_TIMEOUT_MS}`,
      'hoopfed@example.com',
    ),
    logger: pino({ level: 'error' }, { write: (line) => logLines.push(line) }),
  }),
);
const auth = createAuthClient(backend);
const requestSignUp = (email = generateEmail()) => auth.postAuth('signup', { email, password: PASSWORD });

beforeEach(() => {
  Object.assign(smtp, { mode: 'accept', messages: [] });
  logLines.length = 0;
});
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test('a code delivered over SMTP completes the sign-up', async () => {
  const { challengeToken } = (await requestSignUp()).body;
  const [code] = smtp.messages[0].text.match(/\d{6}/);
  expect((await auth.postAuth('verify', { challengeToken, code })).body.email).toBe(smtp.messages[0].to[0].address);
});

test.each(['refuseConnection', 'hang'])('sign-up responds with 503 in SMTP mode %s', async (mode) => {
  smtp.mode = mode;
  expect(await requestSignUp()).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('couldn’t send the email') },
  });
});

test('attempts during an outage do not use up the code limit', async () => {
  const email = generateEmail();
  smtp.mode = 'refuseConnection';
  for (let attempt = 0; attempt < 6; attempt += 1) await requestSignUp(email);
  smtp.mode = 'accept';
  expect((await requestSignUp(email)).status).toBe(200);
});

test('a rejected recipient is logged without its address', async () => {
  const email = generateEmail();
  smtp.mode = 'rejectRecipient';
  await requestSignUp(email);
  expect(logLines).toEqual([expect.not.stringContaining(email)]);
});
