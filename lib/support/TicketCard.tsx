import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { RuledSection } from '@/lib/components/RuledSection';
import { Text } from '@/lib/components/Text';
import { formatDateTime } from '@/lib/format/dates';
import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { Ticket } from './ticket-queries';

function describeStatus(status: Ticket['status']): { label: string; color: ColorName } {
  switch (status) {
    case 'open':
      return { label: t`Abierta`, color: 'premium' };
    case 'answered':
      return { label: t`Respondida`, color: 'positive' };
    case 'closed':
      return { label: t`Cerrada`, color: 'textTertiary' };
    default:
      return { label: t`Recibida`, color: 'textTertiary' };
  }
}

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const styles = useStyles();
  const status = describeStatus(ticket.status);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color={status.color}>
          {status.label}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatDateTime(ticket.createdAt)}
        </Text>
      </View>
      <Text role="heading" variant="rowTitle">
        {ticket.subject}
      </Text>
      <Text selectable color="textSecondary">
        {ticket.message}
      </Text>
      {ticket.reply ? (
        <RuledSection title={t`Respuesta de la redacción`}>
          <Text selectable color="textSecondary">
            {ticket.reply}
          </Text>
        </RuledSection>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
