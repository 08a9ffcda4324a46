module.exports = {
  presets: ['babel-preset-expo'],
  // Embeds the SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
