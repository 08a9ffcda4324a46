import { createDistrictSearch } from '@/lib/domain/risk/districtSearch';

describe('searchDistricts', () => {
  const searchDistricts = createDistrictSearch();

  it.each(['munchen', 'Muenchen', ' MÜNCHEN ', 'Mu\u0308nchen', 'Munich'])(
    'lists the city and then the rural district of München for "%s"',
    (query) => {
      expect(searchDistricts(query).map(({ id }) => id)).toEqual(['09162', '09184']);
    },
  );

  it.each([
    ['giessen', 'Gießen'],
    ['GIEẞEN', 'Gießen'],
    ['gross gerau', 'Groß-Gerau'],
    ['frankfurt oder', 'Frankfurt (Oder)'],
    ['st wendel', 'St. Wendel'],
    ['Sankt Wendel', 'St. Wendel'],
    ['Mühldorf am Inn', 'Mühldorf a. Inn'],
    ['Weiden in der Oberpfalz', 'Weiden i.d. OPf.'],
    ['Kempten im Allgäu', 'Kempten (Allgäu)'],
    ['Halle an de', 'Halle (Saale)'],
    ['Frankfurt an der Oder', 'Frankfurt (Oder)'],
    ['Landkreis Am', 'Amberg-Sulzbach'],
    ['sauerland', 'Hochsauerlandkreis'],
    ['essen', 'Essen'],
  ])('for "%s" lists %s first', (query, expectedName) => {
    expect(searchDistricts(query)[0].name).toBe(expectedName);
  });

  it.each([
    ['Landkreis Heilbronn', '08125'],
    ['Kreis Heilbronn', '08125'],
    ['Stadt Heilbronn', '08121'],
  ])('narrows "%s" to one district type', (query, expectedId) => {
    expect(searchDistricts(query).map(({ id }) => id)).toEqual([expectedId]);
  });

  it.each([
    ['a state', 'Saarland', 6],
    ['an abbreviated state', 'NRW', 53],
    ['a blank query', '  ', 401],
    ['a foreign city', 'Paris', 0],
  ])('for %s ("%s") lists %i districts', (_, query, expectedCount) => {
    expect(searchDistricts(query)).toHaveLength(expectedCount);
  });
});
