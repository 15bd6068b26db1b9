import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { Schemas } from '@/lib/api/api-types';
import { parseStoredValue, writeStoredValue } from '@/lib/storage/stored-value';

export type User = Schemas['UserProfile'];

const USER_KEY = 'account.user';

const storedUserSchema = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.nullable(v.string()),
  createdAt: v.string(),
  locale: v.literal('es'),
});

/** Returns null when no user is stored or the record is corrupt. */
export async function readStoredUser(): Promise<User | null> {
  return parseStoredValue(await AsyncStorage.getItem(USER_KEY), storedUserSchema) ?? null;
}

export function writeStoredUser(user: User): Promise<void> {
  return writeStoredValue(USER_KEY, user);
}

export function deleteStoredUser(): Promise<void> {
  return AsyncStorage.removeItem(USER_KEY);
}
