import path from 'node:path';

export function getSamplePath(...segments) {
  return path.join(process.env.SAMPLES_DIRECTORY, ...segments);
}
