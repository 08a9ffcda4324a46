// After a failure, run `npm run build:licences`. `npm run check:bundles` compares the whole asset.
import { WORK_PURPOSES } from '@/constants/licences';
import { getLicenceParagraphs, listLicensedWorks } from '@/lib/licences';
import { dependencies } from '@/package.json';

const works = listLicensedWorks();
const workNames = works.map(({ name }) => name);

afterEach(() => jest.dontMock('@/assets/licences/licences.json'));

describe('the licence asset', () => {
  it('lists every dependency in package.json', () => {
    expect(Object.keys(dependencies).filter((name) => !workNames.includes(name))).toEqual([]);
  });

  it.each([
    ['only bundled', 'scheduler'],
    ['only autolinked', 'expo-image-loader'],
  ])('lists a transitive package that is %s', (_usage, name) => {
    expect(workNames).toContain(name);
  });

  it.each(['@expo/cli', 'metro', 'lightningcss'])('omits the build tool %s', (name) => {
    expect(workNames).not.toContain(name);
  });

  it.each(WORK_PURPOSES)('credits the $purpose', ({ purpose }) => {
    expect(works).toContainEqual(expect.objectContaining({ purpose }));
  });

  it('is not evaluated when lib/licences is imported', () => {
    const loadAsset = jest.fn();
    jest.resetModules();
    jest.doMock('@/assets/licences/licences.json', loadAsset);

    jest.requireActual('@/lib/licences');

    expect(loadAsset).not.toHaveBeenCalled();
  });

  it('has the text of each library down to its warranty disclaimer', () => {
    const incompleteLibraries = works
      .filter(({ purpose }) => purpose === undefined)
      .filter((work) => !getLicenceParagraphs(work).join().includes('AS IS'));

    expect(incompleteLibraries).toEqual([]);
  });
});
