import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './token-store';

const TOKEN_KEY = 'garita.token';

// Readable when iOS launches the app behind the lock screen, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureTokenStore(): TokenStore {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
