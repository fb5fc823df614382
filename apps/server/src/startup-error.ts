/** A fault in the operator's set-up. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
