import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { DISTRICTS } from '@/lib/domain/risk/districts';
import { readCsvRows } from '@/scripts/districts/readCsvRows';
import { readDesignations } from '@/scripts/districts/readDesignations';
import { readPoints } from '@/scripts/districts/readPoints';

const directory = mkdtempSync(join(tmpdir(), 'tickmark-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(text) {
  const path = join(directory, 'input.csv');
  writeFileSync(path, text);
  return path;
}

describe('readCsvRows', () => {
  it('keeps an unquoted comma in a file with a single column', () => {
    const path = writeCsv('query\nKiel, Stadt\n');

    expect(readCsvRows(path, ['query'], z.any())).toEqual([{ query: 'Kiel, Stadt' }]);
  });
});

describe('readPoints', () => {
  it.each([
    ['other columns in any order', 'lon,name,lat\n9.4,"Flensburg, Stadt",54.8\n'],
    ['semicolons and decimal commas', 'lat;lon\n54,8;9,4\n'],
    ['tabs', 'lat\tlon\n54.8\t9.4\n'],
    ['tabs and an empty first cell', 'name\tlat\tlon\n\t54.8\t9.4\n'],
    ['a byte order mark and CRLF', '\uFEFFlat,lon\r\n54.8,9.4\r\n'],
    ['a title and empty rows', 'My points\n\n Lat , LON \n54.8 , 9.4 \n,\n'],
  ])('reads a file with %s', (_, text) => {
    expect(readPoints(writeCsv(text))).toEqual([{ lat: 54.8, lon: 9.4 }]);
  });

  it.each([
    ['x,y\n1,2', 'expected UTF-8 CSV with the columns lat, lon'],
    ['lat,lon\n\n,9.4', 'row 3: lat is "", expected decimal degrees'],
    ['lat,lon\n548,9.4', 'row 2: lat is "548", expected decimal degrees from -90 to 90'],
    ['lat,lon\n54,8,9,4', 'row 2: found 4 values for 2 columns'],
  ])('rejects %j with its cause', (text, expectedMessage) => {
    expect(() => readPoints(writeCsv(text))).toThrow(expectedMessage);
  });
});

describe('readDesignations', () => {
  function readRows(rows) {
    return readDesignations(
      writeCsv(`district_key,name,since_year,inherited_from\n${rows}`),
      DISTRICTS,
      2026,
    );
  }

  it('restores the leading zero of a key', () => {
    expect(readRows('6415,Hanau,,6435').get('06415')).toEqual({
      sinceYear: null,
      inheritedFromId: '06435',
    });
  });

  it('reads a year that is written as a decimal', () => {
    expect(readRows('03351,Celle,2025.0,').get('03351').sinceYear).toBe(2025);
  });

  it.each([
    ['03351,Celle,,\n99999,Atlantis,,', 'row 3: district_key is "99999", which is an unknown'],
    ['03351,Celle,,\n03351,Celle,,', 'row 3: district_key is "03351", which duplicates'],
    ['03352,Celle,,', 'row 2: name is "Celle", expected "Cuxhaven"'],
    ['03351,Celle,2027,', 'row 2: since_year is "2027", expected no value or a year up to 2026'],
    ['06415,Hanau,,99999', 'row 2: inherited_from is "99999"'],
    ['', 'found no rows'],
  ])('rejects %j with its cause', (rows, expectedMessage) => {
    expect(() => readRows(rows)).toThrow(expectedMessage);
  });
});
