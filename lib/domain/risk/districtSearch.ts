import { DISTRICTS, type RiskDistrict } from './districts';

/** English names, common abbreviations, and the full form of abbreviated official names. */
const ALTERNATIVE_NAMES: Record<string, string> = {
  Köln: 'Cologne',
  München: 'Munich',
  Nürnberg: 'Nuremberg',
  'Region Hannover': 'Hanover',
  'Neumarkt i.d. OPf.': 'Oberpfalz',
  'Weiden i.d. OPf.': 'Oberpfalz',
  'St. Wendel': 'Sankt Wendel',
  'Baden-Württemberg': 'BW',
  Bayern: 'Bavaria',
  Niedersachsen: 'Lower Saxony',
  'Nordrhein-Westfalen': 'North Rhine-Westphalia NRW',
  'Rheinland-Pfalz': 'Rhineland-Palatinate',
  Sachsen: 'Saxony',
  'Sachsen-Anhalt': 'Saxony-Anhalt',
  Thüringen: 'Thuringia',
};

const CITY_KEYWORDS = ['kreisfreie', 'stadt', 'stadtkreis', 'sk', 'city'];
const RURAL_KEYWORDS = ['landkreis', 'land', 'kreis', 'lk', 'rural', 'district'];
/** Official names abbreviate or omit these words, as in `Kempten (Allgäu)`. */
const STOP_WORDS = ['am', 'an', 'der', 'im', 'in'];
const NO_MATCH = -1;

/** Lower case without accents, with one space between words: `Groß-Gerau` gives `gross gerau`. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[\s.,()/–-]+/g, ' ')
    .trim();
}

/** `München` gives `munchen muenchen munich`. */
function joinSpellings(name: string): string {
  const transliteratedName = name.replace(/[äöü]/gi, '$&e');
  return normalizeText([name, transliteratedName, ALTERNATIVE_NAMES[name]].join(' '));
}

function hasWordPrefix(text: string, prefix: string): boolean {
  return ` ${text}`.includes(` ${prefix}`);
}

/** Also drops an incomplete stop word, so that a match stays listed during typing. */
function removeStopWords(query: string): string {
  const [firstWord, ...otherWords] = query.split(' ');
  const keptWords = otherWords.filter(
    (word) => !STOP_WORDS.some((stopWord) => stopWord.startsWith(word)),
  );
  return [firstWord, ...keptWords].join(' ');
}

interface SearchEntry {
  district: RiskDistrict;
  nameText: string;
  stateText: string;
  typeKeywords: string[];
}

/** Returns the rank of the best kind of match, starting at 0, or `NO_MATCH`. */
function rankMatch({ nameText, stateText, typeKeywords }: SearchEntry, query: string): number {
  const words = query.split(' ');
  if (nameText.startsWith(query)) {
    return 0;
  }
  if (words.every((word) => hasWordPrefix(nameText, word))) {
    return 1;
  }
  if (words.every((word) => nameText.includes(word))) {
    return 2;
  }
  const matchesWithTypeOrState = words.every(
    (word) => typeKeywords.includes(word) || hasWordPrefix(`${nameText} ${stateText}`, word),
  );
  return matchesWithTypeOrState ? 3 : NO_MATCH;
}

/** Normalises all names once. The returned function lists the matches of a query, best first. */
export function createDistrictSearch(): (query: string) => RiskDistrict[] {
  const entries = DISTRICTS.map((district): SearchEntry => ({
    district,
    nameText: joinSpellings(district.name),
    stateText: joinSpellings(district.state),
    typeKeywords: district.isCity ? CITY_KEYWORDS : RURAL_KEYWORDS,
  }));

  function listMatches(normalizedQuery: string): RiskDistrict[] {
    return entries
      .map((entry, index) => ({ ...entry, index, rank: rankMatch(entry, normalizedQuery) }))
      .filter(({ rank }) => rank !== NO_MATCH)
      .sort((first, second) => first.rank - second.rank || first.index - second.index)
      .map(({ district }) => district);
  }

  return function searchDistricts(query) {
    const normalizedQuery = normalizeText(query);
    const matches = listMatches(normalizedQuery);
    return matches.length > 0 ? matches : listMatches(removeStopWords(normalizedQuery));
  };
}
