import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { GradientBackground } from '@/lib/components/GradientBackground';
import { gradients, type GradientName } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/tokens';

// Closing prices of the decorative candles, as heights in a 200 by 200 box.
const CLOSES = [14, 26, 16, 21, 32, 60, 52, 50, 82, 94, 88, 112, 98, 120, 152, 158, 184, 170];
const CANDLE_STEP = 200 / (CLOSES.length - 1);

function Candles({ color }: { color: string }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMid slice">
      {CLOSES.slice(1).map((close, index) => {
        const open = CLOSES[index] ?? close;
        const x = (index + 0.5) * CANDLE_STEP;
        const top = 200 - Math.max(open, close);
        const height = Math.abs(close - open);
        return (
          <G key={index} fill={color} opacity={close > open ? 0.5 : 0.2}>
            <Rect x={x - 0.5} y={top - 6} width={1} height={height + 12} />
            <Rect x={x - 3} y={top} width={6} height={height} rx={1.2} />
          </G>
        );
      })}
    </Svg>
  );
}

interface SlideArtworkProps {
  gradient: GradientName;
  height: number;
  children: ReactNode;
}

/** A decorative panel with a sample of the app on top of a candle chart. */
export function SlideArtwork({ gradient, height, children }: SlideArtworkProps) {
  return (
    <View aria-hidden style={[styles.panel, { minHeight: height }]}>
      <GradientBackground gradient={gradient} />
      <View style={StyleSheet.absoluteFill}>
        <Candles color={gradients[gradient].accent} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
  },
});
