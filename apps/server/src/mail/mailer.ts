import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface MailContent {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the message. */
  sendMail: (to: string, content: MailContent) => Promise<void>;
}

export function createTransportUrl(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  // Sign-in codes must never cross a network in plaintext.
  url.searchParams.set('requireTLS', String(!LOOPBACK_HOSTNAMES.includes(url.hostname)));
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return url;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(createTransportUrl(smtpUrl).href);
  return {
    async sendMail(to, content) {
      await transport.sendMail({ from, to, ...content });
    },
  };
}
