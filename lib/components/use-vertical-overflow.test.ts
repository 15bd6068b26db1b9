import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useVerticalOverflow } from './use-vertical-overflow';

const LAYOUT_EVENT = { nativeEvent: { layout: { height: 400 } } } as LayoutChangeEvent;

it.each([
  [400, false],
  [400.4, false],
  [420, true],
])('with content %d high in a viewport of 400, hasOverflow is %s', async (height, expected) => {
  const { result } = await renderHook(useVerticalOverflow);

  await act(() => {
    result.current.scrollViewProps.onLayout(LAYOUT_EVENT);
    result.current.scrollViewProps.onContentSizeChange(320, height);
  });

  expect(result.current.hasOverflow).toBe(expected);
});
