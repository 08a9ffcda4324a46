import { buildLocalityRows } from '@/scripts/districts/buildLocalityRows';

const MUNICIPALITY = {
  properties: { id: '08335', key: '08335075', name: 'Singen (Hohentwiel)', isLand: true },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [8, 47],
        [9, 47],
        [9, 48],
        [8, 48],
        [8, 47],
      ],
    ],
  },
};
const INNER_POINT = { lat: 47.5, lon: 8.5 };
const SEAT = {
  name: 'Singen',
  alternativeNames: [],
  lat: 47.75935,
  lon: 8.8403,
  municipalityKey: '08335075',
  districtId: '08335',
  population: 48_000,
};

function buildRows(...settlements) {
  return buildLocalityRows([MUNICIPALITY], [INNER_POINT], settlements);
}

describe('buildLocalityRows', () => {
  it.each([
    ['without the suffix', SEAT],
    ['in another language', { ...SEAT, name: 'Zingen', alternativeNames: ['Singen (Hohentwiel)'] }],
  ])('merges a municipality with the settlement that has its name %s', (_, settlement) => {
    expect(buildRows(settlement)).toEqual([['Singen (Hohentwiel)', '08335', 47.759, 8.84, 48_000]]);
  });

  it('uses the inner point when the settlement lies outside its municipality', () => {
    expect(buildRows({ ...SEAT, lat: 48.01 })).toEqual([
      ['Singen (Hohentwiel)', '08335', 47.5, 8.5, 48_000],
    ]);
  });

  it('keeps a municipality that has no settlement', () => {
    expect(buildRows()).toEqual([['Singen (Hohentwiel)', '08335', 47.5, 8.5, 0]]);
  });

  it('adds any other settlement as a village of its municipality', () => {
    const village = { ...SEAT, name: 'Bohlingen', population: 1800 };

    expect(buildRows(village, SEAT)[1]).toEqual([
      'Bohlingen',
      '08335',
      47.759,
      8.84,
      1800,
      'Singen (Hohentwiel)',
    ]);
  });
});
