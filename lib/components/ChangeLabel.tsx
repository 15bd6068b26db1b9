import { useLingui } from '@lingui/react/macro';

import { formatPercent, type NumberInput } from '@/lib/format/numbers';
import type { TextVariant } from '@/lib/theme/tokens';

import { Text } from './Text';

interface ChangeLabelProps {
  changePct: NumberInput;
  /** Text after the percentage, such as "hoy". */
  suffix?: string;
  variant?: TextVariant;
}

/** "▲ 0.82%": the direction shows as a shape as well as a colour. */
export function ChangeLabel({ changePct, suffix, variant = 'captionStrong' }: ChangeLabelProps) {
  const { t } = useLingui();
  const percentage = formatPercent(Math.abs(Number(changePct)));
  const amount = suffix ? `${percentage} ${suffix}` : percentage;

  function describeChange() {
    if (percentage === formatPercent(0)) {
      return { text: amount, label: t`Sin cambio`, color: 'textTertiary' } as const;
    }
    return Number(changePct) > 0
      ? ({ text: `▲ ${amount}`, label: t`Sube ${amount}`, color: 'positive' } as const)
      : ({ text: `▼ ${amount}`, label: t`Baja ${amount}`, color: 'negative' } as const);
  }

  const { text, label, color } = describeChange();
  return (
    <Text aria-label={label} variant={variant} color={color} tabular>
      {text}
    </Text>
  );
}
