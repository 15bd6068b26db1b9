import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/lib/theme/colors';

/** The mark of assets/logo.svg, in green or, for Premium, in gold. */
export function Logo({ size = 32, premium = false }: { size?: number; premium?: boolean }) {
  const background = premium ? brandColors.gold : brandColors.green;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={background} />
      <G fill={premium ? brandColors.onGold : brandColors.onGreen}>
        <Circle cx={32} cy={10.5} r={2.4} />
        <Rect x={17} y={25.5} width={30} height={3} rx={1.5} />
        <Path d="M20 24a12 11 0 0 1 24 0zM20.5 30h23v16h-23zM18 47.5h28L32 57z" />
      </G>
      <Rect x={29.5} y={34.5} width={5} height={7} rx={1} fill={background} />
      <Rect x={31.3} y={32} width={1.4} height={12} fill={background} />
    </Svg>
  );
}
