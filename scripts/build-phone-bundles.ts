// Builds the iOS and Android bundles into dist/, and fails if either holds development code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;
const DEVICE_SERVICES_SOURCE = '/services/device/device-services.ts';

function readBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

// The Hermes compiler is not published for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
const exportOptions = [
  ...PLATFORMS.map((platform) => `--platform ${platform}`),
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
  '--source-maps',
];
execSync(`expo export ${exportOptions.join(' ')}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.includes(DEVICE_SERVICES_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${DEVICE_SERVICES_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
