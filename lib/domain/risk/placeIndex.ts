import { groupBy } from '@/lib/domain/groupBy';

import { CONNECTIVES, normalizeName, normalizeNames, type NormalizedName } from './placeNames';
import { DISTRICT_PLACES, getPlaceName, isCity, loadLocalityPlaces, type Place } from './places';
import { createSubstringIndex, type SubstringIndex } from './substringIndex';

export interface PlaceEntry {
  name: NormalizedName;
  place: Place;
}

interface StateEntry {
  names: NormalizedName[];
  districtPlaces: Place[];
}

export interface PlaceIndex {
  /** Towns by size, then rural districts, then villages by size. A city is listed as a town. */
  entries: SubstringIndex<PlaceEntry>;
  states: StateEntry[];
  /** By district id: the words that a query may add to the name of any place in that district. */
  regionWords: Map<string, string[]>;
}

const MIN_TOWN_POPULATION = 10_000;

const ALTERNATIVE_NAMES: Record<string, string[]> = {
  Braunschweig: ['Brunswick'],
  'Frankfurt am Main': ['Ffm'],
  Hannover: ['Hanover'],
  Köln: ['Cologne'],
  Konstanz: ['Constance'],
  München: ['Munich'],
  Nürnberg: ['Nuremberg'],
  'Baden-Württemberg': ['BW', 'BaWü'],
  Bayern: ['Bavaria'],
  'Mecklenburg-Vorpommern': ['MV'],
  Niedersachsen: ['Lower Saxony'],
  'Nordrhein-Westfalen': ['North Rhine-Westphalia', 'NRW'],
  'Rheinland-Pfalz': ['Rhineland-Palatinate', 'RLP'],
  Sachsen: ['Saxony'],
  'Sachsen-Anhalt': ['Saxony-Anhalt'],
  'Schleswig-Holstein': ['SH'],
  Thüringen: ['Thuringia'],
};

export const RURAL_DISTRICT_WORDS = ['landkreis', 'kreis', 'rural', 'district'];
const CITY_WORDS = ['kreisfreie', 'stadtkreis', 'sk', 'city'];
const COMMON_WORDS = [...CONNECTIVES, 'deutschland', 'germany'];

/** Includes every borough, because the source gives some the population of their whole city. */
export function isVillage({ locality }: Place): boolean {
  return (
    locality !== null &&
    (locality.population < MIN_TOWN_POPULATION || locality.municipalityName !== null)
  );
}

function buildEntries(places: Place[]): PlaceEntry[] {
  const names = normalizeNames(places.map(getPlaceName));
  return places.map((place, index) => ({ place, name: names[index] as NormalizedName }));
}

function buildAlternativeEntries(place: Place): PlaceEntry[] {
  const names = ALTERNATIVE_NAMES[getPlaceName(place)] ?? [];
  return names.map((name) => ({ place, name: normalizeName(name) }));
}

/** A city is the same place as its town, so that `Berlin` lists it once. */
function buildStateEntries(towns: Place[]): StateEntry[] {
  const cities = new Map(towns.filter(isCity).map((city) => [city.district, city]));
  const places = DISTRICT_PLACES.map((place) => cities.get(place.district) ?? place);
  const placesByState = groupBy(places, ({ district }) => district.state);
  return [...placesByState].map(([state, districtPlaces]) => ({
    names: normalizeNames([state, ...(ALTERNATIVE_NAMES[state] ?? [])]),
    districtPlaces,
  }));
}

function listRegionWords({ names, districtPlaces }: StateEntry): [string, string[]][] {
  const sharedWords = [...COMMON_WORDS, ...names.flatMap(({ text }) => text.split(' '))];
  return buildEntries(districtPlaces).map(({ name, place: { district } }) => [
    district.id,
    sharedWords.concat(name.text.split(' '), district.isCity ? CITY_WORDS : RURAL_DISTRICT_WORDS),
  ]);
}

export function buildPlaceIndex(): PlaceIndex {
  const localityPlaces = loadLocalityPlaces();
  const towns = localityPlaces.filter((place) => !isVillage(place));
  const largePlaces = towns.concat(DISTRICT_PLACES.filter(({ district }) => !district.isCity));
  const entries = buildEntries(largePlaces).concat(
    largePlaces.flatMap(buildAlternativeEntries),
    buildEntries(localityPlaces.filter(isVillage)),
  );
  const states = buildStateEntries(towns);
  return {
    entries: createSubstringIndex(entries, ({ name }) => name.key),
    states,
    regionWords: new Map(states.flatMap(listRegionWords)),
  };
}

let cachedIndex: PlaceIndex | undefined;

/** The first call reads the asset and builds the index. */
export function getPlaceIndex(): PlaceIndex {
  cachedIndex ??= buildPlaceIndex();
  return cachedIndex;
}
