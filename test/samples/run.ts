import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [samplesDirectory] = process.argv.slice(2);
if (!samplesDirectory || !existsSync(samplesDirectory)) {
  console.error('Usage: npm run test:samples -- DIRECTORY');
  process.exit(1);
}

// SAMPLES_DIRECTORY also switches both test runners to test/samples.
execSync('npm run test:jest && npm run test:browser', {
  stdio: 'inherit',
  env: { ...process.env, SAMPLES_DIRECTORY: path.resolve(samplesDirectory) },
});
