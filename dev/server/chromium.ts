import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const MACOS_PATHS = ['Chromium', 'Google Chrome', 'Microsoft Edge'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

const WINDOWS_RELATIVE_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

function joinEachPath(directories: (string | undefined)[], relativePaths: string[]): string[] {
  return relativePaths.flatMap((relativePath) =>
    directories.flatMap((directory) => (directory ? [path.join(directory, relativePath)] : [])),
  );
}

export function findChromiumPath(): string {
  const { env } = process;
  const windowsDirectories = [env.LOCALAPPDATA, env.PROGRAMFILES, env['PROGRAMFILES(X86)']];
  const candidates = env.CHROMIUM_PATH
    ? [env.CHROMIUM_PATH]
    : [
        ...joinEachPath(env.PATH?.split(path.delimiter) ?? [], EXECUTABLE_NAMES),
        ...MACOS_PATHS,
        ...joinEachPath(windowsDirectories, WINDOWS_RELATIVE_PATHS),
      ];
  const chromiumPath = candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
