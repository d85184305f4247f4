module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles the SQLite migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
