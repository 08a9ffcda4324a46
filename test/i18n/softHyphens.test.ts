import { GERMAN_MESSAGES } from '@/lib/i18n/germanMessages';

const SCREEN_READER_KEYS = ['illustration', 'description'];
/** At 200% font size on a 320-point screen, a line of a card holds about 12 letters. */
const UNBREAKABLE_WORD_PATTERN = /\p{L}{13,}/gu;
const PLACEHOLDER_PATTERN = /{{\w+}}/g;

function listVisibleMessages(messages) {
  return Object.entries(messages)
    .filter(([key]) => !SCREEN_READER_KEYS.includes(key))
    .flatMap(([, value]) => (typeof value === 'string' ? value : listVisibleMessages(value)));
}

it.each(['biteForm', 'doctorVisit', 'firstAid', 'form', 'guides', 'overview', 'people', 'terms'])(
  'every long German word in %s has a soft hyphen',
  (messageGroup) => {
    const text = listVisibleMessages(GERMAN_MESSAGES[messageGroup]).join(' ');

    expect(text.replace(PLACEHOLDER_PATTERN, '').match(UNBREAKABLE_WORD_PATTERN)).toBeNull();
  },
);
