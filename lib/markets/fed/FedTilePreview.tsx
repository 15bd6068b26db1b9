import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { TileFigure } from '@/lib/components/TileFigure';
import { formatShortDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { useFedQuery } from '../snapshot-queries';
import { formatProbability, listOutcomes } from './outcomes';

export function FedTilePreview() {
  const { t } = useLingui();
  const styles = useStyles();
  const snapshot = useFedQuery().data;
  if (!snapshot) {
    return <TileFigure picture={<View style={styles.track} />} caption={t`Próxima decisión`} />;
  }
  const [{ label, probability }] = listOutcomes(snapshot);
  const meetingDate = formatShortDate(snapshot.nextMeeting);
  const picture = (
    <View style={styles.bar}>
      {probability < 100 && <View style={[styles.track, { flex: 100 - probability }]} />}
      <View style={[styles.track, styles.likeliest, { flex: probability }]} />
    </View>
  );
  return (
    <TileFigure
      picture={picture}
      value={formatProbability(probability)}
      caption={t`${label} el ${meetingDate}`}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  likeliest: { backgroundColor: colors.primary },
}));
