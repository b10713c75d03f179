const baseConfig = require('@kinroam/app/app.base.json');

module.exports = {
  ...baseConfig,
  name: 'Kinroam Dev',
  platforms: [...baseConfig.platforms, 'web'],
  ios: { ...baseConfig.ios, bundleIdentifier: `${baseConfig.ios.bundleIdentifier}.dev` },
  android: { ...baseConfig.android, package: `${baseConfig.android.package}.dev` },
};
