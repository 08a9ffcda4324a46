import {
  countUnmatchedWords,
  findContainedNames,
  findLeadingNames,
  isInfix,
  isRuralDistrictWord,
} from './extraWords';
import { isVillage, type PlaceEntry, type PlaceIndex } from './placeIndex';
import { getLetters, normalizeName, type NormalizedName } from './placeNames';
import { getPlaceName, isCity, type Place } from './places';
import { findMistypedNames, findMistypedPrefixes } from './typoSearch';

export interface PlaceSearchResult {
  /** Places that fit every word of the query. */
  matches: Place[];
  /** Places that fit if the query has a typo or a word too many. */
  suggestions: Place[];
}

interface Query extends NormalizedName {
  letters: string;
  words: string[];
}

/** Enough for the districts of the largest state. */
const MAX_MATCH_COUNT = 100;
const MAX_SUGGESTION_COUNT = 10;
/** With this many matches, suggestions would be out of sight. */
const SUFFICIENT_MATCH_COUNT = 5;
/** Bounds the work for pasted text. The longest name has 46 characters. */
const MAX_QUERY_LENGTH = 80;

export function isPostcode(typedText: string): boolean {
  return /^\W*(de?|plz)?\W*\d[\d\W]*$/i.test(typedText);
}

/** Ascending. Entries of equal rank keep their order. */
function sortByRank(entries: PlaceEntry[], getRank: (entry: PlaceEntry) => number): PlaceEntry[] {
  return entries
    .map((entry) => ({ entry, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

function listPlaces(entries: PlaceEntry[]): Place[] {
  return entries.slice(0, MAX_MATCH_COUNT).map(({ place }) => place);
}

/**
 * Size decides, so `Halle` lists Halle (Saale) first. Two kinds rank lower: a village that has a
 * suffix, and another spelling, such as Münster for `Munster`.
 */
function findExactNames({ entries }: PlaceIndex, { key, letters }: Query): PlaceEntry[] {
  const namesakes = entries
    .findByPrefix(key)
    .filter(({ name }) => name.key === key || name.baseKey === key);
  return sortByRank(namesakes, ({ name, place }) => {
    const isVillageWithSuffix = isVillage(place) && name.key !== key;
    const hasOtherSpelling = !getLetters(getPlaceName(place)).startsWith(letters);
    return Number(isVillageWithSuffix) + Number(hasOtherSpelling);
  });
}

/** The name is a run of the words, or has a word that starts with the first or last of them. */
function findByWords(index: PlaceIndex, { words }: Query): PlaceEntry[] {
  const outerWords = words.filter(
    (word, wordIndex) => word.length > 1 && (wordIndex === 0 || wordIndex === words.length - 1),
  );
  const candidates = [
    ...findContainedNames(index, words),
    ...outerWords.flatMap((word) =>
      index.entries
        .findBySubstrings([word])
        .filter(({ name }) => ` ${name.text}`.includes(` ${word}`)),
    ),
  ];
  const matches = candidates.filter((entry) => countUnmatchedWords(index, entry, words) === 0);
  if (!words.some(isRuralDistrictWord)) {
    return matches;
  }
  const ruralMatches = matches.filter(({ place }) => !isCity(place));
  return sortByRank(ruralMatches, ({ place }) => Number(place.locality !== null));
}

function listStateDistricts({ states }: PlaceIndex, isMatch: (key: string) => boolean): Place[] {
  return states
    .filter(({ names }) => names.some(({ key }) => isMatch(key)))
    .flatMap(({ districtPlaces }) => districtPlaces);
}

/** Yields the matches by kind, best first. A kind is searched only when it is requested. */
function* generateMatches(index: PlaceIndex, query: Query): Generator<Place[]> {
  const { entries } = index;
  const { key } = query;
  const exactMatches = [
    ...listPlaces(findExactNames(index, query)),
    ...listStateDistricts(index, (stateKey) => stateKey === key),
  ];
  yield exactMatches;
  yield listPlaces(entries.findByPrefix(key, MAX_MATCH_COUNT));
  yield listPlaces(findByWords(index, query));
  // `Sauerland` means Hochsauerlandkreis, but `Singen` does not mean Bad Kissingen.
  if (exactMatches.length === 0) {
    yield listPlaces(
      entries
        .findBySubstrings([key])
        .filter(({ name, place }) => !place.locality && isInfix(key, name.key)),
    );
    yield listStateDistricts(index, (stateKey) => isInfix(key, stateKey));
  }
}

function findMatches(index: PlaceIndex, query: Query): Place[] {
  let matches: Place[] = [];
  for (const places of generateMatches(index, query)) {
    matches = [...new Set([...matches, ...places])];
    if (matches.length >= MAX_MATCH_COUNT) {
      break;
    }
  }
  return matches.slice(0, MAX_MATCH_COUNT);
}

/** The last resort: entries that fit only a part of the query, or the start of a mistyped one. */
function findPartialMatches(index: PlaceIndex, query: Query): PlaceEntry[] {
  const { key, words } = query;
  const wordMatches = [
    ...findContainedNames(index, words),
    ...words.flatMap((word) => findMistypedNames(index, word)),
  ];
  return [
    ...findMistypedPrefixes(index, query),
    ...sortByRank(wordMatches, (entry) => countUnmatchedWords(index, entry, words)),
    ...findLeadingNames(index, key),
  ];
}

/** `Hof Saale` matches only Schwarzenbach a.d. Saale in the district of Hof, but may mean Hof. */
function findUnlistedNames(index: PlaceIndex, { words }: Query, matches: Place[]): PlaceEntry[] {
  const entries = findContainedNames(index, words);
  return entries.some(({ place }) => matches.includes(place)) ? [] : entries;
}

function findSuggestions(index: PlaceIndex, query: Query, matches: Place[]): Place[] {
  if (matches.length >= SUFFICIENT_MATCH_COUNT) {
    return [];
  }
  // A typo can produce an `ae`, `oe` or `ue`, which the key shortens like an umlaut.
  const spellings = [...new Set([query.key, query.letters])];
  const places = listPlaces([
    ...spellings.flatMap((spelling) => findMistypedNames(index, spelling)),
    ...(matches.length === 0
      ? findPartialMatches(index, query)
      : findUnlistedNames(index, query, matches)),
  ]);
  return [...new Set(places)]
    .filter((place) => !matches.includes(place))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Finds localities, districts and the districts of a state. Digits and punctuation are ignored. */
export function searchPlaces(index: PlaceIndex, typedText: string): PlaceSearchResult {
  const boundedText = typedText.trimStart().slice(0, MAX_QUERY_LENGTH);
  const name = normalizeName(boundedText);
  if (name.key === '') {
    return { matches: [], suggestions: [] };
  }
  const query = { ...name, letters: getLetters(boundedText), words: name.text.split(' ') };
  const matches = findMatches(index, query);
  return { matches, suggestions: findSuggestions(index, query, matches) };
}
