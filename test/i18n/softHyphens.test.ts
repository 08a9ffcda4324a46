import { firstAid } from '@/lib/i18n/de/firstAid';
import { guides } from '@/lib/i18n/de/guides';

const SCREEN_READER_KEYS = ['illustration', 'description'];
/** At 200% font size on a 320-point screen, a line of a card holds about 12 letters. */
const UNBREAKABLE_WORD_PATTERN = /\p{L}{13,}/gu;

function listVisibleMessages(messages) {
  return Object.entries(messages)
    .filter(([key]) => !SCREEN_READER_KEYS.includes(key))
    .flatMap(([, value]) => (typeof value === 'string' ? value : listVisibleMessages(value)));
}

it.each([
  ['firstAid', firstAid],
  ['guides', guides],
])('every long German word in %s has a soft hyphen', (_, messages) => {
  expect(listVisibleMessages(messages).join(' ').match(UNBREAKABLE_WORD_PATTERN)).toBeNull();
});
