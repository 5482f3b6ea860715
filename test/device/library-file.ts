import { File, Paths } from 'expo-file-system';

/** Writes into the system's cache, as a native module does, and returns the URI. */
export function writeLibraryFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}
