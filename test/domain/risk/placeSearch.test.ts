import fc from 'fast-check';

import { getPlaceIndex } from '@/lib/domain/risk/placeIndex';
import { getPlaceName } from '@/lib/domain/risk/places';
import { isPostcode, searchPlaces } from '@/lib/domain/risk/placeSearch';

function runSearch(query) {
  return searchPlaces(getPlaceIndex(), query);
}

function listMatchNames(query) {
  return runSearch(query).matches.map(getPlaceName);
}

function listMatchIds(query) {
  return runSearch(query).matches.map(({ district }) => district.id);
}

function listSuggestionNames(query) {
  return runSearch(query).suggestions.map(getPlaceName);
}

describe('the matches of searchPlaces', () => {
  it.each([
    ['a town', 'Füssen', '09777'],
    ['a town without its suffix', 'Singen', '08335'],
    ['a small municipality', 'Hinterzarten', '08315'],
    ['a village within a municipality', 'Jöhlingen', '08215'],
    ['a borough', 'Prenzlauer Berg', '11000'],
    ['a town that changed its district', 'Kaltennordheim', '16066'],
    ['a district', 'Ortenaukreis', '08317'],
  ])('start with the district of %s ("%s")', (_, query, expectedId) => {
    expect(listMatchIds(query)[0]).toBe(expectedId);
  });

  it.each(['munchen', 'Muenchen', ' MÜNCHEN ', 'Mu\u0308nchen', 'München\u00A0\n', 'Munich'])(
    'start with the city and then the rural district of München for %j',
    (query) => {
      expect(listMatchIds(query).slice(0, 2)).toEqual(['09162', '09184']);
    },
  );

  it.each([
    ['giessen', 'Gießen'],
    ['GIEẞEN', 'Gießen'],
    ['Neuenbuerg', 'Neuenbürg'],
    ['gross gerau', 'Groß-Gerau'],
    ['Ilmkreis', 'Ilm-Kreis'],
    ['Ober-Ammergau', 'Oberammergau'],
    ['Frankfurt/Main', 'Frankfurt am Main'],
    ['Frankfurt an der Oder', 'Frankfurt (Oder)'],
    ['Mühldorf am Inn', 'Mühldorf a. Inn'],
  ])('accept the spelling "%s" for %s', (query, expectedName) => {
    expect(listMatchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['St.Peter Ording', 'Sankt Peter-Ording'],
    ['Sankt Blasien', 'St. Blasien'],
    ['Freiburg i. Br.', 'Freiburg im Breisgau'],
    ['Neustadt a. d. Wstr.', 'Neustadt an der Weinstraße'],
    ['Rothenburg o.d.T.', 'Rothenburg ob der Tauber'],
    ['Schwäb. Gmünd', 'Schwäbisch Gmünd'],
    ['Weiden in der Oberpfalz', 'Weiden i.d. OPf.'],
  ])('equate the short and long forms in "%s" and %s', (query, expectedName) => {
    expect(listMatchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['79098 Freiburg', 'Freiburg im Breisgau'],
    ['Hamburg-Altona', 'Altona'],
    ['Walzbachtal OT Jöhlingen', 'Jöhlingen'],
    ['Füssen im Allgäu', 'Füssen'],
    ['Kiel, Deutschland', 'Kiel'],
  ])('accept the extra words in "%s"', (query, expectedName) => {
    expect(listMatchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['St', 'Stuttgart'],
    ['Bad A', 'Bad Aibling'],
    ['Halle an de', 'Halle (Saale)'],
    ['Landkreis Am', 'Amberg-Sulzbach'],
    ['Tölz', 'Bad Tölz'],
  ])('complete "%s" to %s', (query, expectedName) => {
    expect(listMatchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['Lkr. Heilbronn', '08125'],
    ['Kreis Heilbronn', '08125'],
    ['Stadt Heilbronn', '08121'],
    ['Hausen Forchheim', '09474'],
    ['Neunkirchen Saarland', '10043'],
  ])('narrow "%s" to one district', (query, expectedId) => {
    expect(new Set(listMatchIds(query))).toEqual(new Set([expectedId]));
  });

  it('put a rural district before its town when the query names the type', () => {
    expect(runSearch('Landkreis Konstanz').matches[0].locality).toBeNull();
  });

  it('put an exact name before a larger place that only starts with it', () => {
    expect(listMatchNames('Wies').slice(0, 2)).toEqual(['Wies', 'Wiesbaden']);
  });

  it('put the largest of several namesakes first', () => {
    expect(listMatchNames('Halle').slice(0, 3)).toEqual([
      'Halle (Saale)',
      'Halle (Westf.)',
      'Halle',
    ]);
  });

  it.each(['Munster', 'Münster'])('put the typed spelling %s first', (query) => {
    expect(listMatchNames(query)[0]).toBe(query);
  });

  it('keep places of the same name separate', () => {
    expect(listMatchIds('Eisingen')).toEqual(['08236', '09679']);
  });

  it('include a district whose name contains the query', () => {
    expect(listMatchNames('Sauerland')).toContain('Hochsauerlandkreis');
  });

  it('omit such a district when the query is the name of a town', () => {
    expect(listMatchNames('Singen')).not.toContain('Bad Kissingen');
  });

  it('omit a place when an extra word does not fit it', () => {
    expect(listMatchNames('Salzburg Österreich')).toEqual([]);
  });

  it('list a city state once', () => {
    expect(listMatchNames('Bremen')).toEqual(['Bremen', 'Bremerhaven']);
  });

  it.each([
    ['Saarland', 6],
    ['NRW', 53],
    ['Bavaria', 96],
  ])('for the state "%s" are its %i districts', (query, expectedCount) => {
    expect(listMatchIds(query)).toHaveLength(expectedCount);
  });
});

describe('the suggestions of searchPlaces', () => {
  it.each([
    ['a missing letter', 'Stutgart', 'Stuttgart'],
    ['an extra letter', 'Hinterzaarten', 'Hinterzarten'],
    ['a wrong letter', 'Gengenbsch', 'Gengenbach'],
    ['a wrong first letter', 'Pberstdorf', 'Oberstdorf'],
    ['letters swapped across the middle', 'Hintezrarten', 'Hinterzarten'],
    ['a typo that reads as an umlaut', 'Wiesbaen', 'Wiesbaden'],
    ['a typo in a short name', 'Kölm', 'Köln'],
    ['a typo and no suffix', 'Radolfszell', 'Radolfzell am Bodensee'],
    ['a typo and an abbreviation', 'Frieburg i. Br.', 'Freiburg im Breisgau'],
    ['a typo and an extra word', 'Oberstdrof Allgäu', 'Oberstdorf'],
    ['a typo in an unfinished name', 'Hinterzrat', 'Hinterzarten'],
  ])('correct %s ("%s")', (_, query, expectedName) => {
    expect(listSuggestionNames(query)[0]).toBe(expectedName);
  });

  it('hold a larger place with a similar name, so that the exact one stays first', () => {
    expect(listMatchNames('Singen')).toEqual(['Singen (Hohentwiel)']);
    expect(listSuggestionNames('Singen')).toContain('Siegen');
  });

  it.each([
    ['Urlaub in Oberstdorf', 'Oberstdorf'],
    ['Hauptstraße 12, 79856 Hinterzarten', 'Hinterzarten'],
    ['Stuttgart-Vaihingen', 'Stuttgart'],
    ['Frankfurtammain', 'Frankfurt am Main'],
    ['Hof Saale', 'Hof'],
  ])('find the name within "%s"', (query, expectedName) => {
    expect(listSuggestionNames(query)[0]).toBe(expectedName);
  });
});

describe('searchPlaces', () => {
  it.each(['Paris', '79098', '  ', '(.*', '🌲'])('finds nothing for "%s"', (query) => {
    expect(runSearch(query)).toEqual({ matches: [], suggestions: [] });
  });

  it('lists no place twice for any text', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 30 }), (query) => {
        const { matches, suggestions } = runSearch(query);

        expect(new Set([...matches, ...suggestions]).size).toBe(
          matches.length + suggestions.length,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('isPostcode', () => {
  it.each([
    ['79098', true],
    [' D-79098 ', true],
    ['790', true],
    ['79098 Freiburg', false],
    ['', false],
  ])('for "%s" returns %s', (query, expectedResult) => {
    expect(isPostcode(query)).toBe(expectedResult);
  });
});
