import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickBodySite, clickButton, findControl } from '@/e2e/support/pageActions';

test('a position captured in the bite form leads from Bite detail to its Risk check', async ({
  page,
}) => {
  await page.goto('/bite/new?scenario=empty&position=48.1374,11.5755,15');
  await clickBodySite(page, 'leg');
  await clickButton(page, /^Where it happened/);
  await clickButton(page, 'Use my location');
  await expect(findControl(page, 'button', 'Where it happened: München (city)')).toBeVisible();
  await clickButton(page, 'Save');
  await clickButton(page, 'Not now');

  await clickButton(page, /^München \(city\), Inside designated TBE risk district/);

  await expect(
    findControl(page, 'heading', 'Inside designated TBE risk district: München (city)'),
  ).toBeVisible();
});

test('a holiday village can be checked with location access denied', async ({ page }) => {
  await page.goto('/tools?scenario=empty&deniedPermissions=location');
  await clickButton(page, /^Risk check/);
  await page.getByText('No access to your location').waitFor();

  await clickButton(page, 'Find a place');
  await findControl(page, 'textbox', 'Town, village or district').pressSequentially('obersdorf');
  await clickButton(page, /^Oberstdorf/);

  await expect(
    findControl(page, 'heading', 'Inside designated TBE risk district: Oberallgäu'),
  ).toBeVisible();
});

test('a tap on the map selects the district below it', async ({ page }) => {
  await page.goto('/risk?scenario=empty&districtId=01002');

  await page.getByTestId('germany-map').click({ position: { x: 114, y: 292 } });

  await expect(
    findControl(page, 'heading', 'Inside designated TBE risk district: Ortenaukreis'),
  ).toBeVisible();
});
