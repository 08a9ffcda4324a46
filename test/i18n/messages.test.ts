import { createI18n } from '@/lib/i18n/createI18n';
import { ENGLISH_MESSAGES } from '@/lib/i18n/englishMessages';
import { GERMAN_MESSAGES } from '@/lib/i18n/germanMessages';
import { getLevelKey } from '@/lib/i18n/messageKeys';

const { t } = createI18n('en');

/** Replaces each message with the set of its placeholders. */
function extractPlaceholders(messages) {
  return JSON.parse(JSON.stringify(messages), (_, value) =>
    typeof value === 'string' ? new Set(value.match(/{{\w+}}/g)) : value,
  );
}

describe('messages', () => {
  it('have the same keys and placeholders in German and English', () => {
    expect(extractPlaceholders(GERMAN_MESSAGES)).toEqual(extractPlaceholders(ENGLISH_MESSAGES));
  });

  it('have no informal pronoun in German', () => {
    expect(JSON.stringify(GERMAN_MESSAGES).match(/\b(du|dich|dir|dein\w*)\b/gi)).toBeNull();
  });

  it.each([
    ['checkIn.hints.redness', /Measure.*grows.*Expanding rash/],
    ['advice.monitor.message', /doctor.*persists.*worse/],
    ['guides.steps.watch.title', /4\sweeks/],
    ['guides.steps.watch.text', /6\sweeks/],
    ['risk.caveats.no_risk', /TBE also occurs.*Lyme disease everywhere/],
    ['analysis.insights.not_tick', /does not rule out a tick/],
    ['analysis.insights.uncertain', /may still be a tick/],
    ['settings.crashReports.subtitle', /sends nothing/],
  ])('keep the required statement in %s', (key, expectedPattern) => {
    expect(t(key)).toMatch(expectedPattern);
  });
});

describe('getLevelKey', () => {
  it.each([
    [false, 'No check-in yet'],
    [true, 'No symptoms'],
  ])('labels green with hasCheckIn %s as "%s"', (hasCheckIn, expectedLabel) => {
    expect(t(getLevelKey('green', hasCheckIn))).toBe(expectedLabel);
  });
});
