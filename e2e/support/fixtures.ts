import { test as base, expect } from '@playwright/test';

import { createI18n } from '@/lib/i18n/createI18n';
import { selectLanguage } from '@/lib/i18n/language';

function isExternalUrl(url) {
  return url.protocol.startsWith('http') && url.hostname !== 'localhost';
}

export const test = base.extend({
  /** Fails the test on an uncaught error, and on a request that would leave localhost. */
  page: async ({ page, context }, provide) => {
    const violations = [];
    context.on('weberror', (webError) =>
      violations.push(`Uncaught error: ${webError.error().stack}`),
    );
    await context.route(isExternalUrl, (route) => {
      violations.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    await provide(page);
    expect(violations).toEqual([]);
  },

  /** Translates a message key into the language of the running project. */
  t: async ({ locale }, provide) => {
    await provide(createI18n(selectLanguage([locale.slice(0, 2)])).t);
  },
});
