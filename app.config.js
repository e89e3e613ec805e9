const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** By default Firebase takes a token at launch, before the user has allowed notifications. */
function disableFirebaseAutoInit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
}

// Extends app.json. GOOGLE_SERVICES_FILE is the path of the operator's google-services.json; without it the
// Android app builds and runs, but receives no push.
module.exports = ({ config }) =>
  disableFirebaseAutoInit({
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
  });
