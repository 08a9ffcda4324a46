import { createLicenceAsset, splitParagraphs } from '@/scripts/licences/createLicenceAsset';
import { findPackageDirectory } from '@/scripts/licences/listShippedPackages';
import { readPackageWork } from '@/scripts/licences/readPackageWork';

const MIT_FILE_PATH = 'assets/model/LICENSE-MIT.txt';
const NOTICE_FILE_PATH = 'assets/model/NOTICE.md';
const LONG_LINE = 'Permission is hereby granted, free of charge, to any person';

function buildWork(name, text = 'Terms') {
  return { name, licence: 'MIT', texts: [text] };
}

describe('findPackageDirectory', () => {
  it.each([
    ['/node_modules/zod/v4/index.js', 'node_modules/zod'],
    ['/node_modules/@babel/runtime/helpers/a.js', 'node_modules/@babel/runtime'],
    ['/node_modules/a/node_modules/@b/c/index.js', 'node_modules/a/node_modules/@b/c'],
    ['/lib/licences.ts', undefined],
  ])('maps %s to %s', (source, expectedDirectory) => {
    expect(findPackageDirectory(source)).toBe(expectedDirectory);
  });
});

describe('readPackageWork', () => {
  it('reads the licence file of the package', () => {
    expect(readPackageWork('@a/b@1.0.0', { licenses: 'MIT', licenseFile: MIT_FILE_PATH })).toEqual({
      name: '@a/b',
      licence: 'MIT',
      texts: [expect.stringContaining('2023 Michael Shea')],
    });
  });

  it('appends the notice file', () => {
    const packageInfo = {
      licenses: 'MIT',
      licenseFile: MIT_FILE_PATH,
      noticeFile: NOTICE_FILE_PATH,
    };

    expect(readPackageWork('a@1.0.0', packageInfo).texts[1]).toContain('# Notices');
  });

  it('replaces a README with the standard text in the name of the author', () => {
    const packageInfo = { licenses: 'MIT', licenseFile: 'README.md', publisher: 'Ada' };

    expect(readPackageWork('a@1.0.0', packageInfo).texts).toEqual([
      expect.stringMatching(/Copyright \(c\) Ada\s+Permission is hereby granted/),
    ]);
  });

  it.each([
    [undefined, 'licenses of a@1.0.0 is undefined'],
    [{ licenses: 'UNKNOWN' }, 'licenses of a@1.0.0 is UNKNOWN'],
    [{ licenses: 'MIT' }, 'a@1.0.0 has neither a licence file nor an author'],
    [{ licenses: 'Custom', publisher: 'Ada' }, '"Custom" of Ada is not an SPDX identifier'],
  ])('rejects %j', (packageInfo, expectedMessage) => {
    expect(() => readPackageWork('a@1.0.0', packageInfo)).toThrow(expectedMessage);
  });
});

describe('splitParagraphs', () => {
  it.each([
    ['joins wrapped lines', `  ${LONG_LINE}\n  two\n`, [`${LONG_LINE} two`]],
    ['keeps a heading on its line', 'TITLE\nText', ['TITLE\nText']],
    ['splits at blank lines with CRLF endings', 'one\r\n \r\ntwo', ['one', 'two']],
    ['removes a horizontal rule', '-----\nTitle\n-----\nText', ['Title', 'Text']],
  ])('%s', (_title, text, expectedParagraphs) => {
    expect(splitParagraphs(text)).toEqual(expectedParagraphs);
  });

  it.each(['2. two', '* two', 'Copyright (c) Ada'])('keeps the line break before "%s"', (line) => {
    expect(splitParagraphs(`${LONG_LINE}\n${line}`)).toEqual([`${LONG_LINE}\n${line}`]);
  });
});

describe('createLicenceAsset', () => {
  it('stores a shared paragraph once, however it is indented', () => {
    const works = [buildWork('a', 'Ada\n\nSame terms'), buildWork('b', 'Bob\n\n  Same terms')];

    expect(createLicenceAsset(works)).toMatchObject({
      paragraphs: ['Ada', 'Same terms', 'Bob'],
      works: [{ paragraphIndexes: [0, 1] }, { paragraphIndexes: [2, 1] }],
    });
  });

  it('merges the versions of a package and keeps each distinct text', () => {
    const works = [buildWork('a', 'Old'), buildWork('a', 'New'), buildWork('a', 'New')];

    expect(createLicenceAsset(works).works).toMatchObject([{ paragraphIndexes: [0, 1] }]);
  });

  it('sorts by name, ignoring case', () => {
    const { works } = createLicenceAsset([buildWork('c'), buildWork('B'), buildWork('a')]);

    expect(works.map(({ name }) => name)).toEqual(['a', 'B', 'c']);
  });
});
