import { findBundleErrors } from '@/scripts/findBundleErrors';

const BYTECODE = Buffer.from('c61fbc03c103191f62000000', 'hex');
const PRODUCT_SOURCES = [
  '/lib/adapters/createDeviceDependencies.ts',
  '/node_modules/library/dev/index.js',
];

describe('findBundleErrors', () => {
  it('accepts Hermes bytecode built from product sources', () => {
    expect(findBundleErrors(BYTECODE, PRODUCT_SOURCES)).toEqual([]);
  });

  it.each([
    '/dev/index.tsx',
    '/test/support/renderApp.tsx',
    '/node_modules/sql.js/dist/sql-wasm.js',
    '/node_modules/@litertjs/core/dist/index.js',
    '/node_modules/react-native-web/dist/index.js',
  ])('rejects %s', (source) => {
    expect(findBundleErrors(BYTECODE, [...PRODUCT_SOURCES, source])).toEqual([
      expect.stringContaining(source),
    ]);
  });

  it('rejects plain JavaScript', () => {
    expect(findBundleErrors(Buffer.from('var __DEV__'), PRODUCT_SOURCES)).toEqual([
      expect.stringContaining('expected Hermes'),
    ]);
  });

  it('rejects a source map without the device adapters', () => {
    expect(findBundleErrors(BYTECODE, [])).toEqual([expect.stringContaining('sources lacks')]);
  });
});
