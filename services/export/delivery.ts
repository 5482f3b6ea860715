import type { DeliveryOutcome, OutgoingFile, PlatformServices } from '@/services/ports';
import type { ExportDestination } from '@/types/export';

/** E-mail falls back to the share sheet. Null means that the photo permission was refused. */
export async function resolveDestination(
  { mail, photoLibrary }: PlatformServices,
  requested: ExportDestination,
): Promise<ExportDestination | null> {
  if (requested === 'mail' && !(await mail.isAvailable())) return 'share';
  if (requested === 'photos' && !(await photoLibrary.requestAddPermission())) return null;
  return requested;
}

export async function deliverFile(
  services: PlatformServices,
  file: OutgoingFile,
  destination: ExportDestination,
  subject: string,
): Promise<DeliveryOutcome> {
  switch (destination) {
    case 'share':
      return services.shareSheet.shareFile(file);
    case 'print':
      return services.printer.printPdf(file.path);
    case 'mail':
      return services.mail.composeMail(subject, file);
    case 'photos':
      await services.photoLibrary.savePng(file.path);
      return 'handedOver';
  }
}
