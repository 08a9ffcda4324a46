import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';

async function expectStepInView(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
}

test('a horizontal scroll snaps to the next step', async ({ page }) => {
  await page.goto('/guide/card');
  await page.getByRole('heading', { name: 'Choose the slot' }).hover();

  await page.mouse.wheel(260, 0);

  await expectStepInView(page, 'Lay the card flat');
});

test('three quick presses of Next step advance three steps', async ({ page }) => {
  await page.goto('/guide/card');

  await page.getByRole('button', { name: 'Next step' }).click({ clickCount: 3, delay: 40 });

  await expectStepInView(page, 'Keep sliding slowly');
});

test('closing a help page returns to the step that opened it', async ({ page }) => {
  await page.goto('/guide/card');
  await page.getByRole('button', { name: 'All steps' }).click();
  await page.getByRole('button', { name: 'Watch for 4 weeks' }).click();
  await page.getByRole('button', { name: 'When to get help' }).click();
  await page.getByRole('heading', { name: 'Call 112 for:' }).waitFor();

  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expectStepInView(page, 'Watch for 4 weeks');
});
