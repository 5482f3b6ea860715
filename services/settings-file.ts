import * as v from 'valibot';

import type { FileStore } from './ports';

const SETTINGS_PATH = 'documents/settings.json';

export const LANGUAGE_CHOICES = ['system', 'en', 'fr'] as const;

const settingsSchema = v.object({
  languageChoice: v.picklist(LANGUAGE_CHOICES),
  /** Most recent first. */
  recentSymbolIds: v.array(v.string()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { languageChoice: 'system', recentSymbolIds: [] };

/** A missing or damaged file gives the defaults. */
export async function readSettings(files: FileStore): Promise<Settings> {
  try {
    return v.parse(settingsSchema, JSON.parse(await files.readText(SETTINGS_PATH)));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function writeSettings(files: FileStore, settings: Settings): Promise<void> {
  const { languageChoice, recentSymbolIds } = settings;
  return files.writeText(SETTINGS_PATH, JSON.stringify({ languageChoice, recentSymbolIds }));
}
