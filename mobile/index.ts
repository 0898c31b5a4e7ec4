import './features/auth/logic/take-opened-link';
import 'expo-router/entry';
import './features';
import { followSessionOutsideTheApp } from './features/notifications/outside-the-app';
import { startCrashReports } from './services/crash-reports';

void startCrashReports();
followSessionOutsideTheApp();
