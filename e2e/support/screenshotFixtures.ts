import { test as base } from './fixtures';

const COLOR_SCHEMES = ['dark', 'light'];
const THEME_CHANGE_DURATION_MS = 150;
const TRANSITION_DURATION_MS = 450;
const SAFE_AREA_INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** Returns the largest distance that a visible scroll view can scroll vertically. */
function measureScrollRange() {
  const ranges = [...document.querySelectorAll('div')]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...ranges);
}

export const test = base.extend({
  /**
   * Saves `screenshots/<colorScheme>-<project>/<name>.png` for both colour schemes. `isFullHeight`
   * includes the content outside the viewport.
   */
  captureScreen: async ({ page, context, viewport }, provide, testInfo) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS_BY_WIDTH[viewport.width],
    });

    await provide(async (name, { isFullHeight = false } = {}) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      if (isFullHeight) {
        const scrollRange = await page.evaluate(measureScrollRange);
        await page.setViewportSize({ ...viewport, height: viewport.height + scrollRange });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        // The page receives the media change with its next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${colorScheme}-${testInfo.project.name}/${name}.png`,
        });
      }
      await page.setViewportSize(viewport);
    });
  },
});
