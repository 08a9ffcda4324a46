// Queries that add words to a name, such as `Lkr. München`, `Hamburg-Altona` or `Hausen Bayern`.
import { RURAL_DISTRICT_WORDS, type PlaceEntry, type PlaceIndex } from './placeIndex';
import { normalizeName } from './placeNames';
import { getPlaceName } from './places';

const MIN_INFIX_LENGTH = 4;
const MIN_LEADING_NAME_LENGTH = 6;
const LOCALITY_WORDS = 'stadt hansestadt lutherstadt gemeinde markt ortsteil ostseebad'.split(' ');

/** Whether `word` has the first letter of `fullWord` and then some of the others, in order. */
function isAbbreviation(word: string, fullWord: string): boolean {
  if (word[0] !== fullWord[0]) {
    return false;
  }
  let matchedCount = 0;
  for (const letter of fullWord) {
    matchedCount += Number(letter === word[matchedCount]);
  }
  return matchedCount === word.length;
}

/** Finds `sauerland` in `hochsauerlandkreis`. */
export function isInfix(word: string, compoundWord: string): boolean {
  return word.length >= MIN_INFIX_LENGTH && compoundWord.includes(word);
}

export function isRuralDistrictWord(word: string): boolean {
  return word.length > 1 && RURAL_DISTRICT_WORDS.some((fullWord) => isAbbreviation(word, fullWord));
}

/** An official name can itself be abbreviated: `Weiden i.d. OPf.` gives `opf`. */
function listAbbreviatedWords(name: string): string[] {
  return (name.match(/[^ ./(]{2,}\./g) ?? []).map((word) => normalizeName(word).key);
}

/** Counts the `words` that fit neither the name, municipality, district nor state of the entry. */
export function countUnmatchedWords(
  { regionWords }: PlaceIndex,
  { name, place }: PlaceEntry,
  words: string[],
): number {
  const municipalityName = place.locality?.municipalityName;
  const knownWords = name.text
    .split(' ')
    .concat(
      municipalityName ? normalizeName(municipalityName).text.split(' ') : [],
      place.locality ? LOCALITY_WORDS : [],
      regionWords.get(place.district.id) ?? [],
    );
  const abbreviatedWords = listAbbreviatedWords(getPlaceName(place));
  return words.filter(
    (word) =>
      !knownWords.some(
        (knownWord) => isAbbreviation(word, knownWord) || isInfix(word, knownWord),
      ) && !abbreviatedWords.some((abbreviatedWord) => isAbbreviation(abbreviatedWord, word)),
  ).length;
}

/** `['a', 'b']` gives `ab`, `a` and `b`. */
function listRunKeys(words: string[]): string[] {
  const runKeys: string[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (let endIndex = words.length; endIndex > startIndex; endIndex -= 1) {
      runKeys.push(words.slice(startIndex, endIndex).join(''));
    }
  }
  return runKeys;
}

/** Returns the entries whose name is a run of `words`. Earlier runs come first, then longer ones. */
export function findContainedNames(index: PlaceIndex, words: string[]): PlaceEntry[] {
  return listRunKeys(words).flatMap((runKey) =>
    index.entries.findByPrefix(runKey).filter(({ name }) => name.baseKey === runKey),
  );
}

/** Returns the entries whose name starts `key`, as in `frankfurtammain`. Longer names come first. */
export function findLeadingNames(index: PlaceIndex, key: string): PlaceEntry[] {
  return index.entries
    .findByPrefix(key.slice(0, MIN_LEADING_NAME_LENGTH))
    .filter(
      ({ name }) => name.baseKey.length >= MIN_LEADING_NAME_LENGTH && key.startsWith(name.baseKey),
    )
    .sort((first, second) => second.name.baseKey.length - first.name.baseKey.length);
}
