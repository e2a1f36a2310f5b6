import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  messages: { recipients: string[]; source: string }[];
  stop: () => Promise<void>;
}

export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<LocalSmtpServer> {
  const messages: LocalSmtpServer['messages'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        messages.push({ recipients, source });
        callback();
      }, callback);
    },
    ...options,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
