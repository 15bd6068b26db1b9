import type { TokenStore } from '@/lib/services/token-store/token-store';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
