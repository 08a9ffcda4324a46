// The preview opens the report's HTML in a tab. These tests print that tab and read the PDF with Poppler.
import { execFileSync } from 'node:child_process';

import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickBodySite, clickButton, clickControl } from '@/e2e/support/pageActions';
import { printPdf, readPageTexts } from '@/e2e/support/printedPages';

/** Clicks `buttonName` and returns the path of the printed PDF. */
async function exportPdf(page, buttonName) {
  const reportPagePromise = page.context().waitForEvent('page');
  await clickButton(page, buttonName);
  const reportPage = await reportPagePromise;
  await reportPage.waitForLoadState();
  return printPdf(reportPage);
}

function countJpegImages(path) {
  return execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).match(/ jpeg /g)?.length;
}

test('the PDF of a bite holds its fields, both check-ins and its photos', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await clickButton(page, /^Behind the left knee · Mia,/);

  const path = await exportPdf(page, 'Export PDF');

  const text = readPageTexts(path).join('');
  expect(text).toContain('Bite 3 · Behind the left knee');
  expect(text).toContain('Card No Hinterzarten');
  expect(text).toMatch(/^3 .* No symptoms/m);
  expect(text).toMatch(/^7 .* Symptoms noted Redness \(mild, 2 cm\)/m);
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

  test('starts each person on a new page', () => {
    const firstNames = pageTexts.map((text) => text.match(/^Tick bite report .*\s+(\w+)/)?.[1]);

    expect(firstNames.filter(Boolean)).toEqual(['Jonas', 'Anna', 'Mia', 'Lena']);
  });

  test('has no page break between two bites', () => {
    expect(pageTexts).toContainEqual(
      expect.stringMatching(/Bite 1 · Head.*Bite 2 · Right armpit/s),
    );
  });

  test('ends each page with the disclaimer and the page number', () => {
    const footerPattern = /\nUser-recorded, not a diagnosis .*Page (\S+)\s*$/;

    expect(pageTexts.map((text) => text.match(footerPattern)?.[1])).toEqual(
      pageTexts.map((_, index) => `${index + 1}/${pageTexts.length}`),
    );
  });
});
