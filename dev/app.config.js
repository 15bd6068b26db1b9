const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Native settings are left out: this entry runs in a browser, Expo Go or a development build.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'es' },
};
