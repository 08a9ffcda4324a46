// The preview opens the report's HTML in a tab. These tests print that tab and read the PDF with Poppler.
import { execFileSync } from 'node:child_process';

import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import {
  clickBodySite,
  clickButton,
  clickControl,
  openSampleBite,
} from '@/e2e/support/pageActions';

/** Clicks `buttonName` and returns the path of the printed PDF. */
async function exportPdf(page, buttonName) {
  const reportPagePromise = page.context().waitForEvent('page');
  await clickButton(page, buttonName);
  const reportPage = await reportPagePromise;
  await reportPage.waitForLoadState();
  const path = test.info().outputPath('report.pdf');
  await reportPage.pdf({ path, format: 'A4' });
  return path;
}

/** Returns the text of each page, without indentation and with one space between columns. */
function readPageTexts(path) {
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return text
    .replace(/^ +/gm, '')
    .replace(/[ \u00a0]+/g, ' ')
    .split('\f')
    .slice(0, -1);
}

function countJpegImages(path) {
  return execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).match(/ jpeg /g)?.length;
}

test('the PDF of a bite holds its fields, both check-ins and its photos', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await openSampleBite(page, 'Mia');

  const path = await exportPdf(page, 'Export PDF');

  const [text] = readPageTexts(path);
  expect(text).toContain('Bite site: Behind the knee · Right');
  expect(text).toMatch(/Card Yes\s+Place\s+Garden/);
  expect(text).toMatch(/^3 .* No symptoms/m);
  expect(text).toMatch(/^7 .* Symptoms noted Redness \(mild\)\s+Swelling \(mild\)/m);
  expect(countJpegImages(path)).toBe(3);
});

test('a note prints exactly as typed', async ({ page }) => {
  const note = 'Rötung <b>3,5 cm & "warm" 🙂\nzweite Zeile';
  await page.goto('/?scenario=empty');
  await clickButton(page, 'New bite');
  await clickBodySite(page, 'leg');
  await page.getByLabel('Note', { exact: true }).fill(note);
  await clickButton(page, 'Save');
  await clickButton(page, 'Not now');

  const [text] = readPageTexts(await exportPdf(page, 'Export PDF'));

  expect(text).toContain(note);
});

test.describe('the PDF of all sample bites', () => {
  let pageTexts;

  test.beforeEach(async ({ page }) => {
    await page.goto('/export?scenario=sample');
    await clickControl(page, 'radio', 'All bites');
    pageTexts = readPageTexts(await exportPdf(page, 'Generate PDF'));
  });

  test('has the overview and then one page for each bite', () => {
    expect(pageTexts).toEqual([
      expect.stringContaining('Overview'),
      expect.stringContaining('Bite site: Arm'),
      expect.stringContaining('Bite site: Behind the knee'),
      expect.stringContaining('Bite site: Leg'),
      expect.stringContaining('Bite site: Neck'),
    ]);
  });

  test('ends each page with the disclaimer and the page number', () => {
    const footerPattern = /\nUser-recorded, not a diagnosis .*Page (\S+)\s*$/;

    expect(pageTexts.map((text) => text.match(footerPattern)?.[1])).toEqual([
      '1/5',
      '2/5',
      '3/5',
      '4/5',
      '5/5',
    ]);
  });
});
