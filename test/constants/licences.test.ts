import { LICENCES } from '@/constants/licences';
import { dependencies } from '@/package.json';

describe('LICENCES', () => {
  it('credits every dependency in package.json', () => {
    const creditedNames = LICENCES.flatMap(({ works }) => works).flatMap(({ title }) =>
      title.split(', '),
    );
    const expectedNames = Object.keys(dependencies).map((name) =>
      name.replace(/^expo-.+/, 'expo-*'),
    );

    expect(creditedNames).toEqual(expect.arrayContaining(expectedNames));
  });
});
