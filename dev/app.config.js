const { name, slug, scheme, version, orientation, ios, android } = require("../app.json").expo;

// Icons, locales and config plugins only affect native builds, which are made from the repository
// root. The identifiers here let the development server find the installed development build.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: "single", favicon: require.resolve("../assets/icons/favicon.png") },
};
