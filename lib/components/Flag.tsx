import { Image } from 'expo-image';

import { FLAG_IMAGES } from './flag-images';
import { Icon } from './Icon';

interface FlagProps {
  /** An ISO 3166-1 alpha-2 code, or "EU". A code without an image shows a globe. */
  country: string;
  size?: number;
}

/** Decorative: the text beside it names the country. */
export function Flag({ country, size = 20 }: FlagProps) {
  const image = FLAG_IMAGES[country.toUpperCase()];
  if (!image) {
    return <Icon name="globe" size={size} color="textTertiary" />;
  }
  return (
    <Image
      aria-hidden
      recyclingKey={country}
      source={image}
      style={{ width: size, height: size }}
    />
  );
}
