import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/lib/components/Notice';
import { Stat } from '@/lib/components/Stat';
import { Text } from '@/lib/components/Text';
import { formatNumber, formatUsd } from '@/lib/format/numbers';
import { formatTimeAgo } from '@/lib/format/relative-time';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { isQuoteStale } from '@/lib/markets/quote-age';
import type { MarketQuote } from '@/lib/markets/quotes-query';
import { spacing } from '@/lib/theme/tokens';

import { findMissingRate } from './lot-size';
import type { Calculator } from './use-calculator';

const NO_VALUE = '–';

export function ResultStats({ calculator: { result } }: { calculator: Calculator }) {
  const { t } = useLingui();
  const position = result?.status === 'ok' ? result : null;
  return (
    <View style={styles.stats}>
      <Stat
        label={t`Riesgo`}
        value={result && 'riskAmount' in result ? formatUsd(result.riskAmount) : NO_VALUE}
      />
      <Stat label={t`Riesgo real`} value={position ? formatUsd(position.lossAtStop) : NO_VALUE} />
      <Stat label={t`Valor del pip`} value={position ? formatUsd(position.pipValue) : NO_VALUE} />
    </View>
  );
}

/** Says when the conversion rate is missing or old. */
export function RateNotices({ calculator }: { calculator: Calculator }) {
  const { t } = useLingui();
  const { contract, pricesBySymbol, conversionQuote } = calculator;
  const missingSymbol = findMissingRate(contract, pricesBySymbol);
  return (
    <>
      {missingSymbol && (
        <Notice
          tone="warning"
          title={t`Falta el precio de ${missingSymbol}.`}
          message={t`Sin él no podemos pasar el pip a dólares. Elige otro instrumento por ahora.`}
        />
      )}
      {conversionQuote && <StaleRateNotice quote={conversionQuote} />}
    </>
  );
}

function StaleRateNotice({ quote }: { quote: MarketQuote }) {
  const { t } = useLingui();
  const now = useCurrentTime();
  if (!isQuoteStale(quote, now)) return null;
  const { symbol } = quote;
  const age = formatTimeAgo(quote.asOf, now);
  return (
    <Notice
      icon="clock"
      title={t`Último precio de ${symbol}: ${age}.`}
      message={t`El resultado puede variar con el precio actual.`}
    />
  );
}

export function ContractSummary({ calculator }: { calculator: Calculator }) {
  const { t } = useLingui();
  const { contract, conversionQuote, result } = calculator;
  const { pipSize } = contract;
  const sentences = [t`Cuenta en USD. Un pip es ${pipSize}.`];
  if (result?.status === 'ok') {
    const units = formatNumber(result.units);
    const unitName = contract.baseCurrency === 'XAU' ? 'oz' : contract.baseCurrency;
    sentences.push(t`La posición equivale a ${units} ${unitName}.`);
  }
  if (conversionQuote) {
    const { symbol } = conversionQuote;
    const price = formatNumber(conversionQuote.price, conversionQuote.priceDecimals);
    sentences.push(t`Convertido con ${symbol} a ${price}.`);
  }
  return (
    <Text variant="caption" color="textSecondary">
      {sentences.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
