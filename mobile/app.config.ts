import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './plugins/firebase-files';

const appId = process.env.APP_ID ?? 'org.example.employeecommunication';
const night = '#050508';
const cameraText = 'Take photos for chats and forms, and scan your access letter.';
const microphoneText = 'Record voice messages.';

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
  ios: { bundleIdentifier: appId, supportsTablet: true, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: night },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { crashReports: firebaseFiles !== undefined },
  plugins: [
    './plugins/keep-data-private',
    ...(firebaseFiles ? crashReportPlugins : []),
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: night }],
    ['expo-audio', { microphonePermission: microphoneText }],
    ['expo-camera', { cameraPermission: cameraText, microphonePermission: microphoneText }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to send.',
        cameraPermission: cameraText,
        microphonePermission: microphoneText,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#5865F2' }],
    'expo-background-task',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
