import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailContent } from '../src/mail/mailer';

export interface FakeSmtpServer {
  url: string;
  /** Newest first. */
  getMails: (to: string) => MailContent[];
  close: () => Promise<void>;
  /** Listens on the same port again after `close`. */
  reopen: () => Promise<void>;
}

/** Accepts every message on a free loopback port and keeps it in memory. */
export async function startFakeSmtpServer(
  onMail?: (to: string, mail: MailContent) => void,
): Promise<FakeSmtpServer> {
  const mailsByAddress = new Map<string, MailContent[]>();

  function getMails(to: string): MailContent[] {
    return mailsByAddress.get(to) ?? [];
  }

  async function storeMail(stream: NodeJS.ReadableStream): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const address = to?.[0]?.address ?? '';
    mailsByAddress.set(address, [{ subject, text }, ...getMails(address)]);
    onMail?.(address, { subject, text });
  }

  async function startListening(port: number): Promise<SMTPServer> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, _session, done) {
        storeMail(stream).then(() => done(), done);
      },
    });
    // Without a listener, a client that is killed during a message ends this process.
    server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server;
  }

  let smtpServer = await startListening(0);
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    getMails,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
    async reopen() {
      smtpServer = await startListening(port);
    },
  };
}

export function findCode(mail: MailContent | undefined): string | undefined {
  return mail?.text.match(/^\d{6}$/m)?.[0];
}
