import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { DeviceWebView } from './DeviceWebView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function MockWebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="native-web-view" {...props} />;
    },
  };
});

const CHART_URL = 'https://api.garita.test/chart';

const getNativeView = () => screen.getByTestId('native-web-view');
const requestNavigation = (url) => getNativeView().props.onShouldStartLoadWithRequest({ url });

it.each([
  [{ uri: CHART_URL }, CHART_URL],
  [{ html: '<p></p>' }, 'about:blank'],
])('loads the source document %j', (source, url) => {
  render(<DeviceWebView source={source} />);

  expect(requestNavigation(url)).toBe(true);
});

it('hands any other address to onOpenUrl instead of navigating', () => {
  const onOpenUrl = jest.fn();
  render(<DeviceWebView source={{ uri: CHART_URL }} onOpenUrl={onOpenUrl} />);

  expect(requestNavigation('https://example.com/')).toBe(false);
  expect(onOpenUrl).toHaveBeenCalledWith('https://example.com/');
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])('remounts after %s', (eventName) => {
  render(<DeviceWebView source={{ uri: CHART_URL }} />);
  const crashedView = getNativeView();

  fireEvent(crashedView, eventName);

  expect(getNativeView() === crashedView).toBe(false);
});

it('delivers a message with quotes and line breaks unchanged', () => {
  const ref = createRef();
  const data = `'); "a"\n\\`;
  const dispatchEvent = jest.fn();
  render(<DeviceWebView ref={ref} source={{ uri: CHART_URL }} />);

  ref.current.postMessage(data);

  const [script] = mockInjectJavaScript.mock.lastCall;
  new Function('window', 'MessageEvent', script)({ dispatchEvent }, function (type, init) {
    Object.assign(this, { type, ...init });
  });
  expect(dispatchEvent).toHaveBeenCalledWith({ type: 'message', data });
});
