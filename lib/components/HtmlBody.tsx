import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';

import { useServices } from '@/lib/services/ServicesProvider';
import { useTheme } from '@/lib/theme/theme';

import { createHtmlDocument, documentMessageSchema } from './html-document';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { useFontUrls } from './use-font-urls';
import { useOpenExternalUrl } from './use-open-external-url';

const MAX_FONT_SCALE = 2;

interface HtmlBodyProps {
  /** An HTML fragment that the server has sanitized. */
  html: string;
  /** Called for a tap on `<a data-term-id="...">`. */
  onTermPress?: (termId: string) => void;
}

/** Rich text in the app's typeface and theme, as tall as its content. It needs no network. */
export function HtmlBody({ html, onTermPress }: HtmlBodyProps) {
  const { WebView, apiUrl } = useServices();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontUrls = useFontUrls();
  const openExternalUrl = useOpenExternalUrl();
  const [height, setHeight] = useState<number | null>(null);

  const source = useMemo(() => {
    if (fontUrls === undefined) {
      return null;
    }
    const options = { bodyHtml: html, baseUrl: apiUrl, colors, fontScale, fontUrls };
    return { html: createHtmlDocument({ ...options, scriptNonce: randomUUID() }) };
  }, [html, apiUrl, colors, fontScale, fontUrls]);

  function handleMessage(data: string) {
    const { success, output: message } = v.safeParse(documentMessageSchema, data);
    if (!success) {
      return;
    }
    if (message.type === 'height') {
      setHeight(message.height);
    } else if (message.type === 'term') {
      onTermPress?.(message.termId);
    } else {
      void openExternalUrl(message.url);
    }
  }

  return (
    <View>
      {source && (
        <WebView source={source} onMessage={handleMessage} style={{ height: height || 1 }} />
      )}
      {height === null && (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </SkeletonGroup>
      )}
    </View>
  );
}
