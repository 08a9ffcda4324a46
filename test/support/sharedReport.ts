// The fake printer writes the report's HTML into the PDF file.
import { readFileSync } from 'node:fs';

import { parseFakeImage } from '@/dev/node/fakeImages';

export function readSharedHtml(device) {
  return readFileSync(device.sharedFiles.at(-1).uri, 'utf8');
}

/** Returns the text of the body, with one space for each run of white space and block tags. */
export function readSharedText(device) {
  return readSharedHtml(device)
    .replace(/<(head|style)>.*?<\/\1>|<\/?(span|strong)\b[^>]*>/gs, '')
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}

export function readSharedPhotos(device) {
  return [...readSharedHtml(device).matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(
    ([, base64]) => parseFakeImage(Buffer.from(base64, 'base64')),
  );
}
