import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useHasLargeText } from './use-has-large-text';

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 430, fontScale: 1.3, expected: false },
  { width: 430, fontScale: 2, expected: true },
])('is $expected at width $width and font scale $fontScale', ({ width, fontScale, expected }) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  const { result } = renderHook(useHasLargeText);

  expect(result.current).toBe(expected);
});
