export interface NormalizedName {
  /** One space between words: `freiburg breisgau`. */
  text: string;
  /** Without spaces, so that `Ilmkreis` equals `Ilm-Kreis`: `freiburgbreisgau`. */
  key: string;
  /** The key without the suffix that tells namesakes apart: `freiburg`. */
  baseKey: string;
}

/** These start a suffix, and people write them in many ways: `an der`, `a.d.`, `/` or not at all. */
export const CONNECTIVES = 'am an auf bei beim dem den der im in ob vor a b d i o v'.split(' ');

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** The `ue` in `Neuenbürg`, `Auerbach` or `Querfurt` is no umlaut. */
const UMLAUT_PATTERN = /(a|o|(?<![aeq])u)e/g;
const CONNECTIVE_PATTERN = new RegExp(` (?:(?:${CONNECTIVES.join('|')}) )+(?=[a-z])`, 'g');

/** Lower case, with `ue` for `ü` and `ss` for `ß`. */
function transliterateName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\u0308/g, 'e')
    .replace(/ß/g, 'ss');
}

/** Unlike a key, the letters tell Münster (`muenster`) from Munster. */
export function getLetters(name: string): string {
  return transliterateName(name).replace(/[^a-z]/g, '');
}

/**
 * Gives `München`, `Muenchen` and `munchen` one form. No name may contain a line break: all are
 * converted as one text, because without a JIT the calls cost more than the characters.
 */
export function normalizeNames(names: readonly string[]): NormalizedName[] {
  return transliterateName(names.join('\n'))
    .replace(ACCENT_PATTERN, '')
    .replace(UMLAUT_PATTERN, '$1')
    .replace(/[^a-z\n(/]+/g, ' ')
    .replace(/\bst /g, 'sankt ')
    .replace(CONNECTIVE_PATTERN, '/')
    .split('\n')
    .map(splitName);
}

function splitName(name: string): NormalizedName {
  if (!/[ (/]/.test(name)) {
    return { text: name, key: name, baseKey: name };
  }
  const words = name.match(/[a-z]+/g) ?? [];
  return { text: words.join(' '), key: words.join(''), baseKey: name.replace(/[(/].*| /g, '') };
}

export function normalizeName(name: string): NormalizedName {
  return normalizeNames([name.replace(/\n/g, ' ')])[0] ?? splitName('');
}
