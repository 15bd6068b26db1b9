import type { ColorName } from '@/lib/theme/colors';

import { Text } from './Text';

const SIZES = {
  large: { value: 'display', suffix: 'screenTitle' },
  medium: { value: 'displaySmall', suffix: 'headline' },
  small: { value: 'screenTitle', suffix: 'sectionTitle' },
} as const;

interface HeroNumberProps {
  /** Already formatted. */
  value: string;
  /** Muted text after the value, such as "%" or " lotes". */
  unit?: string;
  /** For a live price: sets the decimals like the unit, and keeps the digits' width constant. */
  muteDecimals?: boolean;
  size?: keyof typeof SIZES;
  color?: ColorName;
}

export function HeroNumber({
  value,
  unit = '',
  muteDecimals = false,
  size = 'large',
  color,
}: HeroNumberProps) {
  const splitIndex = muteDecimals && value.includes('.') ? value.lastIndexOf('.') : value.length;
  const suffix = value.slice(splitIndex) + unit;
  return (
    <Text
      variant={SIZES[size].value}
      color={color}
      tabular={muteDecimals}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value.slice(0, splitIndex)}
      {suffix ? (
        // Nested text with a line height of its own would clip the value on Android.
        <Text variant={SIZES[size].suffix} color="textTertiary" style={{ lineHeight: undefined }}>
          {suffix}
        </Text>
      ) : null}
    </Text>
  );
}
