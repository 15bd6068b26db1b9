import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '@/lib/components/Divider';
import { RuledSection } from '@/lib/components/RuledSection';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { toDate } from '@/lib/format/dates';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { useSentimentQuery } from '../snapshot-queries';
import { SnapshotScreen } from '../SnapshotScreen';
import { Gauge } from './Gauge';
import { describeSentiment, type SentimentLabel } from './sentiment-labels';

const MAX_GAUGE_WIDTH = 340;

export function SentimentScreen() {
  const { t } = useLingui();
  const gaugeWidth = Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_GAUGE_WIDTH);
  return (
    <SnapshotScreen
      title={t`Miedo y codicia`}
      query={useSentimentQuery()}
      skeleton={<SentimentSkeleton gaugeWidth={gaugeWidth} />}
      explanation={<SentimentExplanation />}
    >
      {(snapshot, now) => {
        // The previous values count back from the reading, which may be days old.
        const isFromToday = isSameDay(toDate(snapshot.updatedAt), now);
        return (
          <>
            <CurrentReading value={snapshot.value} label={snapshot.label} width={gaugeWidth} />
            <View>
              <PreviousReading
                period={isFromToday ? t`Ayer` : t`Un día antes`}
                value={snapshot.prevDay}
                label={snapshot.prevDayLabel}
              />
              <PreviousReading
                period={isFromToday ? t`Hace una semana` : t`Una semana antes`}
                value={snapshot.prevWeek}
                label={snapshot.prevWeekLabel}
              />
              <PreviousReading
                period={isFromToday ? t`Hace un mes` : t`Un mes antes`}
                value={snapshot.prevMonth}
                label={snapshot.prevMonthLabel}
              />
            </View>
            <RuledSection title={t`Cómo leerlo`}>
              {t`Resume el ánimo del mercado. Los extremos describen el momento, no señalan una entrada.`}
            </RuledSection>
          </>
        );
      }}
    </SnapshotScreen>
  );
}

interface CurrentReadingProps {
  value: number;
  label: SentimentLabel;
  width: number;
}

function CurrentReading({ value, label, width }: CurrentReadingProps) {
  const { t } = useLingui();
  const { name, color } = describeSentiment(label);
  return (
    <View
      accessible
      role="img"
      aria-label={t`${value} de 100: ${name}`}
      style={[styles.gauge, { width }]}
    >
      <View>
        <Gauge value={value} width={width} />
        <View style={styles.gaugeText}>
          <Text variant="display" tabular allowFontScaling={false}>
            {value}
          </Text>
          <Text variant="sectionTitle" color={color} allowFontScaling={false}>
            {name}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="footnote" color="textTertiary" style={styles.label}>{t`Miedo extremo`}</Text>
        <Text
          variant="footnote"
          color="textTertiary"
          align="right"
          style={styles.label}
        >{t`Codicia extrema`}</Text>
      </View>
    </View>
  );
}

interface PreviousReadingProps {
  period: string;
  value: number | null;
  label: SentimentLabel | null;
}

function PreviousReading({ period, value, label }: PreviousReadingProps) {
  const { name, color } = describeSentiment(label);
  return (
    <>
      <View accessible style={[styles.row, styles.previousReading]}>
        <View style={styles.label}>
          <Text variant="caption" color="textTertiary">
            {period}
          </Text>
          <Text variant="bodyStrong" color={color}>
            {name}
          </Text>
        </View>
        <Text variant="headline" color={value === null ? 'textTertiary' : 'textPrimary'} tabular>
          {value ?? '–'}
        </Text>
      </View>
      <Divider />
    </>
  );
}

function SentimentExplanation() {
  const { t } = useLingui();
  return (
    <>
      <RuledSection title={t`Qué mide`}>
        {t`El apetito por el riesgo, de 0 a 100. Con miedo, los inversores buscan refugio; con codicia, pagan más por activos arriesgados.`}
      </RuledSection>
      <RuledSection title={t`La escala`}>
        {t`Miedo extremo hasta 24, miedo de 25 a 44, neutral de 45 a 55, codicia de 56 a 75 y codicia extrema desde 76.`}
      </RuledSection>
      <RuledSection title={t`Cómo usarlo`}>
        {t`Compáralo con la semana y el mes anteriores para ver hacia dónde va el ánimo. Un extremo puede durar semanas.`}
      </RuledSection>
    </>
  );
}

function SentimentSkeleton({ gaugeWidth }: { gaugeWidth: number }) {
  return (
    <SkeletonGroup style={{ gap: spacing.xxl }}>
      <View style={styles.gauge}>
        <Gauge width={gaugeWidth} />
      </View>
      <Skeleton height={44} />
      <Skeleton height={44} />
      <Skeleton height={44} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', gap: spacing.sm, marginTop: spacing.md },
  gaugeText: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flex: 1 },
  previousReading: { paddingVertical: spacing.md },
});
