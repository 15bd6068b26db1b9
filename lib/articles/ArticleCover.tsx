import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/lib/api/DataProvider';
import { radii } from '@/lib/theme/tokens';

import type { ArticlePreview } from './article';
import { CategoryIllustration } from './CategoryIllustration';

export const THUMBNAIL_SIZE = 76;
export const WIDE_COVER_ASPECT_RATIO = 2.05;

interface ArticleCoverProps {
  article: ArticlePreview;
  variant: 'thumbnail' | 'wide';
}

/**
 * Layers the category's illustration, the thumbnail and the full image, so that the best one that
 * has loaded shows, offline too.
 */
export function ArticleCover({ article, variant }: ArticleCoverProps) {
  const { category, coverThumbnailUrl, coverImageUrl } = article;
  return (
    <View aria-hidden style={[styles.frame, styles[variant]]}>
      <CategoryIllustration category={category} />
      {coverThumbnailUrl && <CoverImage url={coverThumbnailUrl} />}
      {coverImageUrl && variant === 'wide' && <CoverImage url={coverImageUrl} />}
    </View>
  );
}

function CoverImage({ url }: { url: string }) {
  const api = useApi();
  return (
    <Image
      source={api.resolveUrl(url)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderCurve: 'continuous' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.medium },
  wide: { width: '100%', aspectRatio: WIDE_COVER_ASPECT_RATIO, borderRadius: radii.card },
});
