import { execFileSync } from 'node:child_process';

import { test } from '@playwright/test';

/** Prints `reportPage` on A4 and returns the path of the PDF. */
export async function printPdf(reportPage) {
  const path = test.info().outputPath('report.pdf');
  await reportPage.pdf({ path, format: 'A4' });
  return path;
}

/** Returns the text of each page, without indentation and with one space between columns. */
export function readPageTexts(path) {
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return text
    .replace(/^ +/gm, '')
    .replace(/[ \u00a0]+/g, ' ')
    .split('\f')
    .slice(0, -1);
}
