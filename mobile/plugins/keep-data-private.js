const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const excluded = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');
const extractionRules = `<data-extraction-rules><cloud-backup>${excluded}</cloud-backup><device-transfer>${excluded}</device-transfer></data-extraction-rules>\n`;

const excludeDocuments = `
    // Chats and files must not be copied to iCloud.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)
`;

function onIos(config) {
  const { modResults } = config;
  const launch = /didFinishLaunchingWithOptions[^{]*\{/;
  if (!launch.test(modResults.contents)) throw new Error('AppDelegate has changed: app data would be copied to iCloud');
  if (!modResults.contents.includes(excludeDocuments))
    modResults.contents = modResults.contents.replace(launch, `$&${excludeDocuments}`);
  return config;
}

function inManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  // From Android 12 on, allowBackup="false" no longer stops the transfer to a new phone.
  application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
  // expo-notifications links Firebase Messaging, which we never use.
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  return config;
}

function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'no_data_extraction.xml'), extractionRules);
  return config;
}

/** Keeps what the app stores out of Apple's and Google's backups. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(withAppDelegate(config, onIos), inManifest), ['android', writeRules]);
