import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as v from 'valibot';

import { defineSetting, SettingsProvider, useSetting } from './settings';

const countSetting = defineSetting('count', v.number(), 1);

async function renderSetting() {
  const { result } = renderHook(() => useSetting(countSetting), { wrapper: SettingsProvider });
  await waitFor(() => expect(result.current).not.toBeNull());
  return {
    getValue: () => result.current[0],
    setValue: (value) => act(() => result.current[1](value)),
  };
}

it('keeps a value across launches', async () => {
  (await renderSetting()).setValue(7);

  const relaunchedSetting = await renderSetting();

  expect(relaunchedSetting.getValue()).toBe(7);
});

it.each(['{"truncated', '"seven"', ''])('reads the stored text %p as the default', async (json) => {
  await AsyncStorage.setItem(countSetting.key, json);

  expect((await renderSetting()).getValue()).toBe(1);
});

describe('when storage fails', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementationOnce(() => {}));

  it('starts with the defaults', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is corrupt'));

    expect((await renderSetting()).getValue()).toBe(1);
  });

  it('keeps a new value in memory', async () => {
    const setting = await renderSetting();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

    setting.setValue(7);

    expect(setting.getValue()).toBe(7);
  });
});
