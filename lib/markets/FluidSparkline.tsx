import { useState, type ComponentProps } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Sparkline } from '@/lib/components/Sparkline';

const MIN_LEGIBLE_WIDTH = 16;

interface FluidSparklineProps extends Omit<ComponentProps<typeof Sparkline>, 'width'> {
  style?: StyleProp<ViewStyle>;
}

/** A sparkline as wide as the space that its siblings leave. */
export function FluidSparkline({ style, ...props }: FluidSparklineProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height: props.height }, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        {width >= MIN_LEGIBLE_WIDTH && <Sparkline {...props} width={width} />}
      </View>
    </View>
  );
}
