const { existsSync } = require('node:fs');
const path = require('node:path');

const folder = process.env.GOOGLE_SERVICES_DIR ?? path.dirname(module.path);
const files = {
  android: path.join(folder, 'google-services.json'),
  ios: path.join(folder, 'GoogleService-Info.plist'),
};

/** Both Google services files, or `undefined`: a build without them has no Crashlytics in it. */
exports.firebaseFiles = Object.values(files).every(existsSync) ? files : undefined;
