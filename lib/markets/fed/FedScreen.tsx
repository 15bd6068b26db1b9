import { useLingui } from '@lingui/react/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroNumber } from '@/lib/components/HeroNumber';
import { RuledSection } from '@/lib/components/RuledSection';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { radii, spacing } from '@/lib/theme/tokens';

import { useFedQuery } from '../snapshot-queries';
import { SnapshotScreen } from '../SnapshotScreen';
import { NextMeetingCard } from './NextMeetingCard';
import { OutcomeBar } from './OutcomeBar';
import { formatTargetRange, listOutcomes } from './outcomes';

const MIN_LARGE_RANGE_WIDTH = 375;

export function FedScreen() {
  const { t } = useLingui();
  const rangeSize = useWindowDimensions().width < MIN_LARGE_RANGE_WIDTH ? 'medium' : 'large';
  return (
    <SnapshotScreen
      title={t`Monitor de la Fed`}
      query={useFedQuery()}
      skeleton={<FedSkeleton />}
      explanation={<FedExplanation />}
    >
      {(snapshot, now) => (
        <>
          <View style={styles.section}>
            <View accessible>
              <Text variant="overline" color="textTertiary">
                {t`Rango objetivo`}
              </Text>
              <HeroNumber value={formatTargetRange(snapshot)} unit="%" size={rangeSize} />
            </View>
            <NextMeetingCard meetingDate={snapshot.nextMeeting} now={now} />
          </View>
          <View style={styles.section}>
            <Text role="heading" variant="sectionTitle">
              {t`Qué espera el mercado`}
            </Text>
            {listOutcomes(snapshot).map((outcome, index) => (
              <OutcomeBar key={outcome.label} outcome={outcome} isLikeliest={index === 0} />
            ))}
          </View>
          <RuledSection title={t`Cómo se calcula`}>
            {snapshot.isDerived
              ? t`Las probabilidades salen del precio de los futuros sobre fondos federales. Cambian con cada dato.`
              : t`La redacción recoge las probabilidades que descuenta el mercado de futuros. Cambian con cada dato.`}
          </RuledSection>
        </>
      )}
    </SnapshotScreen>
  );
}

function FedExplanation() {
  const { t } = useLingui();
  return (
    <>
      <RuledSection title={t`Qué es el rango objetivo`}>
        {t`Es la tasa a la que la Reserva Federal quiere que los bancos se presten de un día para otro. De ella dependen las hipotecas, las tarjetas y el valor del dólar.`}
      </RuledSection>
      <RuledSection title={t`De dónde salen las probabilidades`}>
        {t`Cada futuro refleja la tasa media que el mercado espera para un mes. Al comparar el mes de la reunión con uno vecino se ve cuánto cambio descuenta, en pasos de 0.25 puntos.`}
      </RuledSection>
      <RuledSection title={t`Cómo usarlas`}>
        {t`Son expectativas, no un anuncio. Los precios suelen moverse más cuando la decisión sorprende.`}
      </RuledSection>
    </>
  );
}

function FedSkeleton() {
  return (
    <SkeletonGroup style={styles.section}>
      <Skeleton width="35%" />
      <Skeleton width="70%" height={52} radius={radii.small} />
      <Skeleton height={70} radius={radii.medium} />
      <Skeleton width="55%" height={20} />
      <Skeleton height={36} />
      <Skeleton height={36} />
      <Skeleton height={36} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
});
