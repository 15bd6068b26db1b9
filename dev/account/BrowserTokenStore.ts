import type { TokenStore } from '@/lib/services/token-store/token-store';

const TOKEN_KEY = 'garita.token';

/** Stands in for the keychain in the browser preview. */
export class BrowserTokenStore implements TokenStore {
  async getToken(): Promise<string | null> {
    return localStorage.getItem(TOKEN_KEY);
  }

  async setToken(token: string): Promise<void> {
    localStorage.setItem(TOKEN_KEY, token);
  }

  async deleteToken(): Promise<void> {
    localStorage.removeItem(TOKEN_KEY);
  }
}
