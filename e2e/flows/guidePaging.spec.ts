import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickButton } from '@/e2e/support/pageActions';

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

test('All steps opens at the current step', async ({ page }) => {
  await page.goto('/guide/card');
  await clickButton(page, 'All steps');
  await clickButton(page, /Mark the site/);

  await clickButton(page, 'All steps');

  await expect(page.getByRole('button', { name: 'Mark the site' })).toBeInViewport({ ratio: 1 });
});

test('a step that was scrolled reopens at its top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await page.goto('/guide/card');
  await page.getByRole('img', { name: /^A tick card with/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: 'Choose the slot' })).not.toBeInViewport();

  await clickButton(page, 'Next step');
  await clickButton(page, 'Back');

  await expectStepInView(page, 'Choose the slot');
});

test('hands-free scrolls to the last removal step without a touch', async ({ page }) => {
  await page.clock.install();
  await page.goto('/guide/card');
  await clickButton(page, 'Read aloud, hands-free');

  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(page.getByRole('button', { name: 'Repeat' })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expectStepInView(page, 'Out, or did it slip?');
});
