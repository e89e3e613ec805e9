const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

// Native projects are built from the root; this project only serves the dev entry, also to a browser.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};
