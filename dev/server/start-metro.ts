import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import open from 'open';

const POLL_INTERVAL_MS = 500;

const port = process.env.PORT ?? '8081';
const origin = `http://localhost:${port}`;

async function openWhenReady(): Promise<void> {
  while (!(await fetch(origin).catch(() => null))) await sleep(POLL_INTERVAL_MS);
  await open(origin);
}

const expoArguments = ['start', '--web', '--localhost', '--port', port, ...process.argv.slice(2)];
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  cwd: path.dirname(__dirname),
  stdio: 'inherit',
  // Headless mode stops Expo from downloading its debugger, but also from opening the browser.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
expo.on('exit', (exitCode) => process.exit(exitCode));
process.on('SIGTERM', () => expo.kill());

if (process.stdout.isTTY && process.env.BROWSER !== 'none') void openWhenReady();
