import { exitWithError } from '../src/startup-error';
import { startDevServer } from './dev-server';

await startDevServer().catch(exitWithError);
