import { formatLocalIsoDate } from '@/lib/domain/localDate';
import { listSelectedBites } from '@/lib/domain/personReport';
import { getReportMessageGroup } from '@/lib/i18n/messageKeys';
import { buildReportHtml } from '@/lib/report/buildReportHtml';
import { withTimeout } from '@/lib/withTimeout';

import { encodeReportPhotos } from './reportPhotos';
import { loadPersonReports } from './reportRecords';
import type { ServiceContext } from './serviceContext';
import { throwIfAborted } from './throwIfAborted';

const BASE_PRINT_TIMEOUT_MS = 45_000;
const PRINT_TIMEOUT_PER_BITE_MS = 500;

export type ReportProgress =
  { phase: 'photos'; photoNumber: number; photoCount: number } | { phase: 'printing' };

interface ExportOptions {
  /** An abort rejects the export without opening the share sheet. */
  signal?: AbortSignal;
  /** Receives null once the PDF is finished, has failed or is aborted. */
  onProgress?: (progress: ReportProgress | null) => void;
}

let isCreatingPdf = false;

/** The printer's promise never settles when the system terminates its web view, hence the timeout. */
function printReport(
  { pdfPrinter }: ServiceContext,
  html: string,
  biteCount: number,
): Promise<string> {
  const timeoutMs = BASE_PRINT_TIMEOUT_MS + PRINT_TIMEOUT_PER_BITE_MS * biteCount;
  return withTimeout('printToFile', timeoutMs, pdfPrinter.printToFile(html));
}

/** An export is kept until the next one, since an app may read it after the share sheet closes. */
async function replaceExports(
  context: ServiceContext,
  printedUri: string,
  baseName: string,
): Promise<string> {
  const { temporaryStorage } = context;
  const fileName = `${baseName}-${formatLocalIsoDate(context.getCurrentTime())}.pdf`;
  await temporaryStorage.deleteExports();
  return temporaryStorage.moveToExports(printedUri, fileName);
}

/** Returns the URI of the PDF. */
async function createPdf(
  context: ServiceContext,
  biteIds: string[],
  { signal, onProgress }: ExportOptions,
): Promise<string> {
  const { language, t } = context;
  const generatedAt = context.getCurrentTime();
  const reports = loadPersonReports(context.database, biteIds, generatedAt);
  const bites = listSelectedBites(reports.flatMap((report) => report.bites));
  if (bites.length === 0) {
    throw new Error(`No bite row has one of biteIds [${biteIds.join(', ')}]`);
  }
  const jpegsByPhotoId = await encodeReportPhotos(context, bites, {
    signal,
    onPhoto: (photoNumber, photoCount) =>
      onProgress?.({ phase: 'photos', photoNumber, photoCount }),
  });

  onProgress?.({ phase: 'printing' });
  const html = buildReportHtml(reports, { language, t, generatedAt, jpegsByPhotoId });
  const printedUri = await printReport(context, html, bites.length);
  if (signal?.aborted) {
    await context.temporaryStorage.deleteFile(printedUri);
  }
  throwIfAborted(signal);
  const messageGroup = getReportMessageGroup(reports.flatMap((report) => report.bites));
  return replaceExports(context, printedUri, t(`${messageGroup}.fileName`));
}

/**
 * Prints the bites with `biteIds` to a PDF and opens the share sheet. It does nothing while another
 * PDF is being created, because concurrent print calls hang on Android.
 */
export async function exportReport(
  context: ServiceContext,
  biteIds: string[],
  options: ExportOptions = {},
): Promise<void> {
  if (isCreatingPdf) {
    return;
  }
  isCreatingPdf = true;
  const uri = await createPdf(context, biteIds, options).finally(() => {
    isCreatingPdf = false;
    options.onProgress?.(null);
  });
  await context.fileSharer.shareFile(uri, 'application/pdf');
}
