import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApi } from '@/lib/api/DataProvider';
import { CategoryIllustration } from '@/lib/articles/CategoryIllustration';
import { useArticle } from '@/lib/articles/use-article';
import { getEventQueryOptions } from '@/lib/calendar/calendar-queries';
import { Flag } from '@/lib/components/Flag';
import { Icon } from '@/lib/components/Icon';
import { PressableScale } from '@/lib/components/PressableScale';
import { Skeleton } from '@/lib/components/Skeleton';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

const THUMBNAIL_SIZE = 44;

export function ArticleAttachment({ id }: { id: string }) {
  const { t } = useLingui();
  const { preview, error } = useArticle(id);
  return (
    <AttachmentCard
      href={`/articles/${id}`}
      label={t`Sobre el artículo`}
      title={preview?.title ?? (error ? t`Artículo no disponible` : undefined)}
    >
      {preview ? (
        <CategoryIllustration category={preview.category} />
      ) : (
        <Icon name="file-text" color="textTertiary" />
      )}
    </AttachmentCard>
  );
}

export function EventAttachment({ id }: { id: string }) {
  const { t } = useLingui();
  const { data, error } = useQuery(getEventQueryOptions(useApi(), id));
  const event = data?.event;
  const title = event && [event.title, event.actual].filter(Boolean).join(' · ');
  return (
    <AttachmentCard
      href={`/events/${id}`}
      label={t`Sobre el dato`}
      title={title ?? (error ? t`Dato no disponible` : undefined)}
    >
      {event ? (
        <Flag country={event.country} size={26} />
      ) : (
        <Icon name="calendar" color="textTertiary" />
      )}
    </AttachmentCard>
  );
}

interface AttachmentCardProps {
  href: Href;
  label: string;
  /** Undefined while it loads. */
  title: string | undefined;
  children: ReactNode;
}

function AttachmentCard({ href, label, title, children }: AttachmentCardProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="link"
      pressedScale={0.99}
      onPress={() => router.push(href)}
      style={styles.card}
    >
      <View style={styles.thumbnail}>{children}</View>
      <View style={styles.texts}>
        <Text variant="overline" color="textTertiary">
          {label}
        </Text>
        {title ? (
          <Text variant="captionStrong" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          <Skeleton width="70%" />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: GUTTER,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
