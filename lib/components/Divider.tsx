import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/lib/theme/theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.divider }, style]} />;
}
