// A typo is one missing, extra or wrong letter, or two swapped letters.
/* eslint-disable @typescript-eslint/no-unsafe-enum-assignment -- uFuzzy's enums exist only as types. */
import UFuzzy from '@leeoniya/ufuzzy';

import type { PlaceEntry, PlaceIndex } from './placeIndex';
import type { NormalizedName } from './placeNames';

const MIN_NAME_LENGTH = 4;
/** A shorter text with a typo is the start of too many names. */
const MIN_PREFIX_LENGTH = 6;

const SINGLE_ERROR_MODE = 1;
const WORD_BOUNDARY_MODE = 2;
const PREFIX_OPTIONS: UFuzzy.Options = {
  intraMode: SINGLE_ERROR_MODE,
  interLft: WORD_BOUNDARY_MODE,
  // By default, the first letter and short words must be correct.
  intraRules: () => ({
    intraSlice: [0, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
  // Only `filter` is used. The default would create an Intl.Collator on import.
  compare: () => 0,
};

const prefixMatcher = new UFuzzy(PREFIX_OPTIONS);
const nameMatcher = new UFuzzy({ ...PREFIX_OPTIONS, interRgt: WORD_BOUNDARY_MODE });

/** A typo leaves one half of `key` intact or swaps across the middle, which rules out most entries. */
function listCandidates({ entries }: PlaceIndex, key: string): PlaceEntry[] {
  const middleIndex = Math.floor(key.length / 2);
  const firstHalf = key.slice(0, middleIndex);
  const secondHalf = key.slice(middleIndex);
  const swappedFirstHalf = firstHalf.slice(0, -1) + secondHalf.charAt(0);
  return entries.findBySubstrings([firstHalf, secondHalf, swappedFirstHalf]);
}

/** Returns the entries whose name, with or without its suffix, is `key` with at most one typo. */
export function findMistypedNames(index: PlaceIndex, key: string): PlaceEntry[] {
  if (key.length < MIN_NAME_LENGTH) {
    return [];
  }
  const candidates = listCandidates(index, key);
  const texts = candidates.map(({ name }) => `${name.key} ${name.baseKey}`);
  return (nameMatcher.filter(texts, key) ?? []).flatMap((textIndex) => candidates[textIndex] ?? []);
}

/** Returns the entries with words that start like those of `query`, with one typo in each. */
export function findMistypedPrefixes(index: PlaceIndex, query: NormalizedName): PlaceEntry[] {
  if (query.key.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const candidates = listCandidates(index, query.key);
  const texts = candidates.map(({ name }) => name.text);
  return (prefixMatcher.filter(texts, query.text) ?? []).flatMap(
    (textIndex) => candidates[textIndex] ?? [],
  );
}
