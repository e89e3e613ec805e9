// Generates the Android and iOS projects in a temporary directory, and checks what the config plugins wrote.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WIDGET_NAME, WIDGET_URL } from '@/services/widget/HomeWidget';
import { FONT_FAMILIES } from '@/theme';

/** `expo prebuild` can rewrite these. */
const COPIED_FILES = ['package.json', 'app.json', 'app.config.js'];
const LINKED_DIRECTORIES = ['assets', 'locales', 'node_modules'];

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const APP_GROUP = 'group.it.copriti.app';
const resourceName = WIDGET_NAME.toLowerCase();
const urlScheme = new URL(WIDGET_URL).protocol.replace(':', '');

const EXPECTED_CONTENTS: Record<string, string[]> = {
  [`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`]: [
    `<receiver android:name=".widget.${WIDGET_NAME}"`,
    `<data android:scheme="${urlScheme}"`,
    '"android.permission.ACCESS_COARSE_LOCATION"/>',
    '"firebase_messaging_auto_init_enabled" android:value="false"',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/res/values/strings.xml`]: ['supportsRTL" translatable="false">false'],
  [`${ANDROID_SOURCE_DIRECTORY}/java/it/copriti/app/widget/${WIDGET_NAME}.java`]: [
    'extends RNWidgetProvider',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/res/xml/widgetprovider_${resourceName}.xml`]: [
    'updatePeriodMillis="1800000"',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/res/drawable/${resourceName}_preview.png`]: [],
  [`${ANDROID_SOURCE_DIRECTORY}/assets/fonts/${FONT_FAMILIES.regular}.ttf`]: [],
  'ios/Copriti.xcodeproj/project.pbxproj': ['com.apple.product-type.app-extension', `${WIDGET_NAME}.swift`],
  'ios/Podfile': ['ExpoWidgetsTarget'],
  [`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`]: ['.systemMedium', '.contentMarginsDisabled()'],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/Copriti/Copriti.entitlements': [APP_GROUP, 'aps-environment'],
  'ios/Copriti/PrivacyInfo.xcprivacy': ['NSPrivacyCollectedDataTypeCoarseLocation'],
  'ios/Copriti/Supporting/it.lproj/InfoPlist.strings': ['NSLocationWhenInUseUsageDescription'],
  'ios/Copriti/Info.plist': [
    APP_GROUP,
    'BGTaskSchedulerPermittedIdentifiers',
    '<string>processing</string>',
    `<string>${urlScheme}</string>`,
  ],
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'copriti-prebuild-'));
try {
  for (const name of COPIED_FILES) copyFileSync(name, path.join(projectDirectory, name));
  for (const name of LINKED_DIRECTORIES)
    symlinkSync(path.resolve(name), path.join(projectDirectory, name), 'junction');
  execSync('expo prebuild --no-install', { cwd: projectDirectory, stdio: ['ignore', 'ignore', 'inherit'] });

  for (const [filePath, expectedTexts] of Object.entries(EXPECTED_CONTENTS)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    const missingText = expectedTexts.find((text) => !content.includes(text));
    if (missingText) throw new Error(`${filePath} does not contain ${missingText}`);
  }
  console.log('The Android and iOS projects contain the widget, the permissions and the entitlements');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
