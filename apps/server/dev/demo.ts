import { exitWithError } from '../src/startup-error';
import { DEMO_CREDENTIALS, ensureDemoAccount, ensureDemoLink } from './demo-account';
import { startDevServer } from './dev-server';

const dependencies = await startDevServer().catch(exitWithError);
const link = await ensureDemoLink(dependencies, await ensureDemoAccount(dependencies));

console.log(`App preview: http://localhost:${process.env.PREVIEW_PORT ?? 5173}`);
console.log(`Demo sign-in: ${DEMO_CREDENTIALS.email} with password ${DEMO_CREDENTIALS.password}`);
console.log(`Demo link: ${link.url}`);
