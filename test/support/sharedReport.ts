// The fake printer writes the report's HTML into the PDF file.
import { readFileSync } from 'node:fs';

import { parseFakeImage } from '@/dev/node/fakeImages';
import { exportReport } from '@/lib/services/report';

import { loadBites } from './journalRecords';

export function readSharedHtml(device) {
  return readFileSync(device.sharedFiles.at(-1).uri, 'utf8');
}

/** Omits styles and drawings, and puts one space for each run of white space and block tags. */
function extractText(markup) {
  return markup
    .replace(/<(head|style|svg)\b[^>]*>.*?<\/\1>|<\/?(span|strong)\b[^>]*>/gs, '')
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}

export function readSharedText(device) {
  return extractText(readSharedHtml(device));
}

/** Returns the text before the first bite's section. */
export function readSharedSummary(device) {
  return extractText(readSharedHtml(device).split('<article>')[0]);
}

/** Returns the text of each bite's section. */
export function readSharedSections(device) {
  return readSharedHtml(device)
    .match(/<article>.*?<\/article>/gs)
    .map(extractText);
}

export function readSharedSectionTitles(device) {
  return [...readSharedHtml(device).matchAll(/<article>.*?<h3>(.*?)<\/h3>/gs)].map(
    ([, title]) => title,
  );
}

export function exportAllBites(device) {
  return exportReport(
    device.context,
    loadBites(device).map(({ id }) => id),
  );
}

export function readSharedPhotos(device) {
  return [...readSharedHtml(device).matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(
    ([, base64]) => parseFakeImage(Buffer.from(base64, 'base64')),
  );
}
