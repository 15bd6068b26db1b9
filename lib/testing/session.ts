import { type User, writeStoredUser } from '@/lib/account/stored-user';
import type { TokenStore } from '@/lib/services/token-store/token-store';

export const STORED_TOKEN = 'stored-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '7b0e1c52-5a0f-4c58-9d55-0c3f6f1f2a01',
    email: 'ana@example.com',
    displayName: 'Ana',
    createdAt: '2026-03-02T15:00:00Z',
    locale: 'es',
    ...overrides,
  };
}

/** Leaves storage as an earlier sign-in would, so that the app starts with user signed in. */
export async function storeSession(tokenStore: TokenStore, user: User): Promise<void> {
  await tokenStore.setToken(STORED_TOKEN);
  await writeStoredUser(user);
}
