import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { announceLanguage } from '@/services/page-language';
import { i18n } from './i18n/define-texts';
import { isLanguage, type Language } from './i18n/languages';

/** What belongs to the device and not to a person, so that it holds before sign-in too. */
interface DeviceSettings {
  theme: 'dark' | 'light' | 'system';
  /** `null` follows the device. */
  language: Language | null;
  /** Only where the build has no address of its own. */
  serverUrl: string;
  companyCode: string;
}

export const useDeviceSettings = create(
  persist<DeviceSettings>(() => ({ theme: 'dark', language: null, serverUrl: '', companyCode: '' }), {
    name: 'device-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLanguage) ?? 'en';

async function applyLanguage(): Promise<void> {
  const language = useDeviceSettings.getState().language ?? deviceLanguage();
  announceLanguage(language);
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export async function loadDeviceSettings(): Promise<void> {
  await useDeviceSettings.persist.rehydrate();
  await applyLanguage();
  useDeviceSettings.subscribe(() => void applyLanguage());
}
