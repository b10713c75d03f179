const { withAndroidManifest } = require('expo/config-plugins');

/** Declares the `google.navigation` scheme, without which Android 11 and later hide Google Maps from `canOpenURL`. */
module.exports = function withGoogleMapsQuery(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'google.navigation' } }],
        },
      ],
    });
    return manifestConfig;
  });
};
