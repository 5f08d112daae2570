import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

// The background task must be able to sign its requests while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, token, OPTIONS);

export const removeToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
