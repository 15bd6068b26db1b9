import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { getSurpriseLabel } from '@/lib/calendar/event-labels';
import { openEvent } from '@/lib/calendar/open-event';
import { ChangeLabel } from '@/lib/components/ChangeLabel';
import { Notice } from '@/lib/components/Notice';
import { PressableScale } from '@/lib/components/PressableScale';
import { Skeleton, SkeletonGroup } from '@/lib/components/Skeleton';
import { Sparkline } from '@/lib/components/Sparkline';
import { Text } from '@/lib/components/Text';
import { useHasLargeText } from '@/lib/components/use-has-large-text';
import { formatShortDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

import { describeChange, getChangeColor } from './quote-format';
import { useGoldReactionsQuery, type GoldReaction } from './reactions-query';

/** An indicator's earlier releases with gold's move after each. Nothing when it has none. */
export function GoldReactions({ eventId }: { eventId: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useGoldReactionsQuery(eventId);

  function renderContent() {
    if (data) {
      return (
        <View>
          {data.items.map((reaction) => (
            <ReactionRow key={reaction.eventId} reaction={reaction} />
          ))}
          <Text variant="footnote" color="textTertiary" style={styles.caveat}>
            {t`Lo ocurrido antes no anticipa lo que pasará.`}
          </Text>
        </View>
      );
    }
    if (!isOnline) {
      return (
        <Notice icon="wifi-off" message={t`El historial se carga cuando vuelva la conexión.`} />
      );
    }
    if (isError && !isFetching) {
      const action = { label: t`Reintentar`, onPress: () => void refetch() };
      return (
        <Notice icon="alert-circle" message={t`No pudimos cargar el historial.`} action={action} />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton height={44} />
      </SkeletonGroup>
    );
  }

  if (data?.items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="sectionTitle">{t`Cómo reaccionó el oro`}</Text>
        <Text
          variant="caption"
          color="textTertiary"
        >{t`Una hora después de cada publicación`}</Text>
      </View>
      {renderContent()}
    </View>
  );
}

function ReactionRow({ reaction }: { reaction: GoldReaction }) {
  const { t } = useLingui();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { eventId, datetimeUtc, actual, consensus, surprise, changePct, sparkline } = reaction;
  const title = [formatShortDate(datetimeUtc), actual].filter(Boolean).join(' · ');
  const surpriseLabel =
    getSurpriseLabel(surprise) ?? (consensus ? t`Consenso ${consensus}` : t`Sin consenso`);
  const move = changePct === null ? t`sin precios` : describeChange(changePct);

  return (
    <PressableScale
      aria-label={t`${title}, ${surpriseLabel}. Oro: ${move}`}
      pressedScale={0.99}
      onPress={() => openEvent(eventId)}
      style={styles.row}
    >
      <View style={styles.release}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textTertiary">
          {surpriseLabel}
        </Text>
      </View>
      {changePct === null ? (
        <Text variant="caption" color="textTertiary">{t`Sin precios`}</Text>
      ) : (
        <>
          {!hasLargeText && (
            <Sparkline
              values={sparkline}
              width={56}
              height={24}
              color={getChangeColor(changePct)}
            />
          )}
          <View style={styles.change}>
            <ChangeLabel changePct={changePct} />
          </View>
        </>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  release: { flex: 1 },
  change: { minWidth: 68, alignItems: 'flex-end' },
  caveat: { marginTop: spacing.md },
}));
