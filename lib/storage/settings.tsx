import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import type * as v from 'valibot';

import { loadSettingsStore, SETTING_KEY_PREFIX, type SettingsStore } from './settings-store';
import { parseStoredValue } from './stored-value';

export interface Setting<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

/** Declares a small JSON value that is kept on the device. Call it at module level. */
export function defineSetting<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key: SETTING_KEY_PREFIX + name, schema, defaultValue };
}

const SettingsContext = createContext<SettingsStore | null>(null);

/** Renders its children once every setting is in memory. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const [store, setStore] = useState<SettingsStore | null>(null);
  useEffect(() => {
    void loadSettingsStore().then(setStore);
  }, []);
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

function useSettingsStore(): SettingsStore {
  const store = useContext(SettingsContext);
  if (!store) {
    throw new Error('Settings require a SettingsProvider');
  }
  return store;
}

function parseSetting<Value>(setting: Setting<Value>, json: string | null): Value {
  return parseStoredValue(json, setting.schema) ?? setting.defaultValue;
}

export interface SettingAccessor<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
}

/** For asynchronous code that needs the latest value. A change does not re-render the caller. */
export function useSettingAccessor<Value>(setting: Setting<Value>): SettingAccessor<Value> {
  const store = useSettingsStore();
  return useMemo(
    () => ({
      getValue: () => parseSetting(setting, store.getJson(setting.key)),
      setValue: (value) => store.setJson(setting.key, JSON.stringify(value)),
    }),
    [store, setting],
  );
}

/** Like `useState`, shared by every caller and persisted. An invalid value reads as the default. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const store = useSettingsStore();
  const { setValue } = useSettingAccessor(setting);
  const json = useSyncExternalStore(store.subscribe, () => store.getJson(setting.key));
  const value = useMemo(() => parseSetting(setting, json), [setting, json]);
  return [value, setValue];
}
