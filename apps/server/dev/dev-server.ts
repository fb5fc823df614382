import { systemClock } from '@vault/domain';
import { createApp } from '../src/app';
import { createDependencies } from '../src/dependencies';
import { startServer } from '../src/server';
import { createDatabaseIfMissing } from './database';
import { createDevOptions } from './dev-options';
import { allowPreviewOrigin, registerMailRoute } from './dev-routes';
import { findCode, startFakeSmtpServer } from './fake-smtp-server';

export async function startDevServer() {
  const smtpServer = await startFakeSmtpServer((to, mail) => {
    console.log(`Mail to ${to}: ${mail.subject} ${findCode(mail) ?? ''}`);
  });
  const environment = { LOG_LEVEL: 'warn', ...process.env, SMTP_URL: smtpServer.url };
  const options = createDevOptions(environment, systemClock, process.stdout);
  await createDatabaseIfMissing(options.config.DATABASE_URL);

  const dependencies = await createDependencies(options);
  const app = await createApp(dependencies);
  registerMailRoute(app, smtpServer);
  allowPreviewOrigin(app);
  await startServer(app, dependencies);
  console.log(`API: ${options.config.PUBLIC_URL}`);
  return dependencies;
}
