import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../../server/src/accounts/mailer';

export interface Mailbox {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It passes each message to `onMessage` and delivers none. */
export async function startMailbox(onMessage: (message: MailMessage) => void): Promise<Mailbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      onMessage({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
