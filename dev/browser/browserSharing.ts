// A page cannot write a PDF, so the preview opens the report's HTML in a tab, where it can be printed.
import { REPORT_PAGE } from '@/constants/reportPage';
import type { FileSharer, PdfPrinter, PickedDirectory } from '@/lib/dependencies';

import { getBlob } from './blobUrls';
import { createTemporaryFile } from './browserTemporaryStorage';

const PAGE_STYLE = `<style>
  @page { margin: ${REPORT_PAGE.margin}pt; }
  @media screen {
    body { width: ${REPORT_PAGE.width - 2 * REPORT_PAGE.margin}pt; margin: ${REPORT_PAGE.margin}pt auto; }
  }
</style>`;

export const browserPdfPrinter: PdfPrinter = {
  printToFile: async (html) =>
    createTemporaryFile(
      new Blob([html.replace('</head>', `${PAGE_STYLE}</head>`)], { type: 'text/html' }),
    ),
};

async function openOrDownloadFile(uri: string): Promise<void> {
  const file = getBlob(uri) as File;
  const linkOptions: Partial<HTMLAnchorElement> =
    file.type === 'text/html' ? { target: '_blank' } : { download: file.name };
  Object.assign(document.createElement('a'), { href: uri, ...linkOptions }).click();
}

export const browserFileSharer: FileSharer = { shareFile: openOrDownloadFile };

export const downloadDirectory: PickedDirectory = { saveVerifiedCopy: openOrDownloadFile };
