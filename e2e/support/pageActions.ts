import { removeSoftHyphens } from '@/lib/i18n/softHyphens';

/** The app ignores a tap on a new control this soon after, and this close to, the previous tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 30;

const tapsByPage = new WeakMap();

/** Screens below the top of a stack stay in the page, so the last match is the one in front. */
export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last();
}

/** Waits until `locator` can be clicked, and returns its centre. */
export async function findCenter(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function countTaps(page) {
  return tapsByPage.get(page)?.length ?? 0;
}

/** Clicks as a deliberate tap, which never forms a double tap with the previous one. */
async function clickLocator(page, locator, clickOptions) {
  const taps = tapsByPage.get(page) ?? [];
  const previousTap = taps.at(-1);
  const { x, y } = await findCenter(locator);
  if (
    previousTap &&
    (clickOptions?.position || Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS)
  ) {
    await page.waitForTimeout(
      Math.max(0, previousTap.timeMs + DOUBLE_TAP_INTERVAL_MS - Date.now()),
    );
  }
  await locator.click(clickOptions);
  tapsByPage.set(page, [...taps, { x, y, timeMs: Date.now() }]);
}

export function clickControl(page, role, name) {
  return clickLocator(page, findControl(page, role, name));
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

const FIGURE_POSITIONS = {
  head: { x: 72, y: 22 },
  armpit: { x: 43, y: 75 },
  arm: { x: 24, y: 110 },
  leg: { x: 77, y: 215 },
};

/** Taps the front figure of the bite form. */
export function clickBodySite(page, bodySite) {
  return clickLocator(page, page.getByTestId('body-figure-front').last(), {
    position: FIGURE_POSITIONS[bodySite],
  });
}

/** Switches a symptom on and chooses its `severity`. */
export async function chooseSymptom(page, symptomName, severity = 1) {
  await clickControl(page, 'switch', symptomName);
  await clickLocator(
    page,
    findControl(page, 'radiogroup', new RegExp(`: ${removeSoftHyphens(symptomName)}$`))
      .getByRole('radio')
      .nth(severity - 1),
  );
}

/** Opens the sample journal's bite of `personName` from the Journal. */
export function openSampleBite(page, personName) {
  return clickButton(page, new RegExp(`· ${personName},`));
}
