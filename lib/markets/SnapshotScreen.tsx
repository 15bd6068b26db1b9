import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/lib/components/EmptyState';
import { IconButton } from '@/lib/components/IconButton';
import { QueryScreen } from '@/lib/components/QueryScreen';
import { Sheet } from '@/lib/components/Sheet';
import { Text } from '@/lib/components/Text';
import { formatRelativeDateTime } from '@/lib/format/dates';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { spacing } from '@/lib/theme/tokens';

interface SnapshotScreenProps<Snapshot> {
  title: string;
  query: UseQueryResult<Snapshot | null>;
  skeleton: ReactNode;
  /** The content of the sheet that the header's button opens. */
  explanation: ReactNode;
  children: (snapshot: Snapshot, now: Date) => ReactNode;
}

/** The frame and the states that the Fed monitor and the sentiment index share. */
export function SnapshotScreen<Snapshot extends { updatedAt: string }>({
  title,
  query,
  skeleton,
  explanation,
  children,
}: SnapshotScreenProps<Snapshot>) {
  const { t } = useLingui();
  const now = useCurrentTime();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  function renderSnapshot(snapshot: Snapshot | null) {
    if (!snapshot) {
      return (
        <EmptyState
          illustration="chart"
          title={t`Todavía no hay datos`}
          message={t`La primera lectura aparecerá aquí en cuanto se publique.`}
          action={{ label: t`Qué es esto`, onPress: () => setIsExplanationOpen(true) }}
        />
      );
    }
    const updateTime = formatRelativeDateTime(snapshot.updatedAt, now);
    return (
      <>
        {children(snapshot, now)}
        <Text variant="caption" color="textTertiary">
          {t`Actualizado ${updateTime}`}
        </Text>
      </>
    );
  }

  const explanationButton = (
    <IconButton icon="info" label={t`Explicación`} onPress={() => setIsExplanationOpen(true)} />
  );
  return (
    <>
      <QueryScreen
        title={title}
        actions={explanationButton}
        query={query}
        skeleton={skeleton}
        contentStyle={{ gap: spacing.xxl }}
      >
        {renderSnapshot}
      </QueryScreen>
      <Sheet visible={isExplanationOpen} title={title} onClose={() => setIsExplanationOpen(false)}>
        {explanation}
      </Sheet>
    </>
  );
}
