module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      // Keeping the source text lets a string that is not in the catalog yet render as written.
      ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    ],
  };
};
