import path from 'node:path';

export const MAX_BYTECODE_BYTES = 6_000_000;

const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|test)\/|\.test\.\w+$/;

interface Bundle {
  /** Relative to the repository's root. */
  modulePaths: string[];
  bytecodeBytes: number;
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors({ modulePaths, bytecodeBytes }: Bundle): string[] {
  const errors = modulePaths
    .map((modulePath) => modulePath.split(path.sep).join('/'))
    .filter((modulePath) => !modulePath.includes('node_modules/'))
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `${modulePath} is a development module`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecodeBytes ${bytecodeBytes} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}
