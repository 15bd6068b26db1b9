import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { IconButton } from '@/lib/components/IconButton';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { formatRelativeDateTime } from '@/lib/format/dates';
import { capitalize } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import type { ConversationSummary } from './assistant-queries';

interface ConversationRowProps {
  conversation: ConversationSummary;
  canDelete: boolean;
  onDelete: (conversation: ConversationSummary) => void;
}

export function ConversationRow({ conversation, canDelete, onDelete }: ConversationRowProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { id, title, articleId, eventId, lastQuestionAt } = conversation;

  return (
    <View style={styles.row}>
      <PressableScale
        pressedScale={0.99}
        onPress={() => router.dismissTo({ pathname: '/assistant', params: { conversationId: id } })}
        style={styles.content}
      >
        <View style={styles.iconTile}>
          <Icon
            name={articleId ? 'file-text' : eventId ? 'calendar' : 'message-circle'}
            size={18}
          />
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {capitalize(formatRelativeDateTime(lastQuestionAt))}
          </Text>
        </View>
      </PressableScale>
      <IconButton
        icon="trash-2"
        label={t`Eliminar conversación: ${title}`}
        size={18}
        color="textTertiary"
        disabled={!canDelete}
        onPress={() => onDelete(conversation)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  iconTile: {
    padding: spacing.md,
    borderRadius: radii.small,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
