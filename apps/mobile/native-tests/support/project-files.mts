import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const NODE_MODULES = path.resolve(APP_DIRECTORY, '../../node_modules');

/** A relative `filePath` starts at apps/mobile, as in the other functions. */
export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

export function findProjectFiles(directory: string, suffix: string): string[] {
  return readdirSync(path.resolve(APP_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join(directory, filePath));
}

/** Concatenates the matching files. Throws when there is none, so that no check passes vacuously. */
export function readProjectFiles(directory: string, suffix: string): string {
  const filePaths = findProjectFiles(directory, suffix);
  if (filePaths.length === 0) throw new Error(`directory ${directory} has no *${suffix} file`);
  return filePaths.map(readProjectFile).join('\n');
}

/** Returns the first capture group of every match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(script: string, scriptArguments: string[]): string {
  const scriptPath = path.join(NODE_MODULES, 'react-native', script);
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}
