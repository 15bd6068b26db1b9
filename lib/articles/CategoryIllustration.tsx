import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GradientBackground } from '@/lib/components/GradientBackground';
import { type GradientName, gradients } from '@/lib/theme/colors';

import type { ArticleCategory } from './article';

interface Drawing {
  gradient: GradientName;
  solidPath: string;
  mutedPath: string;
}

const DRAWINGS: Record<ArticleCategory, Drawing> = {
  markets: {
    gradient: 'violet',
    solidPath: 'M53 39h10v33H53zM67 26h10v46H67z',
    mutedPath: 'M25 54h10v18H25zM39 45h10v27H39z',
  },
  fed: {
    gradient: 'teal',
    solidPath: 'M50 23l30 17H20zM20 71h60v6H20z',
    mutedPath: 'M26 44h8v23h-8zM39.5 44h8v23h-8zM52.5 44h8v23h-8zM66 44h8v23h-8z',
  },
  puerto_rico: {
    gradient: 'green',
    solidPath: 'M34 39a16 15 0 0 1 32 0zM30 41h40v4H30zM47 22a3 3 0 1 1 6 0a3 3 0 1 1-6 0',
    mutedPath: 'M35 47h30v20H35zM47 51v11h6V51zM31 69h38L50 82z',
  },
  crypto: {
    gradient: 'rust',
    solidPath: 'M50 19L31 50l19 11zM31 55l19 11v15z',
    mutedPath: 'M50 19l19 31-19 11zM69 55L50 66v15z',
  },
  gold_forex: {
    gradient: 'gold',
    solidPath: 'M41 31h18l6 17H35z',
    mutedPath: 'M24 52h18l6 17H18zM58 52h18l6 17H52z',
  },
  politics: {
    gradient: 'blue',
    solidPath: 'M35 44a15 16 0 0 1 30 0zM48.5 20h3v9h-3zM32 46h36v4H32zM22 73h56v5H22z',
    mutedPath: 'M27 53h6v17h-6zM37 53h6v17h-6zM47 53h6v17h-6zM57 53h6v17h-6zM67 53h6v17h-6z',
  },
};

/** Fills its parent. A category that this version does not know is drawn as markets. */
export function CategoryIllustration({ category }: { category: ArticleCategory }) {
  const { gradient, solidPath, mutedPath } = DRAWINGS[category] ?? DRAWINGS.markets;
  const { accent } = gradients[gradient];
  return (
    <View testID="category-illustration" style={StyleSheet.absoluteFill}>
      <GradientBackground gradient={gradient} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={solidPath} fill={accent} />
          <Path d={mutedPath} fill={accent} fillOpacity={0.6} fillRule="evenodd" />
        </Svg>
      </View>
    </View>
  );
}
