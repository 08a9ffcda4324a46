const commonConfig = {
  presets: ['babel-preset-expo'],
  // Embeds the SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};

// Metro selects this profile for Hermes. The default would also compile classes and async functions.
const hermesOptions = { unstable_transformProfile: 'hermes-stable' };

const testConfig = {
  ...commonConfig,
  presets: [['babel-preset-expo', hermesOptions]],
  overrides: [
    {
      // Jest has no UI runtime that needs compiled worklets, and the app uses few of the exports.
      include: /node_modules[\\/]react-native-/,
      presets: [
        [
          'babel-preset-expo',
          { ...hermesOptions, worklets: false, reanimated: false, lazyImports: () => true },
        ],
      ],
    },
  ],
};

module.exports = (api) => (api.env('test') ? testConfig : commonConfig);
