const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers that follow it. */
const LAYERS = ['app', 'components', 'lib/hooks', 'lib/services', 'lib/db', 'lib/domain'];
const PRODUCT_FILES = ['AppRoot.tsx', '{app,components,constants,lib}/**/*.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|\\.)/(dev|test|e2e|scripts)/|^(sql\\.js|react-dom|react-native-web|@litertjs)',
  message: 'Product code must not import development code.',
};
const ADAPTER_IMPORTS = {
  regex: '^(@/lib|\\.|\\./lib)/adapters/',
  message: 'Only index.tsx imports lib/adapters. Use Dependencies.',
};
const PARENT_IMPORTS = {
  regex: '^\\.\\./',
  message: 'Use the @/ alias, which the import-direction rules match.',
};

const ASYNC_TRANSACTION = {
  selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
  message: 'An async transaction callback does not roll back.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colour literals belong in constants/.',
};
const JSX_TEXT_LITERAL = {
  selector:
    'JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
  message: 'Text belongs in lib/i18n. Outside Text, even a space is an error on a phone.',
};
/** `lib` in tsconfig.json excludes the other built-ins that Hermes lacks. */
const HERMES_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes lacks toSorted. Call sort on a copy.',
  },
  {
    selector: 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
    message: 'Hermes lacks the regular expression flag v. Use u.',
  },
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directory, forbiddenLayers) {
  return restrictImports(
    [`${directory}/**/*.{ts,tsx}`],
    [
      DEVELOPMENT_IMPORTS,
      ADAPTER_IMPORTS,
      PARENT_IMPORTS,
      ...forbiddenLayers.map((layer) => ({
        regex: `^@/${layer}/`,
        message: `${directory} must not import ${layer}.`,
      })),
    ],
  );
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'ios/',
    'android/',
    'lib/db/migrations/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // These rules parse every imported package; tsc and Jest report the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**', '*.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', ASYNC_TRANSACTION],
    },
  },
  {
    files: ['index.tsx', ...PRODUCT_FILES],
    rules: { 'no-restricted-syntax': ['error', ASYNC_TRANSACTION, ...HERMES_RESTRICTIONS] },
  },
  {
    files: PRODUCT_FILES,
    ignores: ['constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ASYNC_TRANSACTION,
        ...HERMES_RESTRICTIONS,
        COLOR_LITERAL,
        JSX_TEXT_LITERAL,
      ],
    },
  },
  {
    // A fake is async without awaiting, so that an exception becomes a rejection.
    files: ['dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  restrictImports(['index.tsx'], [DEVELOPMENT_IMPORTS]),
  restrictImports(PRODUCT_FILES, [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS, PARENT_IMPORTS]),
  ...LAYERS.map((layer, index) => restrictLayerImports(layer, LAYERS.slice(0, index))),
  restrictLayerImports(
    'lib/{adapters,backup,classifier,i18n,report}',
    LAYERS.slice(0, LAYERS.indexOf('lib/db')),
  ),
]);
