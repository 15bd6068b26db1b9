import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

const { green, gold } = brandColors;

// Shapes inherit a pale fill and an outline; `green` marks each drawing's focal point.
const DRAWINGS = {
  news: (
    <>
      <Rect x={30} y={14} width={78} height={94} rx={12} />
      <Rect x={42} y={27} width={54} height={28} rx={7} fill={green} />
      <Path d="M42 69h54M42 81h54M42 93h30" />
    </>
  ),
  search: (
    <>
      <Rect
        x={84}
        y={70}
        width={14}
        height={44}
        rx={7}
        fill={green}
        transform="rotate(-42 91 80)"
      />
      <Circle cx={62} cy={52} r={36} />
      <Path d="M42 62l12-14 10 9 17-19" fill="none" />
    </>
  ),
  bookmark: (
    <>
      <Rect x={30} y={16} width={78} height={92} rx={12} />
      <Path d="M72 11h24v46l-12-10-12 10z" fill={green} />
      <Path d="M42 40h18M42 52h18M42 77h54M42 91h32" />
    </>
  ),
  calendar: (
    <>
      <Rect x={24} y={22} width={90} height={84} rx={12} />
      <Path d="M24 48V34a12 12 0 0 1 12-12h66a12 12 0 0 1 12 12v14z" fill={green} />
      <Path d="M46 13v17M92 13v17M40 66h10M64 66h10M88 66h10M40 86h10M64 86h10" />
    </>
  ),
  chat: (
    <>
      <Path d="M34 18h50a14 14 0 0 1 14 14v26a14 14 0 0 1-14 14H50L32 87V72a14 14 0 0 1-12-14V32a14 14 0 0 1 14-14z" />
      <Path d="M36 37h46M36 51h26" />
      <Path
        d="M78 60h30a12 12 0 0 1 12 12v14a12 12 0 0 1-10 12v12L96 98H78a12 12 0 0 1-12-12V72a12 12 0 0 1 12-12z"
        fill={green}
      />
      <Path d="M81 79h1M93 79h1M105 79h1" strokeWidth={5} />
    </>
  ),
  chart: (
    <>
      <Rect x={20} y={22} width={98} height={82} rx={12} />
      <Path d="M44 56v36M69 46v34M94 33v40" />
      <Rect x={37} y={65} width={14} height={19} rx={3} fill={green} />
      <Rect x={62} y={55} width={14} height={15} rx={3} />
      <Rect x={87} y={41} width={14} height={24} rx={3} fill={green} />
    </>
  ),
  bell: (
    <>
      <Circle cx={69} cy={96} r={12} fill={green} />
      <Path d="M69 20c-19 0-30 14-30 31 0 20-5 27-10 33-3 4 0 9 5 9h70c5 0 8-5 5-9-5-6-10-13-10-33 0-17-11-31-30-31z" />
      <Path d="M69 11v9M53 52c0-9 4-15 11-17" fill="none" />
    </>
  ),
  mail: (
    <>
      <Rect x={20} y={32} width={98} height={70} rx={12} />
      <Path
        d="M24 36l39 32a10 10 0 0 0 12 0l39-32a12 12 0 0 0-8-4H32a12 12 0 0 0-8 4z"
        fill={green}
      />
      <Path d="M34 88h22" />
    </>
  ),
  book: (
    <>
      <Path d="M69 34C56 24 38 22 20 26v70c18-4 36-2 49 8z" />
      <Path d="M69 34c13-10 31-12 49-8v70c-18-4-36-2-49 8z" fill={green} />
      <Path d="M32 44c8-1 16 0 25 4M32 60c8-1 16 0 25 4M32 76c5-1 10 0 15 1" fill="none" />
    </>
  ),
  lock: (
    <>
      <Path d="M47 54V38a22 22 0 0 1 44 0v16" fill="none" />
      <Rect x={32} y={52} width={74} height={56} rx={12} />
      <Path d="M69 66a8 8 0 0 1 4 15v11h-8V81a8 8 0 0 1 4-15z" fill={gold} />
    </>
  ),
  account: (
    <>
      <Path d="M28 100c0-20 18-32 41-32s41 12 41 32a7 7 0 0 1-7 7H35a7 7 0 0 1-7-7z" />
      <Circle cx={69} cy={38} r={22} fill={green} />
    </>
  ),
  offline: (
    <>
      <Path d="M42 94a23 23 0 0 1-3-46 31 31 0 0 1 60-3 25 25 0 0 1-1 49z" />
      <Circle cx={70} cy={88} r={20} fill={green} />
      <Path d="M63 81l14 14M77 81L63 95" />
    </>
  ),
  error: (
    <>
      <Path d="M59 22a12 12 0 0 1 20 0l38 66a12 12 0 0 1-10 18H31a12 12 0 0 1-10-18z" />
      <Rect x={64} y={44} width={10} height={30} rx={5} fill={gold} />
      <Circle cx={69} cy={88} r={5.5} fill={gold} />
    </>
  ),
} satisfies Record<string, ReactNode>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, size = 150 }: { name: IllustrationName; size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size * (130 / 140)} viewBox="0 0 140 130">
      <Ellipse cx={70} cy={120} rx={44} ry={6} fill={colors.surfaceVariant} />
      <G
        transform="rotate(-6 70 60)"
        fill={colors.positiveContainer}
        stroke={colors.illustrationOutline}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name]}
      </G>
      <Path d="M126 6l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={gold} />
    </Svg>
  );
}
