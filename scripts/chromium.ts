import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];
const MACOS_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function listCandidatePaths(): string[] {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return [CHROMIUM_PATH];
  const searchPaths = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  return [...searchPaths, MACOS_PATH];
}

export function findChromiumPath(): string | undefined {
  return listCandidatePaths().find((path) => existsSync(path));
}
