import { router } from 'expo-router';
// In a browser, Expo's own `openURL` would replace the app's tab.
import { Linking } from 'react-native';
import { appPathOf } from './parts/navigation-rules';
import { showError } from './toast';

/** A link to the company's server opens its screen. Any other leaves the app. */
export function openLink(href: string, serverUrl: string): void {
  const path = appPathOf(href, serverUrl);
  if (path) router.push(path);
  else Linking.openURL(href).catch(showError);
}
