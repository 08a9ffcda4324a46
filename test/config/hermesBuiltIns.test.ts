// ESLint reports a call that does not type-check as no-unsafe-call, so one run covers tsconfig.json too.
import { spawnSync } from 'node:child_process';

/** Any file of the TypeScript project serves. Standard input replaces its content. */
const PRODUCT_FILE_PATH = 'AppRoot.tsx';

const UNTYPED_EXPRESSIONS = [
  'Object.groupBy([1], String)',
  'Map.groupBy([1], String)',
  'Array.fromAsync([1])',
  '[1].values().toArray()',
  'new Map().keys().map(String)',
  'Iterator.from([1])',
  'new AbortController().signal.throwIfAborted()',
];
const RESTRICTED_EXPRESSIONS = ['[1].toSorted()', '/a/v.test("a")', 'new RegExp("a", "gv")'];
const SUPPORTED_EXPRESSIONS = ['[1].findLast(Boolean)', '[1].toReversed()', '/a/u.test("a")'];
const SOURCE_LINES = [...UNTYPED_EXPRESSIONS, ...RESTRICTED_EXPRESSIONS, ...SUPPORTED_EXPRESSIONS];

const { stdout } = spawnSync(
  process.execPath,
  [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    `--stdin-filename=${PRODUCT_FILE_PATH}`,
    '--format=json',
  ],
  { input: SOURCE_LINES.join(';\n'), encoding: 'utf8' },
);
const [{ messages }] = JSON.parse(stdout);

function listViolatedRules(expression) {
  return messages
    .filter(({ line }) => SOURCE_LINES[line - 1] === expression)
    .map(({ ruleId }) => ruleId);
}

describe('in product code', () => {
  it.each(UNTYPED_EXPRESSIONS)('%s does not type-check', (expression) => {
    expect(listViolatedRules(expression)).toContain('@typescript-eslint/no-unsafe-call');
  });

  it.each(RESTRICTED_EXPRESSIONS)('%s is a lint error', (expression) => {
    expect(listViolatedRules(expression)).toContain('no-restricted-syntax');
  });

  it.each(SUPPORTED_EXPRESSIONS)('%s is allowed', (expression) => {
    expect(listViolatedRules(expression)).toEqual([]);
  });
});
