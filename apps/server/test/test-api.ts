import { setTimeout as sleep } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

interface Mail {
  subject: string;
  text: string;
}

/** The address of the API that Jest's or Playwright's global setup started. */
export function getTestApiUrl(): string {
  const url = process.env.TEST_API_URL;
  if (!url) throw new Error('TEST_API_URL is not set');
  return url;
}

/** Newest first. */
async function listMails(email: string): Promise<Mail[]> {
  const response = await fetch(`${getTestApiUrl()}/dev/mail?to=${encodeURIComponent(email)}`);
  return (await response.json()) as Mail[];
}

/** Runs `requestCode` and returns the one-time code that it causes, never an earlier one. */
export async function captureMailedCode(
  email: string,
  requestCode: () => unknown,
): Promise<string> {
  const previousMailCount = (await listMails(email)).length;
  await requestCode();

  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mails = await listMails(email);
    const newTexts = mails.slice(0, mails.length - previousMailCount).map(({ text }) => text);
    const code = /^\d{6}$/m.exec(newTexts.join('\n'))?.[0];
    if (code) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No code was mailed to ${email} within ${MAIL_TIMEOUT_MS} ms`);
}
