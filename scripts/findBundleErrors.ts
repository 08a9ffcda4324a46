const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

// Its absence means that the path format changed and the patterns below no longer match anything.
const REQUIRED_SOURCE = '/lib/adapters/createDeviceDependencies.ts';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(dev|e2e|scripts|test)\//,
  /\/node_modules\/(@litertjs|react-native-web|sql\.js)\//,
];

/** `sources` are the paths in the bundle's source map, which start at the project root. */
export function findBundleErrors(bundle: Buffer, sources: readonly string[]): string[] {
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `sources contains the development file ${source}`);
  if (!sources.includes(REQUIRED_SOURCE)) {
    errors.push(`sources lacks ${REQUIRED_SOURCE}`);
  }
  const magicNumber = bundle.toString('hex', 0, HERMES_MAGIC_NUMBER.length / 2);
  if (magicNumber !== HERMES_MAGIC_NUMBER) {
    errors.push(`bundle starts with ${magicNumber}, expected Hermes' ${HERMES_MAGIC_NUMBER}`);
  }
  return errors;
}
