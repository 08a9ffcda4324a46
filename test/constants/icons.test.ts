import { ICONS } from '@/constants/icons';

/**
 * Apple allows these symbol families only where they denote its own product or service.
 * `iphone` is restricted too, but the `device` icon does denote the user's iPhone.
 */
const RESTRICTED_SYMBOL_PATTERN =
  /(^|\.)(air(play|pod|port|tag)|apple|arkit|beats|digitalcrown|earpods|faceid|home(kit|pod)|icloud|ipad|ipod|livephoto|mac(book|mini|pro|studio)|magicmouse|magsafe|message|pencil\.tip|safari|shareplay|shazam|swift|teletype|touchid|video)/;

describe('ICONS', () => {
  it('uses no SF Symbol that Apple restricts to its own products', () => {
    const symbolNames = Object.values(ICONS).map(({ sfSymbol }) => sfSymbol);

    expect(symbolNames.filter((name) => RESTRICTED_SYMBOL_PATTERN.test(name))).toEqual([]);
  });
});
