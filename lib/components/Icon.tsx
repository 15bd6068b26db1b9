import Feather from '@expo/vector-icons/Feather';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative Feather icon. The control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
