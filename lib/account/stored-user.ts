import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { Schemas } from '@/lib/api/api-types';

export type User = Schemas['UserProfile'];

const USER_KEY = 'account.user';

const storedUserSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    email: v.string(),
    displayName: v.nullable(v.string()),
    createdAt: v.string(),
    locale: v.literal('es'),
  }),
);

/** Returns null when no user is stored or the record is corrupt. */
export async function readStoredUser(): Promise<User | null> {
  const result = v.safeParse(storedUserSchema, await AsyncStorage.getItem(USER_KEY));
  return result.success ? result.output : null;
}

export function writeStoredUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export function deleteStoredUser(): Promise<void> {
  return AsyncStorage.removeItem(USER_KEY);
}
