import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/lib/services/web-view/web-view';

/** Receives every message that the app posts into a page. */
export const postMessageToPage = jest.fn<void, [string]>();

beforeEach(() => postMessageToPage.mockClear());

/** Find it with `getByTestId('web-view')`, read `props.source`, and fire `message` or `error`. */
export function FakeWebView({ ref, ...props }: WebViewProps) {
  useImperativeHandle(ref, () => ({ postMessage: postMessageToPage }), []);
  return <View testID="web-view" {...props} />;
}
