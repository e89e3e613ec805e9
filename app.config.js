const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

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

/** The widget and task plugins always declare Live Activities and background fetch, and the app uses neither. */
function removeUnusedIosCapabilities(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.NSSupportsLiveActivities = false;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

// Extends app.json. GOOGLE_SERVICES_FILE is the path of the operator's google-services.json; without it the
// Android app builds and runs, but receives no push.
module.exports = ({ config }) => {
  const android = { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined };
  return removeUnusedIosCapabilities(disableFirebaseAutoInit({ ...config, android }));
};
