import AsyncStorage from '@react-native-async-storage/async-storage';

export const SETTING_KEY_PREFIX = 'settings.';

/** An in-memory copy of the stored settings as JSON text, so that reads are synchronous. */
export class SettingsStore {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly entries: Map<string, string | null>) {}

  getJson(key: string): string | null {
    return this.entries.get(key) ?? null;
  }

  setJson(key: string, json: string): void {
    this.entries.set(key, json);
    this.listeners.forEach((listener) => listener());
    AsyncStorage.setItem(key, json).catch((error: unknown) =>
      console.warn(`Failed to persist setting "${key}"; it lasts until the app exits`, error),
    );
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export async function loadSettingsStore(): Promise<SettingsStore> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    const settingKeys = keys.filter((key) => key.startsWith(SETTING_KEY_PREFIX));
    return new SettingsStore(new Map(await AsyncStorage.multiGet(settingKeys)));
  } catch (error) {
    console.warn('Failed to load settings; using the defaults', error);
    return new SettingsStore(new Map());
  }
}
