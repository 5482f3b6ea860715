import { describeError } from '@/core/errors';
import type { MessageKey, Translator } from '@/locales/translator';
import type { ImportResult, MapConflict } from '@/types/library';

interface DialogText {
  title: string;
  message: string;
}

export function describeConflict(
  { existing, incoming, isBackup }: MapConflict,
  { t, formatDate }: Translator,
): DialogText {
  const name = existing.name || incoming.name;
  if (isBackup) {
    const message = t('archive.conflict.backupMessage', { name });
    return { title: t('archive.conflict.backupTitle'), message };
  }
  const title = t('archive.conflict.title', { name });
  if (!existing.updatedAt || !incoming.updatedAt) {
    return { title, message: t('archive.conflict.existingUnreadable') };
  }
  const existingDate = new Date(existing.updatedAt);
  const incomingDate = new Date(incoming.updatedAt);
  const dates = t('archive.conflict.dates', {
    existingDate: formatDate(existingDate),
    incomingDate: formatDate(incomingDate),
  });
  return { title, message: `${t(getComparisonKey(existingDate, incomingDate))}\n${dates}` };
}

/** Null when every map of the file was imported whole or skipped. */
export function describeImportProblems(
  { importedMaps, skippedCount, errors }: ImportResult,
  translator: Translator,
): DialogText | null {
  const { t } = translator;
  const causes = [...new Set(errors.map((error) => describeError(error, translator)))];
  if (importedMaps.length + skippedCount === 0 && errors.length > 0) {
    return { title: t('archive.result.failureTitle'), message: causes.join('\n\n') };
  }
  const paragraphs: string[] = [];
  if (errors.length > 0) {
    paragraphs.push(
      [t('archive.result.failedMaps', { count: errors.length }), ...causes].join(' '),
    );
  }
  for (const { name, isImageMissing, hadDanglingReferences } of importedMaps) {
    if (isImageMissing) paragraphs.push(t('archive.result.missingImage', { name }));
    if (hadDanglingReferences) paragraphs.push(`${name} – ${t('storage.danglingReferences')}`);
  }
  if (paragraphs.length === 0) return null;
  const title = t('archive.result.openedMaps', { count: importedMaps.length });
  return { title, message: paragraphs.join('\n\n') };
}

function getComparisonKey(existingDate: Date, incomingDate: Date): MessageKey {
  if (incomingDate > existingDate) return 'archive.conflict.fileIsNewer';
  if (incomingDate < existingDate) return 'archive.conflict.fileIsOlder';
  return 'archive.conflict.sameVersion';
}
