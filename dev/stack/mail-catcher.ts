import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, LOOPBACK_HOST } from './ports';
import { Mailbox, type MailMessage } from '../accounts/mailbox';

interface MailCatcher {
  smtpUrl: string;
  mailbox: Mailbox;
  stop(): Promise<void>;
}

// The messages hold sign-in codes, so pages of other sites must not read them.
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Accepts all mail over SMTP, delivers none, and serves it as JSON on `httpPort`. */
export async function startMailCatcher(httpPort = 0): Promise<MailCatcher> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ id: randomUUID(), recipient: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  // A killed server process resets its connection, which would otherwise be an uncaught error.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const httpServer = createServer(({ headers: { origin = '' } }, response) => {
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
  });

  return {
    mailbox: new Mailbox(`http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer, httpPort)}`),
    smtpUrl: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(smtpServer.server)}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
