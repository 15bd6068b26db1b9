import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage: (data: string) => void;
}

export interface WebViewProps {
  /** The only document that loads. The page never navigates and does not scroll. */
  source: { html: string } | { uri: string };
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (data: string) => void;
  /** Receives the address of a link that the page tried to follow. */
  onOpenUrl?: (url: string) => void;
  onLoad?: () => void;
  /** Called for a network failure or an HTTP error status. */
  onError?: () => void;
  /** Must give the view a height, directly or with `flex`. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  ref?: Ref<WebViewHandle>;
}

export type WebViewComponent = ComponentType<WebViewProps>;
