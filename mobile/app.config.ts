import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './plugins/firebase-files';
import { permissionTexts } from './plugins/permission-texts';

const appId = process.env.APP_ID ?? 'org.example.employeecommunication';
const night = '#050508';

const crashReportPlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Employee Communication',
  slug: 'employee-communication',
  scheme: 'employee-communication',
  version: '0.1.0',
  icon: './assets/icon.png',
  backgroundColor: night,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: appId,
    allowBackup: false,
    // Expo's template asks for these. The system's pickers need none of them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: night },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { crashReports: firebaseFiles !== undefined },
  plugins: [
    './plugins/keep-data-private',
    './plugins/drop-unused-capabilities',
    ...(firebaseFiles ? crashReportPlugins : []),
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: night }],
    'expo-audio',
    'expo-camera',
    'expo-image-picker',
    ['expo-notifications', { icon: './assets/mark.png', color: '#5865F2' }],
    'expo-background-task',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
