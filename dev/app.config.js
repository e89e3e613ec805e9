const { name, slug, scheme, userInterfaceStyle, android, ios } = require('../app.json').expo;

// Native projects are built from the root; this project only serves the dev entry, also to a browser.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  // Expo announces Metro to the development build, and opens that build, by these identifiers.
  android: { package: android.package },
  ios: { bundleIdentifier: ios.bundleIdentifier },
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};
