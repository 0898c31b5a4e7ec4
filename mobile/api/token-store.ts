import * as SecureStore from 'expo-secure-store';

const key = 'session-token';
// Readable for catch-up while the phone is locked, and never copied to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(key, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
