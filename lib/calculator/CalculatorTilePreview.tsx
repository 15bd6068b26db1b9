import { useLingui } from '@lingui/react/macro';

import { Icon } from '@/lib/components/Icon';
import { TileFigure } from '@/lib/components/TileFigure';
import { formatNumber, formatPercent } from '@/lib/format/numbers';

import { useCalculator } from './use-calculator';

export function CalculatorTilePreview() {
  const { t } = useLingui();
  const { input, result } = useCalculator();
  const picture = <Icon name="percent" size={28} color="positive" />;
  if (!input || result?.status !== 'ok') {
    return <TileFigure picture={picture} caption={t`Calcula tu posición`} />;
  }
  const { instrument } = input;
  const risk = formatPercent(input.riskPct, 0, 2);
  return (
    <TileFigure
      picture={picture}
      value={formatNumber(result.lots, 2)}
      caption={t`${instrument} · riesgo ${risk}`}
    />
  );
}
