import path from 'node:path';

export const MAX_BYTECODE_BYTES = 6_000_000;

const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|test)\/|\.test\.\w+$/;
const COMMENT_LINE_PATTERN = /^ *(\/\/|\/?\*).*$/gm;
const URL_LITERAL_HOST_PATTERN = /(?<=["'`](?:http|ws)s?:\/\/)[\w.-]+/g;

/** The hosts that the bundles name. The app sends a request to none of them. */
const REVIEWED_HOSTS = [
  // The stores' pages for managing a subscription.
  'apps.apple.com',
  'play.google.com',
  // NetInfo's reachability test, which src/platform/native/device.ts turns off.
  'clients3.google.com',
  // react-native-iap's receipt service, which the app never calls.
  'kit.openiap.dev',
  // Identifiers in zod, axios and SVG.
  'json-schema.org',
  'localhost',
  'www.w3.org',
];

interface Bundle {
  /** Relative to the repository's root. */
  modulePaths: string[];
  sourceCode: string;
  bytecodeBytes: number;
}

function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths
    .map((modulePath) => modulePath.split(path.sep).join('/'))
    .filter((modulePath) => !modulePath.includes('node_modules/'))
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
}

function findUnreviewedHosts(sourceCode: string): string[] {
  const hosts = sourceCode.replace(COMMENT_LINE_PATTERN, '').match(URL_LITERAL_HOST_PATTERN);
  return [...new Set(hosts)].filter((host) => !REVIEWED_HOSTS.includes(host));
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors({ modulePaths, sourceCode, bytecodeBytes }: Bundle): string[] {
  const errors = [
    ...findDevelopmentModules(modulePaths).map((name) => `${name} is a development module`),
    ...findUnreviewedHosts(sourceCode).map((host) => `host ${host} is not in REVIEWED_HOSTS`),
  ];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecodeBytes ${bytecodeBytes} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}
