import fc from 'fast-check';

import { html, quoteCssString } from '@/lib/report/html';

const markupText = fc.string({ unit: fc.constantFrom(...'<>&"\'\\/\n ab') });

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`<p>${'<b> & "warm"'}</p>`.markup).toBe('<p>&lt;b&gt; &amp; &quot;warm&quot;</p>');
  });

  it('removes soft hyphens from an interpolated string', () => {
    expect(html`${'Kopf\u00adschmerzen'}`.markup).toBe('Kopfschmerzen');
  });

  it('escapes the strings of a list', () => {
    expect(html`${['<', '>']}`.markup).toBe('&lt;&gt;');
  });

  it('does not escape a nested fragment again', () => {
    expect(html`<p>${html`<i>${'&'}</i>`}</p>`.markup).toBe('<p><i>&amp;</i></p>');
  });

  it.each([
    [null, ''],
    [false, ''],
    [0, '0'],
  ])('renders %j as "%s"', (value, expectedMarkup) => {
    expect(html`${value}`.markup).toBe(expectedMarkup);
  });

  it('escapes every tag and attribute delimiter in any text', () => {
    fc.assert(
      fc.property(markupText, (text) => !/[<>"']/.test(html`${text}`.markup)),
      { seed: 1 },
    );
  });
});

describe('quoteCssString', () => {
  it('uses CSS escapes instead of HTML entities', () => {
    expect(quoteCssString("O'Brien & Söhne").markup).toBe('"O\\27 Brien \\26  Söhne"');
  });

  it('escapes every string and tag delimiter in any text', () => {
    const safeString = /^"([^"<\\\n]|\\[0-9a-f]+ )*"$/;

    fc.assert(
      fc.property(markupText, (text) => safeString.test(quoteCssString(text).markup)),
      { seed: 1 },
    );
  });
});
