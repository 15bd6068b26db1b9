import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseStoredValue<Value>(
  json: string | null | undefined,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** Returns undefined when the value is absent, invalid or unreadable. */
export async function readStoredValue<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | undefined> {
  try {
    return parseStoredValue(await AsyncStorage.getItem(key), schema);
  } catch (error) {
    console.warn(`Failed to read storage key "${key}"`, error);
    return undefined;
  }
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
