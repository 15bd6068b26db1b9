import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/ServicesProvider';
import { fontAssets } from '@/lib/theme/fonts';
import { fontFamilies } from '@/lib/theme/tokens';

import type { FontUrls } from './html-document';

/** The app's typeface as data URLs: undefined while loading, null when it cannot be read. */
export function useFontUrls(): FontUrls | null | undefined {
  const { readFontAsDataUrl } = useServices();
  const [fontUrls, setFontUrls] = useState<FontUrls | null>();

  useEffect(() => {
    Promise.all([
      readFontAsDataUrl(fontAssets[fontFamilies.medium]),
      readFontAsDataUrl(fontAssets[fontFamilies.bold]),
    ]).then(
      ([regular, bold]) => setFontUrls({ regular, bold }),
      (error: unknown) => {
        console.warn('Failed to read the font assets; using the system font', error);
        setFontUrls(null);
      },
    );
  }, [readFontAsDataUrl]);

  return fontUrls;
}
