import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const appId = 'org.example.employeecommunication';

const googleServices = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'example' }, client: [] }),
  'GoogleService-Info.plist': `<?xml version="1.0"?><plist version="1.0"><dict><key>BUNDLE_ID</key><string>${appId}</string></dict></plist>`,
};

/** Generates the native projects in a copy of the app, since prebuild rewrites package.json. */
function prebuild(files) {
  mkdirSync('.cache', { recursive: true });
  const app = mkdtempSync(resolve('.cache/prebuild-'));
  onTestFinished(() => rmSync(app, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'react-native.config.js', 'firebase.json', 'assets', 'plugins'])
    cpSync(join('mobile', name), join(app, name), { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(app, name), content);

  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
  const run = (program, ...args) =>
    execFileSync(process.execPath, [resolve('node_modules/expo/bin', program), ...args], {
      cwd: app,
      env,
      encoding: 'utf8',
    });
  run('cli', 'prebuild', '--no-install');
  return {
    read: (file) => readFileSync(join(app, file), 'utf8'),
    linked: (platform) =>
      Object.keys(JSON.parse(run('autolinking', 'react-native-config', '--platform', platform, '--json')).dependencies),
  };
}

test.each([
  ['without', {}],
  ['with', googleServices],
])(
  'the native projects are generated %s the Google services files',
  (_, files) => {
    const hasFirebase = Object.keys(files).length > 0;
    const { read, linked } = prebuild(files);
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const appDelegate = read('ios/EmployeeCommunication/AppDelegate.swift');

    expect(read('android/app/build.gradle').includes('firebase.crashlytics')).toBe(hasFirebase);
    expect(appDelegate.includes('FirebaseApp.configure')).toBe(hasFirebase);
    for (const platform of ['android', 'ios'])
      expect(linked(platform).includes('@react-native-firebase/crashlytics'), platform).toBe(hasFirebase);

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/no_data_extraction"');
    expect(manifest).toMatch(/firebase_messaging_auto_init_enabled" android:value="false"/);
    expect(manifest).toContain('android.permission.RECORD_AUDIO');
    expect(manifest).not.toContain('usesCleartextTraffic="true"');
    expect(manifest).toMatch(/SYSTEM_ALERT_WINDOW" tools:node="remove"/);
    expect(read('ios/EmployeeCommunication/EmployeeCommunication.entitlements')).not.toContain('aps-environment');
    expect(read('ios/EmployeeCommunication/Supporting/de.lproj/InfoPlist.strings')).toContain('Sprachnachrichten');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
    expect(read('ios/EmployeeCommunication/Info.plist')).toMatch(
      /NSMicrophoneUsageDescription<\/key>\s*<string>Record voice/,
    );
  },
  300_000,
);
